"""Notifications that the passing of time causes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select

from trato.channels.models import ChannelType
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.conversations.window import SERVICE_WINDOW
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.follow_ups.events import publish_follow_up
from trato.follow_ups.models import FollowUp
from trato.notifications.models import Notification, NotificationKind
from trato.notifications.service import (
    IS_MESSAGE_RECIPIENT,
    create_notifications,
    notify_message_recipients,
)
from trato.users.models import User

WINDOW_WARNING_PERIOD = timedelta(hours=2)
# A follow-up that was due earlier, such as an imported one, is only listed as overdue.
MAX_REMINDER_DELAY = timedelta(hours=1)
# The next run continues with the remaining rows.
BATCH_SIZE = 500


def notify_due_follow_ups(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        for follow_up in session.scalars(_select_due_follow_ups()).all():
            # The phone may not have cached the record that the notification refers to.
            publish_follow_up(session, follow_up)
            create_notifications(
                session,
                follow_up.org_id,
                [follow_up.owner_id],
                NotificationKind.FOLLOW_UP_DUE,
                follow_up_id=follow_up.id,
                due_at=follow_up.due_at,
            )


def notify_closing_windows(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        for conversation_id, closes_at in session.execute(_select_closing_windows()).all():
            conversation = session.get_one(Conversation, conversation_id)
            publish_conversation(session, conversation)
            notify_message_recipients(
                session,
                conversation.org_id,
                conversation_id,
                NotificationKind.WINDOW_CLOSING,
                due_at=closes_at,
            )


def _select_due_follow_ups() -> Select[FollowUp]:
    now = get_current_time()
    is_notified = exists().where(
        Notification.follow_up_id == FollowUp.id,
        Notification.due_at == FollowUp.due_at,
        Notification.user_id == FollowUp.owner_id,
    )
    return (
        select(FollowUp)
        .join(User, User.id == FollowUp.owner_id)
        .where(
            FollowUp.done_at.is_(None),
            FollowUp.due_at.between(now - MAX_REMINDER_DELAY, now),
            User.is_active,
            User.notify_follow_up_due,
            ~is_notified,
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=FollowUp, key_share=True, skip_locked=True)
    )


def _select_closing_windows() -> Select[UUID, datetime | None]:
    now = get_current_time()
    closes_at = Conversation.last_inbound_at + SERVICE_WINDOW
    is_notified = exists().where(
        Notification.conversation_id == Conversation.id, Notification.due_at == closes_at
    )
    return (
        select(Conversation.id, closes_at)
        .where(
            Conversation.channel_type == ChannelType.WHATSAPP,
            Conversation.unanswered_since.is_not(None),
            Conversation.last_inbound_at > now - SERVICE_WINDOW,
            Conversation.last_inbound_at < now - SERVICE_WINDOW + WINDOW_WARNING_PERIOD,
            exists().where(IS_MESSAGE_RECIPIENT).correlate(Conversation),
            ~is_notified,
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Conversation, key_share=True, skip_locked=True)
    )
