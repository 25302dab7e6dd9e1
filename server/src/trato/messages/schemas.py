from datetime import datetime
from uuid import UUID

from pydantic import Field

from trato.core.schemas import InputSchema, InputText, OutputSchema
from trato.messages.models import Direction, MessageError, MessageKind, MessageStatus

MAX_BODY_LENGTH = 4096


class MessageOut(OutputSchema):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="A thread is ordered by created_at, then by sequence.")
    created_at: datetime
    direction: Direction
    kind: MessageKind
    body: str | None
    sender_user_id: UUID | None
    status: MessageStatus
    error: MessageError | None


class MessageCreate(InputSchema):
    id: UUID
    body: InputText = Field(min_length=1, max_length=MAX_BODY_LENGTH)
