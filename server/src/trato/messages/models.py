from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_foreign_key
from trato.search.columns import build_search_column, build_search_index


class Direction(StrEnum):
    IN = "in"
    OUT = "out"


class MessageKind(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    AUDIO = "audio"
    VIDEO = "video"
    FILE = "file"
    TEMPLATE = "template"
    UNSUPPORTED = "unsupported"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    READ = "read"
    FAILED = "failed"


class MessageError(StrEnum):
    """Why a message failed. The app explains each value to the agent."""

    WINDOW_CLOSED = "window_closed"
    UNCONFIRMED = "unconfirmed"
    RATE_LIMITED = "rate_limited"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    CHANNEL_DISCONNECTED = "channel_disconnected"
    CHANNEL_RESTRICTED = "channel_restricted"
    PAYMENT_REQUIRED = "payment_required"
    RECIPIENT_UNAVAILABLE = "recipient_unavailable"
    RECIPIENT_OPTED_OUT = "recipient_opted_out"
    MARKETING_LIMIT = "marketing_limit"
    MEDIA_REJECTED = "media_rejected"
    TEMPLATE_REJECTED = "template_rejected"
    REJECTED = "rejected"


class Message(TenantModel):
    __tablename__ = "messages"
    __table_args__ = (
        build_tenant_foreign_key("conversation_id", "conversations", "CASCADE"),
        build_tenant_foreign_key("sender_user_id", "users"),
        UniqueConstraint("org_id", "provider_message_id"),
        build_search_index("messages"),
        Index("ix_messages_thread", "conversation_id", "created_at", "sequence"),
        Index(
            "ix_messages_queued",
            "conversation_id",
            "sequence",
            postgresql_where=text("status = 'queued'"),
        ),
        Index(
            "ix_messages_correlation_id",
            "correlation_id",
            postgresql_where=text("correlation_id IS NOT NULL"),
        ),
    )

    conversation_id: Mapped[UUID]
    # Insertion order. It breaks ties in created_at, which WhatsApp gives in whole seconds.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime]
    direction: Mapped[Direction]
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    search_text: Mapped[str] = build_search_column("body")
    sender_user_id: Mapped[UUID | None]
    status: Mapped[MessageStatus]
    error: Mapped[MessageError | None]
    provider_message_id: Mapped[str | None]

    # The provider returns it in status webhooks, which settle a send whose response was lost.
    correlation_id: Mapped[str | None]
    # Committed before the provider is called, and cleared only when it refused the message.
    send_started_at: Mapped[datetime | None]
    send_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
