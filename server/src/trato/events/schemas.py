from typing import Literal
from uuid import UUID

from pydantic import Field

from trato.core.schemas import OutputSchema


class BaseEvent(OutputSchema):
    """A subclass adds the literals `type` and `record_type`, and the whole record as `data`."""

    sequence: int = Field(default=0, description="Position in the organization's event log.")


class RecordReference(OutputSchema):
    record_type: str
    id: UUID


class RecordRemoved(BaseEvent):
    """The record was deleted, or the user may no longer see it."""

    type: Literal["record.removed"] = "record.removed"
    data: RecordReference
