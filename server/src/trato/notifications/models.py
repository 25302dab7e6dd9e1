from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key


class NotificationKind(StrEnum):
    MESSAGE = "message"
    ASSIGNMENT = "assignment"
    WINDOW_CLOSING = "window_closing"
    FOLLOW_UP_DUE = "follow_up_due"
    TEST = "test"


class PushPlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class PushLanguage(StrEnum):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


class Notification(TenantModel):
    """Refers to its cause and holds no text, so it keeps nothing of a deleted record."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("user_id", "users", "CASCADE"),
        build_tenant_foreign_key("conversation_id", "conversations", "CASCADE"),
        build_tenant_foreign_key("message_id", "messages", "CASCADE"),
        build_tenant_foreign_key("follow_up_id", "follow_ups", "CASCADE"),
        # A user is notified of each deadline once.
        UniqueConstraint("conversation_id", "due_at", "user_id"),
        UniqueConstraint("follow_up_id", "due_at", "user_id"),
    )

    user_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    conversation_id: Mapped[UUID | None]
    message_id: Mapped[UUID | None] = mapped_column(index=True)
    follow_up_id: Mapped[UUID | None]
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class PushRegistration(TenantModel):
    """A device's push token. `id` is that of its device session, so sign-out deletes it."""

    __tablename__ = "push_registrations"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("id", "device_sessions", "CASCADE"),
    )

    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]
    language: Mapped[PushLanguage]
    # `registrations.build_reminder_key` of each follow-up that the device reminds of by itself.
    local_reminder_keys: Mapped[list[str]] = mapped_column(default=list)


class PushDelivery(TenantModel):
    """Exists until the gateway accepts the notification for one device, or attempts run out."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        build_tenant_foreign_key("notification_id", "notifications", "CASCADE"),
        build_tenant_foreign_key("registration_id", "push_registrations", "CASCADE"),
    )

    notification_id: Mapped[UUID] = mapped_column(index=True)
    registration_id: Mapped[UUID] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
