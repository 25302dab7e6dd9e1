from typing import Literal
from uuid import UUID

from trato.core.schemas import OutputSchema
from trato.organizations.models import PlanFeature


class OrganizationOut(OutputSchema):
    id: UUID
    name: str
    plan_features: list[PlanFeature]
    timezone: str
    currency: Literal["BRL"] = "BRL"
