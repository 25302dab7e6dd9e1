from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.companies import service
from trato.companies.schemas import CompanyCreate, CompanyOut, CompanyUpdate
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page, PageQuery
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay

router = APIRouter(prefix="/companies", tags=["companies"], route_class=TransactionRoute)


@router.get("")
def list_companies(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[CompanyOut]:
    """Ordered by name."""
    return service.list_companies(session, actor, query)


@router.post("", status_code=201)
def create_company(
    session: DatabaseSession, actor: CurrentActor, draft: CompanyCreate
) -> CompanyOut:
    return service.create_company(session, actor, draft)


@router.get("/{company_id}")
def get_company(session: DatabaseSession, actor: CurrentActor, company_id: UUID) -> CompanyOut:
    return service.get_company(session, actor, company_id)


@router.patch("/{company_id}")
def update_company(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    company_id: UUID,
    update: CompanyUpdate,
) -> CompanyOut:
    if not is_replay:
        service.update_company(session, actor, company_id, update)
    return service.get_company(session, actor, company_id)
