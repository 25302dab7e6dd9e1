from uuid import UUID

from trato.core.pagination import PageQuery
from trato.core.schemas import InputSchema, OutputSchema
from trato.subjects.models import SubjectType


class SubjectRecordOut(OutputSchema):
    id: UUID
    org_id: UUID
    subject_type: SubjectType
    subject_id: UUID


class SubjectRecordQuery(PageQuery):
    subject_type: SubjectType | None = None
    subject_id: UUID | None = None


class SubjectRecordCreate(InputSchema):
    id: UUID
    subject_type: SubjectType
    subject_id: UUID
