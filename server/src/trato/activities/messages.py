"""Reads messages across conversations, for History and search."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.activities.schemas import ConversationMessage
from trato.auth.actor import Actor, ActorParameters
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.rows import ColumnSelect, fetch_dicts
from trato.messages.models import Message
from trato.messages.rows import MESSAGE_COLUMNS, serialize_message_rows

_SELECT_MESSAGES = (
    select(
        *MESSAGE_COLUMNS,
        Conversation.channel_type,
        Conversation.contact_id,
        Contact.name.label("contact_name"),
    )
    .join_from(Message, Conversation, Conversation.id == Message.conversation_id)
    .join(Contact, Contact.id == Conversation.contact_id)
)


def select_visible_messages(actor: Actor | ActorParameters) -> ColumnSelect:
    return _SELECT_MESSAGES.where(build_visibility_filter(actor))


def load_conversation_messages(
    session: Session, statement: ColumnSelect, parameters: Mapping[str, Any] | None = None
) -> list[ConversationMessage]:
    rows = fetch_dicts(session, statement, parameters)
    return serialize_message_rows(session, rows, ConversationMessage)
