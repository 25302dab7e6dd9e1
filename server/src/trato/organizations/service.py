from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from trato.core.clock import get_current_time
from trato.core.errors import NotFoundError
from trato.events.models import EventCounter
from trato.events.publishing import publish_event
from trato.organizations.events import OrganizationUpdated
from trato.organizations.models import DEFAULT_TIMEZONE, Organization, PlanFeature
from trato.organizations.schemas import OrganizationOut


def create_organization(
    session: Session,
    name: str,
    plan_features: Iterable[PlanFeature],
    timezone: str = DEFAULT_TIMEZONE,
) -> Organization:
    organization = Organization(
        name=name, plan_features=[item.value for item in plan_features], timezone=timezone
    )
    session.add(organization)
    session.flush()
    session.add(EventCounter(org_id=organization.id))
    return organization


def lock_organization(session: Session, org_id: UUID) -> Organization:
    """Take the lock that serializes changes to the organization and to its memberships."""
    # FOR NO KEY UPDATE: inserts that refer to the organization do not wait for it.
    organization = session.get(Organization, org_id, with_for_update={"key_share": True})
    if organization is None:
        raise NotFoundError("organization", org_id)
    return organization


def set_plan_features(session: Session, org_id: UUID, plan_features: Iterable[PlanFeature]) -> None:
    organization = lock_organization(session, org_id)
    organization.plan_features = [item.value for item in plan_features]
    data = OrganizationOut.model_validate(organization)
    publish_event(session, org_id, OrganizationUpdated(data=data))


def expire_event_cursors(session: Session) -> None:
    """Move every event counter past any sequence that a phone can hold, a lost one included."""
    # The clock in milliseconds grows faster than a counter, and a restore does not rewind it.
    sequence = int(get_current_time().timestamp() * 1000)
    session.execute(update(EventCounter).values(last_sequence=sequence, pruned_sequence=sequence))
