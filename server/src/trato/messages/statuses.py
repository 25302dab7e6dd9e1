"""Status transitions of outbound messages."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.conversations.summary import refresh_summary
from trato.core.task_queue import enqueue_task
from trato.messages.events import publish_message
from trato.messages.models import Direction, Message, MessageError, MessageStatus
from trato.providers.interface import StatusUpdate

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
    if message.status == MessageStatus.QUEUED:
        enqueue_delivery(session, conversation_id)
    message.provider_message_id = update.provider_message_id
    advance_status(session, conversation, message, update.status, update.error)
