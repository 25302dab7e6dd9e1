"""The columns of a conversation that are derived from its messages."""

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.messages.models import IS_FROM_CUSTOMER, Direction, Message, MessageKind, MessageStatus

SNIPPET_LENGTH = 140


def refresh_summary(session: Session, conversation: Conversation) -> None:
    """Recompute and publish the locked `conversation` after a change to its messages."""
    in_thread = Message.conversation_id == conversation.id
    select_newest = (
        select(Message)
        .where(in_thread)
        .order_by(Message.created_at.desc(), Message.sequence.desc())
        .limit(1)
    )
    last_message = session.scalar(select_newest)
    last_reply = session.scalar(
        select_newest.where(
            Message.direction == Direction.OUT,
            Message.status != MessageStatus.FAILED,
            Message.kind != MessageKind.NOTE,
        )
    )
    is_inbound = in_thread & IS_FROM_CUSTOMER
    is_unanswered = is_inbound & (Message.sequence > conversation.resolved_sequence)
    if last_reply:
        reply_position = (last_reply.created_at, last_reply.sequence)
        is_unanswered &= tuple_(Message.created_at, Message.sequence) > reply_position
    conversation.last_inbound_at, conversation.unanswered_since = session.execute(
        select(
            select(func.max(Message.created_at)).where(is_inbound).scalar_subquery(),
            select(func.min(Message.created_at)).where(is_unanswered).scalar_subquery(),
        )
    ).one()
    conversation.last_message_kind = last_message.kind if last_message else None
    conversation.last_message_direction = last_message.direction if last_message else None
    conversation.snippet = (last_message.body or "")[:SNIPPET_LENGTH] if last_message else ""
    if last_message:
        conversation.last_message_at = last_message.created_at
    publish_conversation(session, conversation)
