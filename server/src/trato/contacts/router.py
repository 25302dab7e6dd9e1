from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.contacts import conversations, service
from trato.contacts.schemas import (
    ContactCreate,
    ContactOut,
    ContactQuery,
    ContactUpdate,
    ConversationCreate,
)
from trato.conversations.schemas import ConversationOut
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay

router = APIRouter(prefix="/contacts", tags=["contacts"], route_class=TransactionRoute)


@router.get("")
def list_contacts(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[ContactQuery, Query()]
) -> Page[ContactOut]:
    """Ordered by name."""
    return service.list_contacts(session, actor, query)


@router.post("", status_code=201)
def create_contact(
    session: DatabaseSession, actor: CurrentActor, draft: ContactCreate
) -> ContactOut:
    """409 `phone_in_use` has the existing contact as `current`."""
    return service.create_contact(session, actor, draft)


@router.get("/{contact_id}")
def get_contact(session: DatabaseSession, actor: CurrentActor, contact_id: UUID) -> ContactOut:
    return service.get_contact(session, actor, contact_id)


@router.patch("/{contact_id}")
def update_contact(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    contact_id: UUID,
    update: ContactUpdate,
) -> ContactOut:
    if not is_replay:
        service.update_contact(session, actor, contact_id, update)
    return service.get_contact(session, actor, contact_id)


@router.get("/{contact_id}/conversations")
def list_contact_conversations(
    session: DatabaseSession, actor: CurrentActor, contact_id: UUID
) -> Page[ConversationOut]:
    """Those that the caller may see, closed ones too, newest first, in one page."""
    return Page(items=conversations.list_contact_conversations(session, actor, contact_id))


@router.post("/{contact_id}/conversations", status_code=201)
def start_conversation(
    session: DatabaseSession, actor: CurrentActor, contact_id: UUID, draft: ConversationCreate
) -> ConversationOut:
    """Create an empty WhatsApp conversation that is assigned to the caller.

    409 `conversation_exists` has the conversation as `current`; `assigned_to_colleague` and
    `contact_has_no_phone` have none.
    """
    return conversations.start_conversation(session, actor, contact_id, draft)
