from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key
from trato.core.records import Versioned
from trato.search.columns import build_record_indexes, build_record_search_column


class Lead(Versioned, TenantModel):
    __tablename__ = "leads"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("contact_id", "contacts", "SET NULL (contact_id)"),
        build_tenant_foreign_key("company_id", "companies", "SET NULL (company_id)"),
        build_tenant_foreign_key(
            "source_conversation_id", "conversations", "SET NULL (source_conversation_id)"
        ),
        *build_record_indexes("leads"),
    )

    name: Mapped[str]
    contact_id: Mapped[UUID | None] = mapped_column(index=True)
    company_id: Mapped[UUID | None] = mapped_column(index=True)
    source_conversation_id: Mapped[UUID | None] = mapped_column(index=True)
    tags: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_record_search_column()


class LeadAlias(TenantModel):
    """The `id` of a create that reused `lead_id`. The client's queued writes still carry it."""

    __tablename__ = "lead_aliases"
    __table_args__ = (build_tenant_foreign_key("lead_id", "leads", "CASCADE"),)

    lead_id: Mapped[UUID] = mapped_column(index=True)
