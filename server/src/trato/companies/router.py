from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.companies import service
from trato.companies.schemas import CompanyCreate, CompanyOut, CompanyUpdate
from trato.core.pagination import Page, PageQuery
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key

router = APIRouter(prefix="/companies", tags=["companies"])


@router.get("")
@run_as_member
def list_companies(
    session: Session, actor: Actor, query: Annotated[PageQuery, Query()]
) -> Page[CompanyOut]:
    """Ordered by name."""
    return service.list_companies(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_company(session: Session, actor: Actor, draft: CompanyCreate) -> CompanyOut:
    return service.create_company(session, actor, draft)


@router.get("/{company_id}")
@run_as_member
def get_company(session: Session, actor: Actor, company_id: UUID) -> CompanyOut:
    return service.get_company(session, actor, company_id)


@router.patch("/{company_id}")
@run_as_member
def update_company(
    session: Session,
    actor: Actor,
    company_id: UUID,
    update: CompanyUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> CompanyOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_company(session, actor, company_id, update)
    return service.get_company(session, actor, company_id)
