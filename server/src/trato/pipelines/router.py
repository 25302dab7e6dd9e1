from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page
from trato.pipelines import service
from trato.pipelines.schemas import PipelineOut, StageTotal

router = APIRouter(prefix="/pipelines", tags=["pipelines"])


@router.get("")
@run_as_member
def list_pipelines(session: Session, actor: Actor) -> Page[PipelineOut]:
    """Oldest first, in one page."""
    return Page(items=service.list_pipelines(session, actor))


@router.get("/{pipeline_id}")
@run_as_member
def get_pipeline(session: Session, actor: Actor, pipeline_id: UUID) -> PipelineOut:
    return service.get_pipeline(session, actor, pipeline_id)


@router.get("/{pipeline_id}/totals")
@run_as_member
def list_stage_totals(
    session: Session, actor: Actor, pipeline_id: UUID, owner_id: UUID | None = None
) -> Page[StageTotal]:
    """The count and value of the cards in each stage, in one page."""
    return Page(items=service.list_stage_totals(session, actor, pipeline_id, owner_id))
