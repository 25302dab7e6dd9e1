from datetime import datetime
from uuid import UUID

from trato.core.schemas import OutputSchema


class ContactOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    phone: str | None
    email: str | None
    company_id: UUID | None
    tags: list[str]
    created_at: datetime
