from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.cards import moves, service
from trato.cards.schemas import CardCreate, CardMove, CardOut, CardQuery, CardUpdate
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay

router = APIRouter(prefix="/cards", tags=["cards"], route_class=TransactionRoute)


@router.get("")
def list_cards(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[CardQuery, Query()]
) -> Page[CardOut]:
    """Latest `stage_entered_at` first."""
    return service.list_cards(session, actor, query)


@router.post("", status_code=201)
def create_card(session: DatabaseSession, actor: CurrentActor, draft: CardCreate) -> CardOut:
    """409 `already_in_pipeline` has the existing card as `current`."""
    return service.create_card(session, actor, draft)


@router.get("/{card_id}")
def get_card(session: DatabaseSession, actor: CurrentActor, card_id: UUID) -> CardOut:
    return service.get_card(session, actor, card_id)


@router.patch("/{card_id}")
def update_card(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    card_id: UUID,
    update: CardUpdate,
) -> CardOut:
    if not is_replay:
        service.update_card(session, actor, card_id, update)
    return service.get_card(session, actor, card_id)


@router.post("/{card_id}/move")
def move_card(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    card_id: UUID,
    move: CardMove,
) -> CardOut:
    """409 `version_conflict` and `stage_not_in_pipeline` have the card as `current`."""
    if not is_replay:
        moves.move_card(session, actor, card_id, move)
    return service.get_card(session, actor, card_id)


@router.delete("/{card_id}", status_code=204)
def delete_card(session: DatabaseSession, actor: CurrentActor, card_id: UUID) -> None:
    """Also succeeds when the card is already deleted."""
    service.delete_card(session, actor, card_id)
