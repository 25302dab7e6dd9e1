"""A contact's conversations, and starting one on WhatsApp."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.models import Channel, ChannelType
from trato.contacts.models import Contact
from trato.contacts.schemas import ConversationCreate
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.conversations.schemas import ConversationOut
from trato.conversations.service import find_conversation, get_conversation, lock_conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.clock import get_current_time
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.records import find_record, load_record


def list_contact_conversations(
    session: Session, actor: Actor, contact_id: UUID
) -> list[ConversationOut]:
    load_record(session, actor.org_id, Contact, contact_id)
    conversation_ids = session.scalars(
        select(Conversation.id)
        .where(Conversation.contact_id == contact_id, build_visibility_filter(actor))
        .order_by(Conversation.last_message_at.desc())
    )
    return [get_conversation(session, actor, item) for item in conversation_ids]


def start_conversation(
    session: Session, actor: Actor, contact_id: UUID, draft: ConversationCreate
) -> ConversationOut:
    contact = load_record(session, actor.org_id, Contact, contact_id, lock=True)
    channel = find_record(session, actor.org_id, Channel, draft.channel_id)
    if channel is None or channel.type != ChannelType.WHATSAPP:
        raise InvalidFieldError("channel_id", f"{draft.channel_id} is not a WhatsApp channel")
    select_id = select(Conversation.id).filter_by(contact_id=contact_id, channel_id=channel.id)
    if session.scalar(select_id) is None:
        _insert_conversation(session, actor, contact, draft)
    conversation_id = session.scalar(select_id)
    if conversation_id is None:
        raise ConflictError("id_conflict", f"id {draft.id} belongs to another record")
    current = find_conversation(session, actor, conversation_id)
    if current is None:
        raise ConflictError("assigned_to_colleague", "another user has the conversation")
    if current.id != draft.id:
        raise ConflictError("conversation_exists", f"the conversation is {current.id}", current)
    return current


def _insert_conversation(
    session: Session, actor: Actor, contact: Contact, draft: ConversationCreate
) -> None:
    """Insert and publish the conversation, unless an inbound message creates it first."""
    if contact.phone is None:
        raise ConflictError("contact_has_no_phone", f"phone of contact {contact.id} is null")
    inserted_id = session.scalar(
        insert(Conversation)
        .values(
            **draft.model_dump(),
            org_id=actor.org_id,
            channel_type=ChannelType.WHATSAPP,
            contact_id=contact.id,
            assignee_id=actor.id,
            # Whole seconds, like the created_at of the messages that follow.
            last_message_at=get_current_time().replace(microsecond=0),
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if inserted_id:
        publish_conversation(session, lock_conversation(session, inserted_id))
