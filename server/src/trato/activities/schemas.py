from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from trato.channels.models import ChannelType
from trato.core.pagination import PageQuery
from trato.core.schemas import OutputSchema
from trato.messages.schemas import MessageOut
from trato.pipelines.models import StageKind
from trato.subjects.models import SubjectType
from trato.subjects.schemas import SubjectRecordOut


class ConversationMessage(MessageOut):
    """A message with what is needed to show it outside its thread."""

    channel_type: ChannelType
    contact_id: UUID
    contact_name: str


class OriginPayload(OutputSchema):
    user_id: UUID
    conversation_id: UUID | None
    channel_type: ChannelType | None


class StageMovePayload(OutputSchema):
    """The names are those at the time of the move."""

    user_id: UUID
    card_id: UUID
    pipeline_name: str
    from_stage_name: str | None = Field(description="Null when the card entered the pipeline.")
    to_stage_name: str
    to_stage_kind: StageKind
    lost_reason: str | None


class NotePayload(OutputSchema):
    author_id: UUID
    body: str


class FollowUpDonePayload(OutputSchema):
    owner_id: UUID
    title: str


class BaseActivity(SubjectRecordOut):
    at: datetime
    sequence: int = Field(default=0, description="History is ordered by at, sequence and id.")


class MessageActivity(BaseActivity):
    kind: Literal["message"] = "message"
    payload: ConversationMessage


class OriginActivity(BaseActivity):
    """The creation of a lead."""

    kind: Literal["origin"] = "origin"
    payload: OriginPayload


class StageMoveActivity(BaseActivity):
    kind: Literal["stage_move"] = "stage_move"
    payload: StageMovePayload


class NoteActivity(BaseActivity):
    """`id` is the note's id."""

    kind: Literal["note"] = "note"
    payload: NotePayload


class FollowUpDoneActivity(BaseActivity):
    """`id` is the follow-up's id."""

    kind: Literal["followup_done"] = "followup_done"
    payload: FollowUpDonePayload


ActivityOut = TypeAliasType(
    "ActivityOut",
    Annotated[
        MessageActivity | OriginActivity | StageMoveActivity | NoteActivity | FollowUpDoneActivity,
        Field(discriminator="kind"),
    ],
)


class ActivityQuery(PageQuery):
    subject_type: SubjectType
    subject_id: UUID
