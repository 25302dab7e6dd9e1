"""What a visitor sends and receives. No schema here names a user or an internal record."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from trato.core.schemas import InputSchema, InputText, OutputSchema
from trato.messages.models import MessageKind, MessageStatus
from trato.messages.schemas import MAX_BODY_LENGTH

MAX_THREAD_LENGTH = 200
MAX_NAME_LENGTH = 80


class VisitorMessageCreate(InputSchema):
    id: UUID
    body: InputText = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    # Names the contact that the visitor's first message creates.
    name: InputText = Field(default="", max_length=MAX_NAME_LENGTH)


class VisitorReceipt(InputSchema):
    message_ids: list[UUID] = Field(max_length=MAX_THREAD_LENGTH)
    status: Literal["delivered", "read"]


class VisitorAttachment(OutputSchema):
    url: str
    file_name: str
    size: int
    width: int | None
    height: int | None


class VisitorMessage(OutputSchema):
    id: UUID
    is_from_visitor: bool
    kind: MessageKind
    body: str | None
    attachment: VisitorAttachment | None
    status: MessageStatus
    created_at: datetime


class ThreadFrame(OutputSchema):
    # The newest messages, oldest first. None in a heartbeat.
    messages: list[VisitorMessage] | None
