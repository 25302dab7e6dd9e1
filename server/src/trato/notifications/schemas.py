from datetime import datetime
from uuid import UUID

from pydantic import Field

from trato.core.schemas import InputSchema, InputText, InputTime, OutputSchema
from trato.notifications.models import NotificationKind, PushLanguage, PushPlatform


class NotificationOut(OutputSchema):
    """The events of the records that it refers to precede its own."""

    id: UUID
    kind: NotificationKind
    conversation_id: UUID | None
    message_id: UUID | None
    follow_up_id: UUID | None
    due_at: datetime | None = Field(description="The follow-up's due time, or the window's end.")
    created_at: datetime


class BadgeOut(OutputSchema):
    unread_conversation_count: int


class PushRegistrationUpdate(InputSchema):
    push_token: InputText | None = Field(
        default=None,
        min_length=1,
        max_length=512,
        description="Stored for the caller's device session, with the other push fields.",
    )
    push_platform: PushPlatform = PushPlatform.IOS
    push_language: PushLanguage = PushLanguage.PORTUGUESE


class LocalReminder(InputSchema):
    follow_up_id: UUID
    due_at: InputTime


class LocalRemindersUpdate(InputSchema):
    reminders: list[LocalReminder] = Field(max_length=500)
