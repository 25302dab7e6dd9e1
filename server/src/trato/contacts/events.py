from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent


class ContactUpdated(BaseEvent):
    type: Literal["contact.updated"] = "contact.updated"
    record_type: Literal["contact"] = "contact"
    data: ContactOut


EVENT_TYPES = [ContactUpdated]


def publish_contact_record(session: Session, contact: Contact) -> None:
    """Publish only `contact`, which suffices while it has no conversation."""
    session.flush()
    publish_event(session, contact.org_id, ContactUpdated(data=ContactOut.model_validate(contact)))


def publish_contact(session: Session, contact: Contact) -> None:
    """Publish `contact` and its conversations, which embed it."""
    publish_contact_record(session, contact)
    conversation_ids = session.scalars(
        select(Conversation.id)
        .where(Conversation.contact_id == contact.id)
        .order_by(Conversation.id)
    )
    for conversation_id in conversation_ids.all():
        publish_conversation(session, lock_conversation(session, conversation_id))
