from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key


class DeviceSession(TenantModel):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "device_sessions"
    __table_args__ = (build_tenant_key(), build_tenant_foreign_key("user_id", "users", "CASCADE"))

    user_id: Mapped[UUID] = mapped_column(index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthorizationCode(TenantModel):
    __tablename__ = "authorization_codes"
    __table_args__ = (build_tenant_foreign_key("user_id", "users", "CASCADE"),)

    user_id: Mapped[UUID]
    code_hash: Mapped[str] = mapped_column(unique=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
