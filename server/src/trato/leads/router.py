from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key
from trato.leads import service
from trato.leads.schemas import LeadCreate, LeadOut, LeadQuery, LeadUpdate

router = APIRouter(prefix="/leads", tags=["leads"])


@router.get("")
@run_as_member
def list_leads(
    session: Session, actor: Actor, query: Annotated[LeadQuery, Query()]
) -> Page[LeadOut]:
    """Ordered by name."""
    return service.list_leads(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_lead(session: Session, actor: Actor, draft: LeadCreate) -> LeadOut:
    """Creates the lead and its `card` together, or neither."""
    return service.create_lead(session, actor, draft)


@router.get("/{lead_id}")
@run_as_member
def get_lead(session: Session, actor: Actor, lead_id: UUID) -> LeadOut:
    return service.get_lead(session, actor, lead_id)


@router.patch("/{lead_id}")
@run_as_member
def update_lead(
    session: Session,
    actor: Actor,
    lead_id: UUID,
    update: LeadUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> LeadOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_lead(session, actor, lead_id, update)
    return service.get_lead(session, actor, lead_id)
