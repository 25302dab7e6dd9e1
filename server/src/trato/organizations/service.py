from collections.abc import Iterable

from sqlalchemy.orm import Session

from trato.events.models import EventCounter
from trato.organizations.models import Organization, PlanFeature


def create_organization(
    session: Session, name: str, plan_features: Iterable[PlanFeature]
) -> Organization:
    organization = Organization(name=name, plan_features=[item.value for item in plan_features])
    session.add(organization)
    session.flush()
    session.add(EventCounter(org_id=organization.id))
    return organization
