from datetime import datetime
from uuid import UUID

from pydantic import MISSING, Field

from trato.cards.schemas import CardDraft
from trato.contacts.fields import Tags
from trato.core.pagination import PageQuery
from trato.core.schemas import InputSchema, Name, OutputSchema, VersionedUpdate


class LeadOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    contact_id: UUID | None
    company_id: UUID | None
    tags: list[str]
    source_conversation_id: UUID | None
    created_at: datetime
    version: int


class LeadQuery(PageQuery):
    contact_id: UUID | None = None
    company_id: UUID | None = None


class LeadCreate(InputSchema):
    id: UUID
    name: Name
    contact_id: UUID | None = Field(
        default=None, description="Default: the contact of the source conversation."
    )
    company_id: UUID | None = None
    tags: Tags = Field(default_factory=list)
    source_conversation_id: UUID | None = None
    card: CardDraft | None = None
    reuse_contact_lead: bool = Field(
        default=False,
        description="If the contact has a lead, add `card` to it and return it. `id` then "
        "becomes an alias of that lead, which later writes may use.",
    )


class LeadUpdate(VersionedUpdate):
    name: Name | MISSING = MISSING
    contact_id: UUID | MISSING | None = MISSING
    company_id: UUID | MISSING | None = MISSING
    tags: Tags | MISSING = MISSING
