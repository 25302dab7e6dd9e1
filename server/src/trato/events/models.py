from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import Base


class EventCounter(Base):
    """Its row lock makes an organization's events commit in sequence order, without gaps."""

    __tablename__ = "event_counters"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Events up to this sequence were deleted, so an older cursor cannot catch up.
    pruned_sequence: Mapped[int] = mapped_column(BigInteger, default=0)


class StoredEvent(Base):
    __tablename__ = "events"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    payload: Mapped[dict[str, Any]]
    conversation_id: Mapped[UUID | None]
    user_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
