"""The columns of a conversation that are derived from its messages."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    bindparam,
    func,
    literal_column,
    select,
    tuple_,
    update,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation, ConversationStatus
from trato.core.records import write_record
from trato.messages.models import (
    IS_FROM_CUSTOMER,
    IS_REPLY,
    Message,
)

SNIPPET_LENGTH = 140

_IN_THREAD = Message.conversation_id == Conversation.id
_IS_INBOUND = _IN_THREAD & IS_FROM_CUSTOMER


def _select_from_newest(
    column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> ScalarSelect[Any]:
    """Select `column` of the thread's newest message that meets `conditions`."""
    return (
        select(column)
        .where(_IN_THREAD, *conditions)
        .order_by(Message.created_at.desc(), Message.sequence.desc())
        .limit(literal_column("1"))
        .correlate(Conversation)
        .scalar_subquery()
    )


# Without a reply, a (created_at, sequence) that sorts before every message.
_LAST_REPLY_POSITION = tuple_(
    func.coalesce(_select_from_newest(Message.created_at, IS_REPLY), literal_column("'-infinity'")),
    func.coalesce(_select_from_newest(Message.sequence, IS_REPLY), 0),
)
_IS_UNANSWERED = (
    _IS_INBOUND
    & (Message.sequence > Conversation.resolved_sequence)
    & (tuple_(Message.created_at, Message.sequence) > _LAST_REPLY_POSITION)
)
_NEW_VALUES = {
    "status": bindparam("new_status"),
    "last_message_at": func.coalesce(
        _select_from_newest(Message.created_at), Conversation.last_message_at
    ),
    "last_message_kind": _select_from_newest(Message.kind),
    "last_message_direction": _select_from_newest(Message.direction),
    "snippet": func.coalesce(func.left(_select_from_newest(Message.body), SNIPPET_LENGTH), ""),
    "last_inbound_at": select(func.max(Message.created_at)).where(_IS_INBOUND).scalar_subquery(),
    "unanswered_since": select(func.min(Message.created_at))
    .where(_IS_UNANSWERED)
    .scalar_subquery(),
}
_UPDATE_SUMMARY = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(_NEW_VALUES)
    .returning(*(getattr(Conversation, name) for name in _NEW_VALUES))
    .execution_options(prepare=True)
)


def refresh_summary(
    session: Session, conversation: Conversation, new_status: ConversationStatus | None = None
) -> None:
    """Recompute and publish the locked `conversation` after a change to its messages."""
    parameters = {
        "conversation_id": conversation.id,
        "new_status": new_status or conversation.status,
    }
    write_record(session, conversation, _UPDATE_SUMMARY, parameters)
    publish_conversation(session, conversation)
