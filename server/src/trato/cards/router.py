from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.cards import moves, service
from trato.cards.schemas import CardCreate, CardMove, CardOut, CardQuery, CardUpdate
from trato.core.pagination import Page
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key

router = APIRouter(prefix="/cards", tags=["cards"])


@router.get("")
@run_as_member
def list_cards(
    session: Session, actor: Actor, query: Annotated[CardQuery, Query()]
) -> Page[CardOut]:
    """Latest `stage_entered_at` first."""
    return service.list_cards(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_card(session: Session, actor: Actor, draft: CardCreate) -> CardOut:
    """409 `already_in_pipeline` has the existing card as `current`."""
    return service.create_card(session, actor, draft)


@router.get("/{card_id}")
@run_as_member
def get_card(session: Session, actor: Actor, card_id: UUID) -> CardOut:
    return service.get_card(session, actor, card_id)


@router.patch("/{card_id}")
@run_as_member
def update_card(
    session: Session,
    actor: Actor,
    card_id: UUID,
    update: CardUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> CardOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_card(session, actor, card_id, update)
    return service.get_card(session, actor, card_id)


@router.post("/{card_id}/move")
@run_as_member
def move_card(
    session: Session,
    actor: Actor,
    card_id: UUID,
    move: CardMove,
    idempotency_key: IdempotencyKeyHeader = None,
) -> CardOut:
    """409 `version_conflict` and `stage_not_in_pipeline` have the card as `current`."""
    if claim_idempotency_key(session, actor, idempotency_key):
        moves.move_card(session, actor, card_id, move)
    return service.get_card(session, actor, card_id)


@router.delete("/{card_id}", status_code=204)
@run_as_member
def delete_card(session: Session, actor: Actor, card_id: UUID) -> None:
    """Also succeeds when the card is already deleted."""
    service.delete_card(session, actor, card_id)
