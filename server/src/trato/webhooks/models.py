from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_foreign_key


class Webhook(TenantModel):
    """A verified payload, stored once for each channel that it addresses."""

    __tablename__ = "webhooks"
    __table_args__ = (
        build_tenant_foreign_key("channel_id", "channels", "CASCADE"),
        Index("ix_webhooks_received", "channel_id", "received_at"),
        Index(
            "ix_webhooks_pending",
            "channel_id",
            "sequence",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    channel_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # Empty once every item was applied.
    body: Mapped[bytes]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())
    failure_count: Mapped[int] = mapped_column(default=0)
    # Null once the payload is processed or has used all of its attempts.
    next_attempt_at: Mapped[datetime | None] = mapped_column(server_default=func.now())
