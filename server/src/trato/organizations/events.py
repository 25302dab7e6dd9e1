from typing import Literal

from trato.events.schemas import BaseEvent
from trato.organizations.schemas import OrganizationOut


class OrganizationUpdated(BaseEvent):
    type: Literal["organization.updated"] = "organization.updated"
    record_type: Literal["organization"] = "organization"
    data: OrganizationOut


EVENT_TYPES = [OrganizationUpdated]
