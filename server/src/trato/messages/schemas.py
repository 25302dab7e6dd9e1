from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from trato.core.schemas import InputSchema, InputText, OutputSchema
from trato.messages.details import MessageDetails
from trato.messages.models import Direction, MediaStatus, MessageError, MessageKind, MessageStatus

MAX_BODY_LENGTH = 4096
QUOTE_LENGTH = 200


class QuotedMessage(OutputSchema):
    id: UUID
    direction: Direction
    kind: MessageKind
    body: Annotated[str, AfterValidator(lambda body: body[:QUOTE_LENGTH])] | None


class MessageOut(OutputSchema):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="A thread is ordered by created_at, then by sequence.")
    created_at: datetime
    direction: Direction
    kind: MessageKind
    body: str | None = Field(description="The text, the caption, or a template's filled body.")
    sender_user_id: UUID | None = Field(
        description="Null on an outbound message that was sent from the provider's own app."
    )
    status: MessageStatus
    error: MessageError | None
    media_status: MediaStatus | None = Field(description="Null when the message has no media.")
    media_id: UUID | None
    media_url: str | None = Field(default=None, description="A path relative to the API's address.")
    media_thumbnail_url: str | None = None
    media_file_name: str | None = None
    media_mime: str | None = None
    media_size: int | None = None
    media_width: int | None = None
    media_height: int | None = None
    duration_s: int | None = None
    details: MessageDetails | None
    reply_to: QuotedMessage | None
    customer_reaction: str | None = Field(description="An emoji.")
    business_reaction: str | None
    edited_at: datetime | None


class TemplateSelection(InputSchema):
    id: UUID
    values: dict[InputText, InputText] = Field(
        default={}, max_length=200, description="The value of each text parameter, by its `key`."
    )


class MessageCreate(InputSchema):
    id: UUID
    body: InputText | None = Field(default=None, min_length=1, max_length=MAX_BODY_LENGTH)
    media_id: UUID | None = Field(
        default=None, description="An attachment, or the media header of `template`."
    )
    template: TemplateSelection | None = None
    reply_to_message_id: UUID | None = None
    is_note: bool = Field(default=False, description="An internal note is never sent.")

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.body or self.media_id or self.template):
            raise ValueError("one of body, media_id and template is required")
        if self.template and (self.body or self.is_note):
            raise ValueError("template excludes body and is_note")
        return self
