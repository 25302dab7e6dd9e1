from typing import Literal

from sqlalchemy.orm import Session

from trato.companies.models import Company
from trato.companies.schemas import CompanyOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent


class CompanyUpdated(BaseEvent):
    type: Literal["company.updated"] = "company.updated"
    record_type: Literal["company"] = "company"
    data: CompanyOut


EVENT_TYPES = [CompanyUpdated]


def publish_company(session: Session, company: Company) -> None:
    session.flush()
    publish_event(session, company.org_id, CompanyUpdated(data=CompanyOut.model_validate(company)))
