from datetime import datetime
from uuid import UUID

from pydantic import MISSING, Field

from trato.contacts.fields import EmailAddress, PhoneNumber, Tags
from trato.core.pagination import PageQuery
from trato.core.schemas import InputSchema, Name, OutputSchema, VersionedUpdate


class ContactOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    phone: str | None
    email: str | None
    company_id: UUID | None
    tags: list[str]
    created_at: datetime
    version: int


class ContactQuery(PageQuery):
    company_id: UUID | None = None
    phone: PhoneNumber | None = None


class ContactCreate(InputSchema):
    id: UUID
    name: Name
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None
    company_id: UUID | None = None
    tags: Tags = Field(default_factory=list)


class ContactUpdate(VersionedUpdate):
    name: Name | MISSING = MISSING
    phone: PhoneNumber | MISSING | None = MISSING
    email: EmailAddress | MISSING | None = MISSING
    company_id: UUID | MISSING | None = MISSING
    tags: Tags | MISSING = MISSING


class ConversationCreate(InputSchema):
    id: UUID
    channel_id: UUID = Field(description="A WhatsApp channel.")
