from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.channels.models import ChannelType
from trato.contacts.models import Contact
from trato.core.orm import Base, TenantModel, build_tenant_foreign_key, build_tenant_key
from trato.messages.models import Direction, MessageKind


class ConversationStatus(StrEnum):
    OPEN = "open"
    PENDING = "pending"
    CLOSED = "closed"


def _build_inbox_index(name: str, predicate: str, *filter_columns: str) -> Index:
    return Index(
        f"ix_conversations_{name}",
        "org_id",
        *filter_columns,
        "last_message_at",
        "id",
        postgresql_where=text(predicate),
    )


def _build_inbox_indexes(name: str, predicate: str) -> list[Index]:
    return [
        _build_inbox_index(name, predicate),
        _build_inbox_index(f"{name}_by_assignee", predicate, "assignee_id"),
        _build_inbox_index(f"{name}_unassigned", f"{predicate} AND assignee_id IS NULL"),
        _build_inbox_index(f"{name}_by_channel", predicate, "channel_id"),
    ]


class Conversation(TenantModel):
    __tablename__ = "conversations"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("channel_id", "channels"),
        build_tenant_foreign_key("contact_id", "contacts", "CASCADE"),
        build_tenant_foreign_key("assignee_id", "users"),
        UniqueConstraint("contact_id", "channel_id"),
        *_build_inbox_indexes("active", "status <> 'closed'"),
        *_build_inbox_indexes("closed", "status = 'closed'"),
        _build_inbox_index("pending", "status = 'pending'"),
        Index(
            "ix_conversations_unanswered",
            "org_id",
            "unanswered_since",
            "id",
            postgresql_where=text("unanswered_since IS NOT NULL"),
        ),
        Index(
            "ix_conversations_indicators",
            "org_id",
            "assignee_id",
            "unanswered_since",
            postgresql_where=text("status <> 'closed'"),
        ),
    )

    channel_id: Mapped[UUID]
    channel_type: Mapped[ChannelType]
    contact_id: Mapped[UUID]
    assignee_id: Mapped[UUID | None]
    status: Mapped[ConversationStatus] = mapped_column(default=ConversationStatus.OPEN)
    # Messages up to this sequence preceded the last resolution, so they need no answer.
    resolved_sequence: Mapped[int] = mapped_column(BigInteger, default=0)

    # `summary.refresh_summary` derives these columns from the messages.
    last_message_at: Mapped[datetime]
    last_message_kind: Mapped[MessageKind | None]
    last_message_direction: Mapped[Direction | None]
    snippet: Mapped[str] = mapped_column(default="")
    last_inbound_at: Mapped[datetime | None]
    unanswered_since: Mapped[datetime | None]

    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True, viewonly=True)


def _build_unread_index(name: str, predicate: str) -> Index:
    return Index(
        f"ix_unread_counters_{name}",
        "user_id",
        "last_message_at",
        "conversation_id",
        postgresql_where=text(predicate),
        postgresql_include=["org_id", "assignee_id"],
    )


class UnreadCounter(Base):
    """Exists only while the user has unread inbound messages in the conversation."""

    __tablename__ = "unread_counters"
    __table_args__ = (
        build_tenant_foreign_key("user_id", "users", "CASCADE"),
        build_tenant_foreign_key("conversation_id", "conversations", "CASCADE"),
        _build_unread_index("active", "status <> 'closed'"),
        _build_unread_index("closed", "status = 'closed'"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    org_id: Mapped[UUID]
    unread_count: Mapped[int]

    # Copies of the conversation's columns, which the trigger `copy_to_unread_counters` updates.
    # A user accumulates the counters of conversations that colleagues claimed or resolved; the
    # copies let a list or a count skip those without a join.
    assignee_id: Mapped[UUID | None]
    status: Mapped[ConversationStatus]
    last_message_at: Mapped[datetime]
