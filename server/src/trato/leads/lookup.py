from uuid import UUID

from sqlalchemy.orm import Session

from trato.core.records import find_record, load_record
from trato.leads.models import Lead, LeadAlias


def load_lead(session: Session, org_id: UUID, lead_id: UUID, *, lock: bool = False) -> Lead:
    """Load the lead that has `lead_id` as its id or as an alias."""
    if lead := find_record(session, org_id, Lead, lead_id, lock=lock):
        return lead
    alias = find_record(session, org_id, LeadAlias, lead_id)
    return load_record(session, org_id, Lead, alias.lead_id if alias else lead_id, lock=lock)
