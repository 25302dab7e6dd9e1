from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key
from trato.core.records import Versioned
from trato.search.columns import build_record_indexes, build_record_search_column


class Contact(Versioned, TenantModel):
    __tablename__ = "contacts"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("company_id", "companies"),
        UniqueConstraint("org_id", "phone"),
        *build_record_indexes("contacts"),
    )

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    company_id: Mapped[UUID | None] = mapped_column(index=True)
    tags: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_record_search_column("phone", "email")


class IdentityKind(StrEnum):
    WA_ID = "wa_id"
    WHATSAPP_USER_ID = "whatsapp_user_id"
    MESSENGER_USER_ID = "messenger_user_id"
    INSTAGRAM_USER_ID = "instagram_user_id"
    VISITOR_ID = "visitor_id"


class ContactIdentity(TenantModel):
    """A provider's id for a contact. A `wa_id` can differ from the dialable phone number."""

    __tablename__ = "contact_identities"
    __table_args__ = (
        build_tenant_foreign_key("contact_id", "contacts", "CASCADE"),
        UniqueConstraint("org_id", "kind", "value"),
    )

    contact_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[IdentityKind]
    value: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
