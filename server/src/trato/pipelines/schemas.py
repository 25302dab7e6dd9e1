from datetime import datetime
from uuid import UUID

from trato.core.schemas import InputSchema, Name, OutputSchema
from trato.pipelines.models import StageKind


class StageOut(OutputSchema):
    id: UUID
    pipeline_id: UUID
    name: str
    position: int
    kind: StageKind


class PipelineOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    created_at: datetime
    stages: list[StageOut]


class StageTotal(OutputSchema):
    stage_id: UUID
    card_count: int
    value_cents: int


class NameInput(InputSchema):
    name: Name


class StageCreate(NameInput):
    kind: StageKind = StageKind.OPEN
