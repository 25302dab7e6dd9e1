from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.core.errors import ConflictError, NotFoundError
from trato.core.records import load_record
from trato.events.publishing import publish_removal
from trato.pipelines.events import publish_pipeline
from trato.pipelines.models import Pipeline, Stage, StageKind
from trato.pipelines.schemas import NameInput, PipelineOut, StageTotal

DEFAULT_PIPELINE_NAME = "Vendas"
DEFAULT_STAGE_KINDS = {
    "Novo": StageKind.OPEN,
    "Contato feito": StageKind.OPEN,
    "Proposta": StageKind.OPEN,
    "Negociação": StageKind.OPEN,
    "Ganho": StageKind.WON,
    "Perdido": StageKind.LOST,
}


def list_pipelines(session: Session, actor: Actor) -> list[PipelineOut]:
    statement = select(Pipeline).filter_by(org_id=actor.org_id).order_by(Pipeline.created_at)
    return [PipelineOut.model_validate(pipeline) for pipeline in session.scalars(statement)]


def get_pipeline(session: Session, actor: Actor, pipeline_id: UUID) -> PipelineOut:
    return PipelineOut.model_validate(load_record(session, actor.org_id, Pipeline, pipeline_id))


def list_stage_totals(
    session: Session, actor: Actor, pipeline_id: UUID, owner_id: UUID | None = None
) -> list[StageTotal]:
    totals = (
        select(
            func.count().label("card_count"),
            func.coalesce(func.sum(Card.value_cents), 0).label("value_cents"),
        )
        .where(Card.stage_id == Stage.id, Card.owner_id == owner_id if owner_id else true())
        .lateral()
    )
    rows = session.execute(
        select(Stage.id.label("stage_id"), totals)
        .join_from(Stage, totals, true())
        .where(Stage.org_id == actor.org_id, Stage.pipeline_id == pipeline_id)
        .order_by(Stage.position)
    ).all()
    if not rows:
        raise NotFoundError("Pipeline", pipeline_id)
    return [StageTotal.model_validate(row) for row in rows]


def create_default_pipeline(
    session: Session, org_id: UUID, name: str = DEFAULT_PIPELINE_NAME
) -> PipelineOut:
    """Create a pipeline with the default stages. A new organization needs one."""
    pipeline = Pipeline(org_id=org_id, name=name)
    for stage_name, kind in DEFAULT_STAGE_KINDS.items():
        pipeline.stages.append(Stage(name=stage_name, kind=kind))
    session.add(pipeline)
    publish_pipeline(session, pipeline)
    return PipelineOut.model_validate(pipeline)


def create_pipeline(session: Session, actor: Actor, draft: NameInput) -> PipelineOut:
    actor.require_manager()
    return create_default_pipeline(session, actor.org_id, draft.name)


def lock_pipeline_as_manager(session: Session, actor: Actor, pipeline_id: UUID) -> Pipeline:
    """Take the lock that excludes other edits, and the adding and moving of cards."""
    actor.require_manager()
    return load_record(session, actor.org_id, Pipeline, pipeline_id, lock=True)


def rename_pipeline(session: Session, actor: Actor, pipeline_id: UUID, update: NameInput) -> None:
    pipeline = lock_pipeline_as_manager(session, actor, pipeline_id)
    pipeline.name = update.name
    publish_pipeline(session, pipeline)


def delete_pipeline(session: Session, actor: Actor, pipeline_id: UUID) -> None:
    pipeline = lock_pipeline_as_manager(session, actor, pipeline_id)
    if session.scalar(select(Card.id).filter_by(pipeline_id=pipeline_id).limit(1)):
        raise ConflictError("pipeline_not_empty", f"pipeline {pipeline_id} has cards")
    session.delete(pipeline)
    publish_removal(session, actor.org_id, "pipeline", pipeline_id)
