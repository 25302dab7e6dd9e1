from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.companies.events import publish_company
from trato.companies.models import Company
from trato.companies.schemas import CompanyCreate, CompanyOut, CompanyUpdate
from trato.core.pagination import Keyset, Page, PageQuery
from trato.core.records import apply_update, find_created_record, load_record
from trato.subjects.service import publish_subject_name

_BY_NAME = Keyset((Company.name, Company.id))


def list_companies(session: Session, actor: Actor, query: PageQuery) -> Page[CompanyOut]:
    statement = select(Company).filter_by(org_id=actor.org_id)
    return _BY_NAME.load_page(session, statement, query, CompanyOut)


def get_company(session: Session, actor: Actor, company_id: UUID) -> CompanyOut:
    return CompanyOut.model_validate(load_record(session, actor.org_id, Company, company_id))


def create_company(session: Session, actor: Actor, draft: CompanyCreate) -> CompanyOut:
    company = find_created_record(session, actor.org_id, Company, draft.id)
    if company is None:
        company = Company(org_id=actor.org_id, **draft.model_dump())
        session.add(company)
        publish_company(session, company)
    return CompanyOut.model_validate(company)


def update_company(session: Session, actor: Actor, company_id: UUID, update: CompanyUpdate) -> None:
    company = load_record(session, actor.org_id, Company, company_id, lock=True)
    previous_name = company.name
    apply_update(company, update, CompanyOut)
    publish_company(session, company)
    if company.name != previous_name:
        publish_subject_name(session, company)
