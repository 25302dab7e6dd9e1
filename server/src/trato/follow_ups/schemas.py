from datetime import datetime
from uuid import UUID

from pydantic import MISSING, Field

from trato.core.schemas import ActionTime, InputTime, Name, VersionedUpdate
from trato.subjects.schemas import SubjectRecordCreate, SubjectRecordOut, SubjectRecordQuery


class FollowUpOut(SubjectRecordOut):
    subject_name: str
    owner_id: UUID
    title: str
    due_at: datetime
    done_at: datetime | None
    version: int


class FollowUpQuery(SubjectRecordQuery):
    owner_id: UUID | None = Field(default=None, description="Default: the whole team.")
    is_open: bool | None = Field(default=None, description="Default: open and completed.")
    due_from: InputTime | None = Field(default=None, description="Inclusive.")
    due_before: InputTime | None = None


class FollowUpCreate(SubjectRecordCreate):
    title: Name
    due_at: InputTime
    owner_id: UUID | None = Field(default=None, description="Default: the caller.")


class FollowUpUpdate(VersionedUpdate):
    title: Name | MISSING = MISSING
    due_at: InputTime | MISSING = MISSING
    done_at: ActionTime | MISSING | None = MISSING
    owner_id: UUID | MISSING = MISSING
