from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from trato.core.clock import get_current_time
from trato.core.schemas import ActionTime, InputSchema, InputText, VersionedUpdate
from trato.subjects.schemas import SubjectRecordCreate, SubjectRecordOut, SubjectRecordQuery

MAX_VALUE_CENTS = 10**12

ValueCents = Annotated[int, Field(ge=0, le=MAX_VALUE_CENTS, strict=True)]
LostReason = Annotated[InputText, Field(max_length=200)]


class CardOut(SubjectRecordOut):
    subject_name: str
    pipeline_id: UUID
    stage_id: UUID
    value_cents: int
    owner_id: UUID
    stage_entered_at: datetime
    lost_reason: str | None
    next_follow_up_at: datetime | None = Field(
        description="The earliest due_at of the subject's open follow-ups."
    )
    created_at: datetime
    version: int


class CardQuery(SubjectRecordQuery):
    pipeline_id: UUID | None = None
    stage_id: UUID | None = None
    owner_id: UUID | None = None
    won_this_month: bool = False


class CardDraft(InputSchema):
    id: UUID
    pipeline_id: UUID
    stage_id: UUID | None = Field(
        default=None, description="Default, also for a removed stage: the first open stage."
    )
    value_cents: ValueCents = 0
    owner_id: UUID | None = Field(default=None, description="Default: the caller.")
    created_at: ActionTime = Field(
        default_factory=get_current_time, description="When the user added it. Default: now."
    )


class CardCreate(CardDraft, SubjectRecordCreate):
    pass


class CardUpdate(VersionedUpdate):
    value_cents: ValueCents | MISSING = MISSING
    owner_id: UUID | MISSING = MISSING


class CardMove(VersionedUpdate):
    stage_id: UUID
    lost_reason: LostReason | None = Field(default=None, description="Kept only in a lost stage.")
    moved_at: ActionTime = Field(
        default_factory=get_current_time, description="When the user moved it. Default: now."
    )
