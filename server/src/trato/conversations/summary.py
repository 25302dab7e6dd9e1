"""The columns of a conversation that are derived from its messages."""

from datetime import UTC, datetime

from sqlalchemy import bindparam, func, literal_column, select, tuple_
from sqlalchemy.orm import Session

from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.core.rows import fetch_rows
from trato.messages.models import IS_FROM_CUSTOMER, Direction, Message, MessageKind, MessageStatus

SNIPPET_LENGTH = 140

# A (created_at, sequence) that sorts before every message.
_THREAD_START = (datetime.min.replace(tzinfo=UTC), 0)

_IN_THREAD = Message.conversation_id == bindparam("conversation_id")
_IS_INBOUND = _IN_THREAD & IS_FROM_CUSTOMER
_IS_UNANSWERED = (Message.sequence > bindparam("resolved_sequence")) & (
    tuple_(Message.created_at, Message.sequence)
    > tuple_(bindparam("replied_at"), bindparam("reply_sequence"))
)
_SELECT_NEWEST = (
    select(Message.created_at, Message.sequence)
    .where(_IN_THREAD)
    .order_by(Message.created_at.desc(), Message.sequence.desc())
    .limit(literal_column("1"))
    .execution_options(prepare=True)
)
_SELECT_LAST_REPLY = _SELECT_NEWEST.where(
    Message.direction == Direction.OUT,
    Message.status != MessageStatus.FAILED,
    Message.kind != MessageKind.NOTE,
)
_SELECT_SUMMARY = _SELECT_NEWEST.add_columns(
    Message.kind,
    Message.direction,
    Message.body,
    select(func.max(Message.created_at)).where(_IS_INBOUND).correlate().label("last_inbound_at"),
    select(func.min(Message.created_at))
    .where(_IS_INBOUND, _IS_UNANSWERED)
    .correlate()
    .label("unanswered_since"),
)


def refresh_summary(session: Session, conversation: Conversation) -> None:
    """Recompute and publish the locked `conversation` after a change to its messages."""
    last_reply = fetch_rows(
        session, _SELECT_LAST_REPLY, {"conversation_id": conversation.id}
    ).first()
    replied_at, reply_sequence = last_reply or _THREAD_START
    parameters = {
        "conversation_id": conversation.id,
        "resolved_sequence": conversation.resolved_sequence,
        "replied_at": replied_at,
        "reply_sequence": reply_sequence,
    }
    if summary := fetch_rows(session, _SELECT_SUMMARY, parameters).first():
        conversation.last_message_at = summary.created_at
        conversation.last_message_kind = summary.kind
        conversation.last_message_direction = summary.direction
        conversation.snippet = (summary.body or "")[:SNIPPET_LENGTH]
        conversation.last_inbound_at = summary.last_inbound_at
        conversation.unanswered_since = summary.unanswered_since
    else:
        conversation.last_message_kind = conversation.last_message_direction = None
        conversation.snippet = ""
        conversation.last_inbound_at = conversation.unanswered_since = None
    publish_conversation(session, conversation)
