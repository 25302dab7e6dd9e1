from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.conversations import inbox, service, statuses
from trato.conversations.schemas import (
    AssignmentUpdate,
    ConversationOut,
    ConversationStatusUpdate,
    InboxQuery,
    ReadMarker,
)
from trato.core.pagination import Page, RowPageResponse
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("", response_model=Page[ConversationOut])
@run_as_member
def list_conversations(
    session: Session, actor: Actor, query: Annotated[InboxQuery, Query()]
) -> RowPageResponse:
    return RowPageResponse(inbox.list_conversations(session, actor, query))


@router.get("/{conversation_id}")
@run_as_member
def get_conversation(session: Session, actor: Actor, conversation_id: UUID) -> ConversationOut:
    return service.get_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/read")
@run_as_member
def mark_conversation_read(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    marker: ReadMarker,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ConversationOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.mark_conversation_read(session, actor, conversation_id, marker)
    return service.get_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/assign")
@run_as_member
def assign_conversation(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    update: AssignmentUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ConversationOut | None:
    """Returns null when the caller no longer sees the conversation."""
    if claim_idempotency_key(session, actor, idempotency_key):
        service.assign_conversation(session, actor, conversation_id, update)
    return service.find_conversation(session, actor, conversation_id)


@router.post("/{conversation_id}/status")
@run_as_member
def set_conversation_status(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    update: ConversationStatusUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ConversationOut:
    """Fails with 409 `customer_replied` if it would set aside a message the caller has not seen."""
    if claim_idempotency_key(session, actor, idempotency_key):
        statuses.set_conversation_status(session, actor, conversation_id, update)
    return service.get_conversation(session, actor, conversation_id)
