from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page
from trato.follow_ups import service
from trato.follow_ups.schemas import FollowUpCreate, FollowUpOut, FollowUpQuery, FollowUpUpdate
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key

router = APIRouter(prefix="/follow-ups", tags=["follow-ups"])


@router.get("")
@run_as_member
def list_follow_ups(
    session: Session, actor: Actor, query: Annotated[FollowUpQuery, Query()]
) -> Page[FollowUpOut]:
    """Earliest `due_at` first."""
    return service.list_follow_ups(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_follow_up(session: Session, actor: Actor, draft: FollowUpCreate) -> FollowUpOut:
    return service.create_follow_up(session, actor, draft)


@router.get("/{follow_up_id}")
@run_as_member
def get_follow_up(session: Session, actor: Actor, follow_up_id: UUID) -> FollowUpOut:
    return service.get_follow_up(session, actor, follow_up_id)


@router.patch("/{follow_up_id}")
@run_as_member
def update_follow_up(
    session: Session,
    actor: Actor,
    follow_up_id: UUID,
    update: FollowUpUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> FollowUpOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_follow_up(session, actor, follow_up_id, update)
    return service.get_follow_up(session, actor, follow_up_id)


@router.delete("/{follow_up_id}", status_code=204)
@run_as_member
def delete_follow_up(session: Session, actor: Actor, follow_up_id: UUID) -> None:
    """Also succeeds when the follow-up is already deleted."""
    service.delete_follow_up(session, actor, follow_up_id)
