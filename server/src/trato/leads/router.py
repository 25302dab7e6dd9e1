from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay
from trato.leads import service
from trato.leads.schemas import LeadCreate, LeadOut, LeadQuery, LeadUpdate

router = APIRouter(prefix="/leads", tags=["leads"], route_class=TransactionRoute)


@router.get("")
def list_leads(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[LeadQuery, Query()]
) -> Page[LeadOut]:
    """Ordered by name."""
    return service.list_leads(session, actor, query)


@router.post("", status_code=201)
def create_lead(session: DatabaseSession, actor: CurrentActor, draft: LeadCreate) -> LeadOut:
    """Creates the lead and its `card` together, or neither."""
    return service.create_lead(session, actor, draft)


@router.get("/{lead_id}")
def get_lead(session: DatabaseSession, actor: CurrentActor, lead_id: UUID) -> LeadOut:
    return service.get_lead(session, actor, lead_id)


@router.patch("/{lead_id}")
def update_lead(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    lead_id: UUID,
    update: LeadUpdate,
) -> LeadOut:
    if not is_replay:
        service.update_lead(session, actor, lead_id, update)
    return service.get_lead(session, actor, lead_id)
