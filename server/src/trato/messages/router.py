from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page, PageQuery
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay
from trato.messages import service
from trato.messages.schemas import MessageCreate, MessageOut

router = APIRouter(
    prefix="/conversations/{conversation_id}/messages",
    tags=["messages"],
    route_class=TransactionRoute,
)


@router.get("")
def list_messages(
    session: DatabaseSession,
    actor: CurrentActor,
    conversation_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> Page[MessageOut]:
    """Newest first."""
    return service.list_messages(session, actor, conversation_id, query)


@router.post("", status_code=201)
def send_message(
    session: DatabaseSession, actor: CurrentActor, conversation_id: UUID, draft: MessageCreate
) -> MessageOut:
    return service.send_message(session, actor, conversation_id, draft)


@router.post("/{message_id}/retry")
def retry_message(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    conversation_id: UUID,
    message_id: UUID,
) -> MessageOut:
    """Send a failed message again, or download again media whose `media_status` is failed."""
    if not is_replay:
        service.retry_message(session, actor, conversation_id, message_id)
    return service.get_message(session, actor, conversation_id, message_id)


@router.delete("/{message_id}", status_code=204)
def discard_message(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    conversation_id: UUID,
    message_id: UUID,
) -> None:
    """Delete a failed message."""
    if not is_replay:
        service.discard_message(session, actor, conversation_id, message_id)
