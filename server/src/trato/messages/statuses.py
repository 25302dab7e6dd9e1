"""Status transitions of outbound messages."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.contacts.identities import find_contact
from trato.conversations.models import Conversation
from trato.conversations.service import lock_contact_conversation, lock_conversation
from trato.conversations.summary import refresh_summary
from trato.core.task_queue import enqueue_task
from trato.messages.events import publish_message
from trato.messages.models import Direction, Message, MessageError, MessageStatus
from trato.providers.interface import StatusUpdate, StatusWatermark

DELIVERY_TASK = "messages.deliver"

# A provider can report a failure after it accepted a message, but not after it delivered it.
_STATUS_ORDER = [
    MessageStatus.QUEUED,
    MessageStatus.SENT,
    MessageStatus.FAILED,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
]


def enqueue_delivery(
    session: Session, conversation_id: UUID, delay_seconds: float | None = None
) -> None:
    enqueue_task(session, DELIVERY_TASK, conversation_id, delay_seconds=delay_seconds)


def advance_status(
    session: Session,
    conversation: Conversation,
    message: Message,
    status: MessageStatus,
    error: MessageError | None = None,
) -> None:
    """Set the status of `message` in the locked `conversation`, unless that would regress it.

    Any report from the provider replaces the `unconfirmed` failure.
    """
    is_progress = _STATUS_ORDER.index(status) > _STATUS_ORDER.index(message.status)
    if not is_progress and message.error != MessageError.UNCONFIRMED:
        return
    previous_status = message.status
    message.status, message.error = status, error
    publish_message(session, message, "message.status")
    if MessageStatus.FAILED in (previous_status, status):
        refresh_summary(session, conversation)


def apply_status_update(session: Session, channel: Channel, update: StatusUpdate) -> None:
    """Apply a status webhook. It can arrive before the response to the send."""
    is_match = Message.provider_message_id == update.provider_message_id
    if update.correlation_id:
        is_match |= Message.correlation_id == update.correlation_id
    conditions = [Message.org_id == channel.org_id, Message.direction == Direction.OUT, is_match]
    conversation_id = session.scalar(select(Message.conversation_id).where(*conditions))
    if conversation_id is None:
        return
    conversation = lock_conversation(session, conversation_id)
    message = session.scalar(select(Message).where(*conditions))
    if message is None:
        return
    record_provider_status(session, conversation, message, update)
    if update.includes_earlier_messages:
        position = (message.created_at, message.sequence)
        is_earlier = tuple_(Message.created_at, Message.sequence) < position
        _advance_accepted_messages(session, conversation, update.status, is_earlier)


def record_provider_status(
    session: Session, conversation: Conversation, message: Message, update: StatusUpdate
) -> None:
    if message.status == MessageStatus.QUEUED:
        # The messages behind it were waiting for its outcome.
        enqueue_delivery(session, conversation.id)
    message.provider_message_id = update.provider_message_id
    advance_status(session, conversation, message, update.status, update.error)


def apply_status_watermark(session: Session, channel: Channel, watermark: StatusWatermark) -> None:
    contact = find_contact(session, channel.org_id, watermark.identities)
    if contact and (conversation := lock_contact_conversation(session, channel.id, contact.id)):
        sent_at = func.coalesce(Message.send_started_at, Message.created_at)
        is_covered = sent_at <= watermark.sent_before
        _advance_accepted_messages(session, conversation, watermark.status, is_covered)


def _advance_accepted_messages(
    session: Session,
    conversation: Conversation,
    status: MessageStatus,
    condition: ColumnElement[bool],
) -> None:
    messages = session.scalars(
        select(Message).where(
            Message.conversation_id == conversation.id,
            Message.direction == Direction.OUT,
            Message.provider_message_id.is_not(None),
            Message.status.in_([MessageStatus.SENT, MessageStatus.DELIVERED]),
            condition,
        )
    )
    for message in messages.all():
        advance_status(session, conversation, message, status)
