from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from trato.core.schemas import InputSchema, Name, OutputSchema
from trato.organizations.models import PlanFeature


class OrganizationOut(OutputSchema):
    id: UUID
    name: str
    plan_features: list[PlanFeature]
    timezone: str
    currency: Literal["BRL"] = "BRL"


class OrganizationCreate(InputSchema):
    name: Name
    timezone: ZoneInfo
