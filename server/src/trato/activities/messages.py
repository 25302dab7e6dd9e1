"""Reads messages across conversations, for History and search."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from trato.activities.schemas import ConversationMessage
from trato.auth.actor import Actor
from trato.channels.models import ChannelType
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.messages.models import Message
from trato.messages.schemas import MessageOut

MessageSelect = Select[Message, ChannelType, UUID, str]


def select_visible_messages(actor: Actor) -> MessageSelect:
    return (
        select(Message, Conversation.channel_type, Contact.id, Contact.name)
        .join_from(Message, Conversation, Conversation.id == Message.conversation_id)
        .join(Contact, Contact.id == Conversation.contact_id)
        .where(build_visibility_filter(actor))
    )


def load_conversation_messages(
    session: Session, statement: MessageSelect
) -> list[ConversationMessage]:
    return [
        ConversationMessage(
            **dict(MessageOut.model_validate(message)),
            channel_type=channel_type,
            contact_id=contact_id,
            contact_name=contact_name,
        )
        for message, channel_type, contact_id, contact_name in session.execute(statement)
    ]
