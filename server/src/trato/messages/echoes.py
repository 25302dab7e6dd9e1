"""Matches the provider's echo of a message with the message that this server sent."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from trato.channels.models import ChannelType
from trato.conversations.models import Conversation
from trato.core.clock import get_current_time
from trato.messages.models import Message, MessageError, MessageKind, MessageStatus
from trato.messages.statuses import record_provider_status
from trato.providers.interface import InboundMessage, StatusUpdate

MATCH_TOLERANCE = timedelta(minutes=5)


def reconcile_echo(session: Session, conversation: Conversation, echo: InboundMessage) -> bool:
    """Return whether this server sent the message of `echo`, and confirm that send.

    The echo can precede the response to the send, or be the only evidence that it succeeded.
    """
    for condition in _build_match_conditions(conversation, echo):
        message = session.scalar(
            select(Message)
            .where(
                Message.org_id == conversation.org_id,
                Message.conversation_id == conversation.id,
                Message.send_started_at.is_not(None),
                condition,
            )
            .order_by(Message.sequence.desc())
            .limit(1)
        )
        if message:
            update = StatusUpdate(echo.provider_message_id, MessageStatus.SENT)
            record_provider_status(session, conversation, message, update)
            return True
    return False


def _build_match_conditions(
    conversation: Conversation, echo: InboundMessage
) -> list[ColumnElement[bool]]:
    conditions = [Message.provider_message_id == echo.provider_message_id]
    if echo.correlation_id:
        conditions.append(Message.correlation_id == echo.correlation_id)
    if conversation.channel_type == ChannelType.INSTAGRAM:
        # Instagram returns no correlation id, so an unsettled send is matched by its content.
        has_same_content = Message.kind == echo.kind
        if echo.kind == MessageKind.TEXT:
            has_same_content &= Message.body == echo.body
        is_unsettled = or_(
            Message.status == MessageStatus.QUEUED, Message.error == MessageError.UNCONFIRMED
        )
        conditions.append(and_(is_unsettled, has_same_content, _was_sent_around(echo)))
    return conditions


def _was_sent_around(echo: InboundMessage) -> ColumnElement[bool]:
    sent_at = echo.sent_at or get_current_time()
    return Message.send_started_at.between(sent_at - MATCH_TOLERANCE, sent_at + MATCH_TOLERANCE)
