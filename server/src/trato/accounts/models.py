from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key
from trato.users.models import Role


class Invitation(TenantModel):
    """A pending membership. Accepting or cancelling it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("org_id", "email"),
        build_tenant_foreign_key("inviter_id", "users", "CASCADE"),
    )

    email: Mapped[str]
    role: Mapped[Role]
    # Null when the operator's command line made the invitation.
    inviter_id: Mapped[UUID | None]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()
