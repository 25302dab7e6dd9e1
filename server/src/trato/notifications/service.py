"""Decides who is notified. Each notification is an event, and a delivery for each iPhone."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Insert, and_, any_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.models import DeviceSession
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.runtime import get_session_runtime
from trato.core.task_queue import enqueue_task
from trato.events.publishing import publish_event
from trato.messages.models import Message, MessageKind
from trato.notifications.events import NotificationCreated
from trato.notifications.models import (
    Notification,
    NotificationKind,
    PushDelivery,
    PushPlatform,
    PushRegistration,
)
from trato.notifications.schemas import NotificationOut
from trato.users.models import User, UserStatus

PUSH_TASK = "notifications.deliver_push"

# True for a row of `users` who is notified of the messages of a row of `conversations`.
IS_MESSAGE_RECIPIENT: ColumnElement[bool] = and_(
    build_visibility_filter(User),
    User.is_active,
    User.notify_new_message,
    or_(
        Conversation.assignee_id == User.id,
        Conversation.assignee_id.is_(None) & (User.status == UserStatus.ONLINE),
    ),
)

_OPTIONAL_COLUMNS = ["conversation_id", "message_id", "follow_up_id", "due_at"]
_SELECT_NEW_ROWS = select(
    func.gen_random_uuid().label("id"),
    User.org_id,
    User.id.label("user_id"),
    *(
        bindparam(name, type_=Notification.__table__.columns[name].type).label(name)
        for name in ["kind", *_OPTIONAL_COLUMNS]
    ),
)


def _build_insert(*recipient_conditions: ColumnElement[bool]) -> Insert:
    select_rows = _SELECT_NEW_ROWS.where(*recipient_conditions)
    return (
        insert(Notification)
        .from_select(select_rows.selected_columns.keys(), select_rows)
        .on_conflict_do_nothing()
        .returning(*Notification.__table__.columns)
        .execution_options(prepare=True)
    )


_INSERT_FOR_USERS = _build_insert(User.id == any_(bindparam("user_ids")))
_INSERT_FOR_MESSAGE_RECIPIENTS = _build_insert(
    Conversation.id == bindparam("conversation_id"), IS_MESSAGE_RECIPIENT
)
_SELECT_IPHONE_REGISTRATIONS = (
    select(PushRegistration.id, DeviceSession.user_id)
    .join(DeviceSession, DeviceSession.id == PushRegistration.id)
    .where(
        DeviceSession.user_id == any_(bindparam("user_ids")),
        DeviceSession.expires_at > func.now(),
        PushRegistration.platform == PushPlatform.IOS,
    )
    # A concurrent sign-out would otherwise fail the caller's write on the foreign key.
    .with_for_update(of=PushRegistration, read=True, key_share=True, skip_locked=True)
    .execution_options(prepare=True)
)


def notify_inbound_message(session: Session, message: Message) -> None:
    # The attachments of one provider message are one notification.
    if message.kind == MessageKind.DELETED or message.part_index > 0:
        return
    notify_message_recipients(
        session,
        message.org_id,
        message.conversation_id,
        NotificationKind.MESSAGE,
        message_id=message.id,
    )


def notify_assignment(session: Session, actor: Actor, conversation: Conversation) -> None:
    select_recipient = select(User.id).where(
        User.id == conversation.assignee_id, User.id != actor.id, User.notify_assignment
    )
    create_notifications(
        session,
        conversation.org_id,
        session.scalars(select_recipient).all(),
        NotificationKind.ASSIGNMENT,
        conversation_id=conversation.id,
    )


def send_test_notification(session: Session, actor: Actor) -> None:
    create_notifications(session, actor.org_id, [actor.id], NotificationKind.TEST)


def notify_message_recipients(
    session: Session,
    org_id: UUID,
    conversation_id: UUID,
    kind: NotificationKind,
    **columns: UUID | datetime | None,
) -> None:
    """Notify the users who are notified of the conversation's messages."""
    parameters = columns | {"kind": kind, "conversation_id": conversation_id}
    _store_notifications(session, org_id, _INSERT_FOR_MESSAGE_RECIPIENTS, parameters)


def create_notifications(
    session: Session,
    org_id: UUID,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    **columns: UUID | datetime | None,
) -> None:
    if user_ids:
        parameters = columns | {"kind": kind, "user_ids": user_ids}
        _store_notifications(session, org_id, _INSERT_FOR_USERS, parameters)


def _store_notifications(
    session: Session, org_id: UUID, statement: Insert, parameters: dict[str, Any]
) -> None:
    """A user who was notified of the same `due_at` before is skipped."""
    session.flush()
    parameters = dict.fromkeys(_OPTIONAL_COLUMNS) | parameters
    notifications = session.connection().execute(statement, parameters).all()
    for notification in notifications:
        publish_event(
            session,
            org_id,
            NotificationCreated(data=NotificationOut.model_validate(notification)),
            conversation_id=notification.conversation_id,
            user_id=notification.user_id,
        )
    if notifications and get_session_runtime(session).settings.push_gateway_url:
        _schedule_deliveries(session, org_id, {item.user_id: item.id for item in notifications})


def _schedule_deliveries(
    session: Session, org_id: UUID, notification_ids_by_user_id: dict[UUID, UUID]
) -> None:
    parameters = {"user_ids": list(notification_ids_by_user_id)}
    for registration_id, user_id in session.execute(_SELECT_IPHONE_REGISTRATIONS, parameters):
        delivery = PushDelivery(
            id=uuid4(),
            org_id=org_id,
            notification_id=notification_ids_by_user_id[user_id],
            registration_id=registration_id,
        )
        session.add(delivery)
        enqueue_task(session, PUSH_TASK, delivery.id)
