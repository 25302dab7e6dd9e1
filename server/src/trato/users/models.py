from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_key


class Role(StrEnum):
    AGENT = "agent"
    MANAGER = "manager"


class UserStatus(StrEnum):
    ONLINE = "online"
    AWAY = "away"
    OFFLINE = "offline"


class User(TenantModel):
    """A login and its membership. An inactive user can sign in but has no membership."""

    __tablename__ = "users"
    __table_args__ = (
        build_tenant_key(),
        Index("uq_users_active_email", "email", unique=True, postgresql_where=text("is_active")),
    )

    name: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    password_hash: Mapped[str]
    role: Mapped[Role]
    avatar_url: Mapped[str | None]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ONLINE)
    is_active: Mapped[bool] = mapped_column(default=True)
    notify_new_message: Mapped[bool] = mapped_column(default=True)
    notify_assignment: Mapped[bool] = mapped_column(default=True)
    notify_follow_up_due: Mapped[bool] = mapped_column(default=True)
