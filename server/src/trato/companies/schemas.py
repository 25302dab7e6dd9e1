from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from trato.companies.cnpj import normalize_cnpj
from trato.contacts.fields import EmailAddress, PhoneNumber, Tags
from trato.core.schemas import InputSchema, InputText, Name, OutputSchema, VersionedUpdate


def _validate_cnpj(text: str) -> str:
    tax_id = normalize_cnpj(text)
    if tax_id is None:
        raise ValueError("must be a CNPJ of 14 characters with correct check digits")
    return tax_id


Cnpj = Annotated[InputText, Field(max_length=50), AfterValidator(_validate_cnpj)]


class CompanyOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    tax_id: str | None
    phone: str | None
    email: str | None
    tags: list[str]
    created_at: datetime
    version: int


class CompanyCreate(InputSchema):
    id: UUID
    name: Name
    tax_id: Cnpj | None = None
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None
    tags: Tags = Field(default_factory=list)


class CompanyUpdate(VersionedUpdate):
    name: Name | MISSING = MISSING
    tax_id: Cnpj | MISSING | None = MISSING
    phone: PhoneNumber | MISSING | None = MISSING
    email: EmailAddress | MISSING | None = MISSING
    tags: Tags | MISSING = MISSING
