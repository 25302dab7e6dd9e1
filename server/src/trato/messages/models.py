from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Identity,
    Index,
    UniqueConstraint,
    and_,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key
from trato.media.models import Media
from trato.media.urls import build_media_url, build_thumbnail_url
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
    STICKER = "sticker"
    LOCATION = "location"
    CONTACT_CARD = "contact_card"
    ORDER = "order"
    # A shared post, product or story, with no text.
    LINK = "link"
    # Visible only to the team. It is never sent, and it does not count as a reply.
    NOTE = "note"
    # The provider's notice that the customer changed number. It opens no reply window.
    SYSTEM = "system"
    # Its sender deleted it, and its content was erased.
    DELETED = "deleted"
    UNSUPPORTED = "unsupported"


class MediaStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    TOO_LARGE = "too_large"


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
    CONTROLLED_BY_ANOTHER_APP = "controlled_by_another_app"
    REJECTED = "rejected"


def _build_media_property(get_value: Callable[[Media], object]) -> property:
    # association_proxy does the same, but slows the serialization of a page.
    return property(lambda message: message.media and get_value(message.media))


class MediaProperties:
    """The fields of a message that derive from its `media` attribute."""

    media_url = _build_media_property(lambda media: build_media_url(media.id))
    media_thumbnail_url = _build_media_property(build_thumbnail_url)
    media_file_name = _build_media_property(attrgetter("file_name"))
    media_mime = _build_media_property(attrgetter("mime"))
    media_size = _build_media_property(attrgetter("size"))
    media_width = _build_media_property(attrgetter("width"))
    media_height = _build_media_property(attrgetter("height"))
    duration_s = _build_media_property(attrgetter("duration_s"))


class Message(MediaProperties, TenantModel):
    __tablename__ = "messages"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("conversation_id", "conversations", "CASCADE"),
        build_tenant_foreign_key("sender_user_id", "users"),
        build_tenant_foreign_key("media_id", "media"),
        build_tenant_foreign_key(
            "reply_to_message_id", "messages", "SET NULL (reply_to_message_id)"
        ),
        UniqueConstraint("org_id", "provider_message_id", "part_index"),
        build_search_index("messages"),
        Index("ix_messages_thread", "conversation_id", "created_at", "sequence"),
        Index(
            "ix_messages_queued",
            "conversation_id",
            "sequence",
            postgresql_where=text("status = 'queued'"),
        ),
        *(
            Index(f"ix_messages_{name}", name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in ("correlation_id", "media_id", "reply_to_message_id")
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
    # A provider message with several attachments is stored as one row for each.
    part_index: Mapped[int] = mapped_column(default=0)

    media_id: Mapped[UUID | None]
    media_status: Mapped[MediaStatus | None]
    # A `details.MessageDetails`.
    details: Mapped[dict[str, Any] | None]
    reply_to_message_id: Mapped[UUID | None]
    customer_reaction: Mapped[str | None]
    business_reaction: Mapped[str | None]
    edited_at: Mapped[datetime | None]

    # The `template` object of the request to WhatsApp.
    template_request: Mapped[dict[str, Any] | None]
    # The provider returns it in statuses and echoes, which settle a send whose response was lost.
    correlation_id: Mapped[str | None]
    # Committed before the provider is called, and cleared only when it refused the message.
    send_started_at: Mapped[datetime | None]
    send_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship(
        primaryjoin="foreign(Message.media_id) == Media.id", lazy="selectin", viewonly=True
    )
    reply_to: Mapped["Message | None"] = relationship(
        primaryjoin="foreign(Message.reply_to_message_id) == remote(Message.id)",
        lazy="selectin",
        join_depth=1,
        viewonly=True,
    )


def _build_constant(member: StrEnum) -> ColumnElement[str]:
    # As a parameter, its unknown selectivity makes PostgreSQL plan a prepared statement anew.
    return literal_column(f"'{member}'")


IS_FROM_CUSTOMER = and_(
    Message.direction == _build_constant(Direction.IN),
    Message.kind != _build_constant(MessageKind.SYSTEM),
)
IS_REPLY = and_(
    Message.direction == _build_constant(Direction.OUT),
    Message.status != _build_constant(MessageStatus.FAILED),
    Message.kind != _build_constant(MessageKind.NOTE),
)


class MediaDownload(TenantModel):
    """Exists until the provider's media for a message is stored."""

    __tablename__ = "media_downloads"
    __table_args__ = (
        build_tenant_foreign_key("message_id", "messages", "CASCADE"),
        Index(
            "ix_media_downloads_pending",
            "org_id",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    message_id: Mapped[UUID] = mapped_column(unique=True)
    # A WhatsApp media id, or the URL of a Messenger or Instagram attachment.
    reference: Mapped[str]
    mime: Mapped[str | None]
    file_name: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While a worker downloads, next_attempt_at is the end of its lease.
    is_leased: Mapped[bool] = mapped_column(default=False)
    # Null after the last attempt.
    next_attempt_at: Mapped[datetime | None]


class ChangeKind(StrEnum):
    EDIT = "edit"
    DELETION = "deletion"
    CUSTOMER_REACTION = "customer_reaction"
    BUSINESS_REACTION = "business_reaction"


class MessageChange(TenantModel):
    """The newest change of each kind to a provider message, which may not have arrived yet."""

    __tablename__ = "message_changes"
    __table_args__ = (UniqueConstraint("org_id", "provider_message_id", "kind"),)

    provider_message_id: Mapped[str]
    kind: Mapped[ChangeKind]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(index=True)
    # The new body or emoji. It is cleared once the message has it.
    value: Mapped[str | None]
