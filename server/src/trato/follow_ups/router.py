from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.follow_ups import service
from trato.follow_ups.schemas import FollowUpCreate, FollowUpOut, FollowUpQuery, FollowUpUpdate
from trato.idempotency.dependencies import IsReplay

router = APIRouter(prefix="/follow-ups", tags=["follow-ups"], route_class=TransactionRoute)


@router.get("")
def list_follow_ups(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[FollowUpQuery, Query()]
) -> Page[FollowUpOut]:
    """Earliest `due_at` first."""
    return service.list_follow_ups(session, actor, query)


@router.post("", status_code=201)
def create_follow_up(
    session: DatabaseSession, actor: CurrentActor, draft: FollowUpCreate
) -> FollowUpOut:
    return service.create_follow_up(session, actor, draft)


@router.get("/{follow_up_id}")
def get_follow_up(session: DatabaseSession, actor: CurrentActor, follow_up_id: UUID) -> FollowUpOut:
    return service.get_follow_up(session, actor, follow_up_id)


@router.patch("/{follow_up_id}")
def update_follow_up(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    follow_up_id: UUID,
    update: FollowUpUpdate,
) -> FollowUpOut:
    if not is_replay:
        service.update_follow_up(session, actor, follow_up_id, update)
    return service.get_follow_up(session, actor, follow_up_id)


@router.delete("/{follow_up_id}", status_code=204)
def delete_follow_up(session: DatabaseSession, actor: CurrentActor, follow_up_id: UUID) -> None:
    """Also succeeds when the follow-up is already deleted."""
    service.delete_follow_up(session, actor, follow_up_id)
