from uuid import UUID

from pydantic import Field, field_validator

from trato.core.schemas import InputSchema, InputText, OutputSchema, VersionedUpdate
from trato.messages.schemas import MAX_BODY_LENGTH


class QuickReplyOut(OutputSchema):
    id: UUID
    org_id: UUID
    shortcut: str = Field(description="Lowercase, without the leading slash.")
    title: str
    body: str
    version: int


class QuickReplyFields(InputSchema):
    shortcut: InputText = Field(min_length=1, max_length=40)
    title: InputText = Field(min_length=1, max_length=80)
    body: InputText = Field(min_length=1, max_length=MAX_BODY_LENGTH)

    @field_validator("shortcut", mode="before")
    @classmethod
    def normalize_shortcut(cls, shortcut: object) -> object:
        """Convert "/Bom Dia" to "bom-dia"."""
        if not isinstance(shortcut, str):
            return shortcut
        return "-".join(shortcut.strip().lstrip("/").lower().split())


class QuickReplyCreate(QuickReplyFields):
    id: UUID


class QuickReplyUpdate(QuickReplyFields, VersionedUpdate):
    pass
