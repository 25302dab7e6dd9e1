"""Decides who is notified. Each notification is an event, and a delivery for each iPhone."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, any_, bindparam, func, or_, select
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

_SELECT_RECIPIENT_IDS = (
    select(User.id)
    .join(Conversation, IS_MESSAGE_RECIPIENT)
    .where(Conversation.id == bindparam("conversation_id"))
    .execution_options(prepare=True)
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
).where(User.id == any_(bindparam("user_ids")))
_INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(_SELECT_NEW_ROWS.selected_columns.keys(), _SELECT_NEW_ROWS)
    .on_conflict_do_nothing()
    .returning(*Notification.__table__.columns)
)
_SELECT_IPHONE_REGISTRATIONS = (
    select(PushRegistration.id, DeviceSession.user_id)
    .join(DeviceSession, DeviceSession.id == PushRegistration.id)
    .where(
        DeviceSession.user_id.in_(bindparam("user_ids")),
        DeviceSession.expires_at > func.now(),
        PushRegistration.platform == PushPlatform.IOS,
    )
    # A concurrent sign-out would otherwise fail the caller's write on the foreign key.
    .with_for_update(of=PushRegistration, read=True, key_share=True, skip_locked=True)
)


def notify_inbound_message(session: Session, message: Message) -> None:
    # The attachments of one provider message are one notification.
    if message.kind == MessageKind.DELETED or message.part_index > 0:
        return
    create_notifications(
        session,
        message.org_id,
        list_message_recipient_ids(session, message.conversation_id),
        NotificationKind.MESSAGE,
        conversation_id=message.conversation_id,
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


def list_message_recipient_ids(session: Session, conversation_id: UUID) -> Sequence[UUID]:
    return session.scalars(_SELECT_RECIPIENT_IDS, {"conversation_id": conversation_id}).all()


def create_notifications(
    session: Session,
    org_id: UUID,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    **columns: UUID | datetime | None,
) -> None:
    """Notify `user_ids`, except those who were notified of the same `due_at` before."""
    if not user_ids:
        return
    parameters = dict.fromkeys(_OPTIONAL_COLUMNS) | columns | {"kind": kind, "user_ids": user_ids}
    session.flush()
    notifications = session.connection().execute(_INSERT_NOTIFICATIONS, parameters).all()
    for notification in notifications:
        publish_event(
            session,
            org_id,
            NotificationCreated(data=NotificationOut.model_validate(notification)),
            conversation_id=notification.conversation_id,
            user_id=notification.user_id,
        )
    if get_session_runtime(session).settings.push_gateway_url:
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
