from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_key


class Company(TenantModel):
    __tablename__ = "companies"
    __table_args__ = (build_tenant_key(),)

    name: Mapped[str]
    tax_id: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
