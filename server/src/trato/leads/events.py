from typing import Literal

from sqlalchemy.orm import Session

from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.leads.models import Lead
from trato.leads.schemas import LeadOut


class LeadUpdated(BaseEvent):
    type: Literal["lead.updated"] = "lead.updated"
    record_type: Literal["lead"] = "lead"
    data: LeadOut


EVENT_TYPES = [LeadUpdated]


def publish_lead(session: Session, lead: Lead) -> None:
    session.flush()
    publish_event(session, lead.org_id, LeadUpdated(data=LeadOut.model_validate(lead)))
