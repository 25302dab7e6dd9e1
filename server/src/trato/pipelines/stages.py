"""A manager's edits to the stages of a pipeline."""

from uuid import UUID

from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.cards.moves import move_stage_cards
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.records import load_record
from trato.pipelines.events import publish_pipeline
from trato.pipelines.models import Pipeline, Stage, StageKind
from trato.pipelines.schemas import NameInput, StageCreate, StageOut
from trato.pipelines.service import lock_pipeline_as_manager

MAX_STAGE_COUNT = 30


def add_stage(session: Session, actor: Actor, pipeline_id: UUID, draft: StageCreate) -> StageOut:
    """Add an open stage after the last open one, and a won or lost stage at the end."""
    pipeline = lock_pipeline_as_manager(session, actor, pipeline_id)
    if len(pipeline.stages) >= MAX_STAGE_COUNT:
        raise ConflictError("too_many_stages", f"a pipeline has at most {MAX_STAGE_COUNT} stages")
    preceding = _list_open_stages(pipeline) if draft.kind == StageKind.OPEN else pipeline.stages
    stage = Stage(**draft.model_dump())
    pipeline.stages.insert(preceding[-1].position + 1, stage)
    publish_pipeline(session, pipeline)
    return StageOut.model_validate(stage)


def rename_stage(session: Session, actor: Actor, stage_id: UUID, update: NameInput) -> None:
    pipeline, stage = _lock_stage(session, actor, stage_id)
    stage.name = update.name
    publish_pipeline(session, pipeline)


def reorder_stages(
    session: Session, actor: Actor, pipeline_id: UUID, stage_ids: list[UUID]
) -> None:
    pipeline = lock_pipeline_as_manager(session, actor, pipeline_id)
    if sorted(stage_ids) != sorted(stage.id for stage in pipeline.stages):
        raise InvalidFieldError("stage_ids", "must list each stage of the pipeline once")
    for stage in pipeline.stages:
        stage.position = stage_ids.index(stage.id)
    pipeline.stages.sort(key=lambda stage: stage.position)
    publish_pipeline(session, pipeline)


def remove_stage(
    session: Session, actor: Actor, stage_id: UUID, destination_stage_id: UUID
) -> None:
    """Remove the stage, and move its cards to `destination_stage_id`."""
    pipeline, stage = _lock_stage(session, actor, stage_id)
    destination = pipeline.find_stage(destination_stage_id)
    if destination is None or destination is stage:
        raise InvalidFieldError("destination_stage_id", "must be another stage of the pipeline")
    if _list_open_stages(pipeline) == [stage]:
        raise ConflictError("last_open_stage", f"stage {stage_id} is the only open stage")
    move_stage_cards(session, actor, pipeline, stage, destination)
    pipeline.stages.remove(stage)
    publish_pipeline(session, pipeline)


def _lock_stage(session: Session, actor: Actor, stage_id: UUID) -> tuple[Pipeline, Stage]:
    pipeline_id = load_record(session, actor.org_id, Stage, stage_id).pipeline_id
    pipeline = lock_pipeline_as_manager(session, actor, pipeline_id)
    # The previous holder of the lock may have removed the stage.
    return pipeline, load_record(session, actor.org_id, Stage, stage_id)


def _list_open_stages(pipeline: Pipeline) -> list[Stage]:
    return [stage for stage in pipeline.stages if stage.kind == StageKind.OPEN]
