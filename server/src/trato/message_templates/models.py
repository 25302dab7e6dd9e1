from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_foreign_key


class TemplateStatus(StrEnum):
    APPROVED = "approved"
    PENDING = "pending"
    REJECTED = "rejected"


class TemplateUnsupportedReason(StrEnum):
    """Why an agent cannot fill a template."""

    AUTHENTICATION = "authentication"
    LOCATION_HEADER = "location_header"
    UNSUPPORTED_BUTTON = "unsupported_button"
    UNSUPPORTED_COMPONENT = "unsupported_component"


class MessageTemplate(TenantModel):
    """A copy of a WhatsApp template. Only the `variable` of a parameter is edited here."""

    __tablename__ = "message_templates"
    __table_args__ = (
        build_tenant_foreign_key("channel_id", "channels", "CASCADE"),
        UniqueConstraint("org_id", "channel_id", "name", "language"),
    )

    channel_id: Mapped[UUID]
    name: Mapped[str]
    language: Mapped[str]
    status: Mapped[TemplateStatus]
    category: Mapped[str | None]
    header: Mapped[str | None]
    body: Mapped[str]
    footer: Mapped[str | None]
    buttons: Mapped[list[str]]
    # Each item is a `schemas.TemplateParameter`.
    parameters: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    unsupported_reason: Mapped[TemplateUnsupportedReason | None]

    @property
    def param_count(self) -> int:
        return len(self.parameters)
