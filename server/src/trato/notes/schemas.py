from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trato.core.clock import get_current_time
from trato.core.schemas import ActionTime, InputText, VersionedUpdate
from trato.subjects.schemas import SubjectRecordCreate, SubjectRecordOut, SubjectRecordQuery

NoteBody = Annotated[InputText, Field(min_length=1, max_length=5000)]


class NoteOut(SubjectRecordOut):
    author_id: UUID
    body: str
    created_at: datetime
    updated_at: datetime
    version: int


class NoteQuery(SubjectRecordQuery):
    subject_id: UUID


class NoteCreate(SubjectRecordCreate):
    body: NoteBody
    created_at: ActionTime = Field(
        default_factory=get_current_time, description="When the user wrote it. Default: now."
    )


class NoteUpdate(VersionedUpdate):
    body: NoteBody
