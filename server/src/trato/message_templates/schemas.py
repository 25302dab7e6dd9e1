from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from trato.core.pagination import PageQuery
from trato.core.schemas import OutputSchema
from trato.message_templates.models import TemplateStatus, TemplateUnsupportedReason

ParameterComponent = Literal["header", "body", "button"]
ParameterKind = Literal["text", "url_suffix", "coupon_code", "image", "video", "file"]


class TemplateVariable(StrEnum):
    CONTACT_FIRST_NAME = "contact.first_name"
    CONTACT_NAME = "contact.name"
    AGENT_NAME = "agent.name"
    COMPANY_NAME = "company.name"
    ORGANIZATION_NAME = "organization.name"


class TemplateParameter(OutputSchema):
    key: str = Field(description="Unique in its template, such as body.1 or button.0.")
    component: ParameterComponent
    name: str = Field(description="The header or body has {{name}}. For a button, its index.")
    kind: ParameterKind = Field(description="An image, video or file is sent as media_id.")
    variable: TemplateVariable | None = Field(default=None, description="Prefills the value.")
    example: str | None = None

    @property
    def is_media(self) -> bool:
        return self.kind in ("image", "video", "file")


class TemplateDefinition(OutputSchema):
    name: str
    language: str
    status: TemplateStatus
    category: str | None = Field(description="Meta's category in lowercase, such as utility.")
    header: str | None = None
    body: str = ""
    footer: str | None = None
    buttons: list[str] = Field(default=[], description="The label of each button.")
    parameters: list[TemplateParameter] = Field(default=[])
    unsupported_reason: TemplateUnsupportedReason | None = None


class TemplateOut(TemplateDefinition):
    id: UUID
    org_id: UUID
    channel_id: UUID
    param_count: int


class TemplateQuery(PageQuery):
    channel_id: UUID | None = None
