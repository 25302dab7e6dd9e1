from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page, PageQuery
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key
from trato.messages import service
from trato.messages.schemas import MessageCreate, MessageOut

router = APIRouter(prefix="/conversations/{conversation_id}/messages", tags=["messages"])


@router.get("")
@run_as_member
def list_messages(
    session: Session, actor: Actor, conversation_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[MessageOut]:
    """Newest first."""
    return service.list_messages(session, actor, conversation_id, query)


@router.post("", status_code=201)
@run_as_member
def send_message(
    session: Session, actor: Actor, conversation_id: UUID, draft: MessageCreate
) -> MessageOut:
    return service.send_message(session, actor, conversation_id, draft)


@router.post("/{message_id}/retry")
@run_as_member
def retry_message(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    message_id: UUID,
    idempotency_key: IdempotencyKeyHeader = None,
) -> MessageOut:
    """Send a failed message again, or download again media whose `media_status` is failed."""
    if claim_idempotency_key(session, actor, idempotency_key):
        service.retry_message(session, actor, conversation_id, message_id)
    return service.get_message(session, actor, conversation_id, message_id)


@router.delete("/{message_id}", status_code=204)
@run_as_member
def discard_message(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    message_id: UUID,
    idempotency_key: IdempotencyKeyHeader = None,
) -> None:
    """Delete a failed message."""
    if claim_idempotency_key(session, actor, idempotency_key):
        service.discard_message(session, actor, conversation_id, message_id)
