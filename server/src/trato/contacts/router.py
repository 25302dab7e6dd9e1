from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.contacts import conversations, service
from trato.contacts.schemas import (
    ContactCreate,
    ContactOut,
    ContactQuery,
    ContactUpdate,
    ConversationCreate,
)
from trato.conversations.schemas import ConversationOut
from trato.core.pagination import Page
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
@run_as_member
def list_contacts(
    session: Session, actor: Actor, query: Annotated[ContactQuery, Query()]
) -> Page[ContactOut]:
    """Ordered by name."""
    return service.list_contacts(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_contact(session: Session, actor: Actor, draft: ContactCreate) -> ContactOut:
    """409 `phone_in_use` has the existing contact as `current`."""
    return service.create_contact(session, actor, draft)


@router.get("/{contact_id}")
@run_as_member
def get_contact(session: Session, actor: Actor, contact_id: UUID) -> ContactOut:
    return service.get_contact(session, actor, contact_id)


@router.patch("/{contact_id}")
@run_as_member
def update_contact(
    session: Session,
    actor: Actor,
    contact_id: UUID,
    update: ContactUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ContactOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_contact(session, actor, contact_id, update)
    return service.get_contact(session, actor, contact_id)


@router.get("/{contact_id}/conversations")
@run_as_member
def list_contact_conversations(
    session: Session, actor: Actor, contact_id: UUID
) -> Page[ConversationOut]:
    """Those that the caller may see, closed ones too, newest first, in one page."""
    return Page(items=conversations.list_contact_conversations(session, actor, contact_id))


@router.post("/{contact_id}/conversations", status_code=201)
@run_as_member
def start_conversation(
    session: Session, actor: Actor, contact_id: UUID, draft: ConversationCreate
) -> ConversationOut:
    """Create an empty WhatsApp conversation that is assigned to the caller.

    409 `conversation_exists` has the conversation as `current`; `assigned_to_colleague` and
    `contact_has_no_phone` have none.
    """
    return conversations.start_conversation(session, actor, contact_id, draft)
