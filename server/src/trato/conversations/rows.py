"""Reads conversations as the API returns them, without loading entities."""

from typing import Any

from sqlalchemy import func, literal_column, select, true
from sqlalchemy.orm import Session

from trato.auth.actor import ActorParameters
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.schemas import ConversationOut
from trato.conversations.visibility import build_unread_filter, build_visibility_filter
from trato.core.rows import ColumnSelect, RowDict, fetch_rows, list_schema_columns
from trato.users.models import Role

_CONVERSATION_COLUMNS = list_schema_columns(Conversation, ConversationOut)
# As subqueries instead of joins, these two halve PostgreSQL's planning time. Without its LIMIT,
# PostgreSQL would turn the contact's into a join.
_UNREAD_COUNT = (
    select(UnreadCounter.unread_count)
    .filter_by(user_id=ActorParameters.id, conversation_id=Conversation.id)
    .correlate(Conversation)
    .scalar_subquery()
)
_CONTACT = (
    select(*list_schema_columns(Contact, ContactOut))
    .where(Contact.id == Conversation.contact_id)
    .limit(literal_column("1"))
    .lateral()
)
_CONVERSATION_KEYS = ["unread_count", *(column.key for column in _CONVERSATION_COLUMNS)]
_CONTACT_KEYS = _CONTACT.columns.keys()


def select_conversation_rows(role: Role) -> ColumnSelect:
    """Select the conversations that an actor of `role` sees."""
    return (
        select(func.coalesce(_UNREAD_COUNT, 0), *_CONVERSATION_COLUMNS, _CONTACT)
        .join_from(Conversation, _CONTACT, true())
        .where(build_visibility_filter(ActorParameters(role)))
    )


def select_unread_conversation_rows(role: Role) -> ColumnSelect:
    """Select those of `select_conversation_rows` that are unread, joined to their counters."""
    return (
        select_conversation_rows(role)
        .join(UnreadCounter, UnreadCounter.conversation_id == Conversation.id)
        .where(build_unread_filter(ActorParameters(role)))
    )


def load_conversation_rows(
    session: Session, statement: ColumnSelect, parameters: dict[str, Any]
) -> list[RowDict]:
    """Return the fields of a ConversationOut for each row."""
    conversations = []
    contact_index = len(_CONVERSATION_KEYS)
    for row in fetch_rows(session, statement, parameters).all():
        fields = dict(zip(_CONVERSATION_KEYS, row[:contact_index], strict=True))
        fields["contact"] = dict(zip(_CONTACT_KEYS, row[contact_index:], strict=True))
        conversations.append(fields)
    return conversations
