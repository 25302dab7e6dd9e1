"""Reads conversations as the API returns them, without loading entities."""

from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.auth.actor import ActorParameters
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.schemas import ConversationOut
from trato.conversations.visibility import build_visibility_filter
from trato.core.rows import ColumnSelect, fetch_rows, list_schema_columns
from trato.users.models import Role

_CONVERSATION_COLUMNS = list_schema_columns(Conversation, ConversationOut)
_CONTACT_COLUMNS = list_schema_columns(Contact, ContactOut)
_CONVERSATION_KEYS = ["unread_count", *(column.key for column in _CONVERSATION_COLUMNS)]
_CONTACT_KEYS = [column.key for column in _CONTACT_COLUMNS]

IS_ACTOR_COUNTER = (UnreadCounter.user_id == ActorParameters.id) & (
    UnreadCounter.conversation_id == Conversation.id
)


def select_conversation_rows(role: Role) -> ColumnSelect:
    """Select the conversations that an actor of `role` sees."""
    unread_count = func.coalesce(UnreadCounter.unread_count, 0)
    return (
        select(unread_count, *_CONVERSATION_COLUMNS, *_CONTACT_COLUMNS)
        .join_from(Conversation, Contact, Contact.id == Conversation.contact_id)
        .outerjoin(UnreadCounter, IS_ACTOR_COUNTER)
        .where(build_visibility_filter(ActorParameters(role)))
    )


def load_conversation_rows(
    session: Session, statement: ColumnSelect, parameters: dict[str, Any]
) -> list[ConversationOut]:
    conversations = []
    contact_index = len(_CONVERSATION_KEYS)
    for row in fetch_rows(session, statement, parameters).all():
        fields = dict(zip(_CONVERSATION_KEYS, row[:contact_index], strict=True))
        fields["contact"] = dict(zip(_CONTACT_KEYS, row[contact_index:], strict=True))
        conversations.append(ConversationOut.model_validate(fields))
    return conversations
