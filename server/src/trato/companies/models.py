from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_key
from trato.core.records import Versioned
from trato.search.columns import build_record_indexes, build_record_search_column


class Company(Versioned, TenantModel):
    __tablename__ = "companies"
    __table_args__ = (build_tenant_key(), *build_record_indexes("companies"))

    name: Mapped[str]
    tax_id: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_record_search_column("tax_id", "phone", "email")
