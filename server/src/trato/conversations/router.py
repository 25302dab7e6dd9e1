from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.conversations import inbox, service, statuses
from trato.conversations.schemas import (
    AssignmentUpdate,
    ConversationOut,
    ConversationStatusUpdate,
    InboxQuery,
    ReadMarker,
)
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay

router = APIRouter(prefix="/conversations", tags=["conversations"], route_class=TransactionRoute)


@router.get("")
def list_conversations(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[InboxQuery, Query()]
) -> Page[ConversationOut]:
    return inbox.list_conversations(session, actor, query)


@router.get("/{conversation_id}")
def get_conversation(
    session: DatabaseSession, actor: CurrentActor, conversation_id: UUID
) -> ConversationOut:
    return service.get_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/read")
def mark_conversation_read(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    conversation_id: UUID,
    marker: ReadMarker,
) -> ConversationOut:
    if not is_replay:
        service.mark_conversation_read(session, actor, conversation_id, marker)
    return service.get_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/assign")
def assign_conversation(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    conversation_id: UUID,
    update: AssignmentUpdate,
) -> ConversationOut | None:
    """Returns null when the caller no longer sees the conversation."""
    if not is_replay:
        service.assign_conversation(session, actor, conversation_id, update)
    return service.find_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/status")
def set_conversation_status(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    conversation_id: UUID,
    update: ConversationStatusUpdate,
) -> ConversationOut:
    """Fails with 409 `customer_replied` if it would set aside a message the caller has not seen."""
    if not is_replay:
        statuses.set_conversation_status(session, actor, conversation_id, update)
    return service.get_conversation(session, actor, conversation_id)
