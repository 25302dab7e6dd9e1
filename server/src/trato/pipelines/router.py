from uuid import UUID

from fastapi import APIRouter

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.pipelines import service
from trato.pipelines.schemas import PipelineOut, StageTotal

router = APIRouter(prefix="/pipelines", tags=["pipelines"], route_class=TransactionRoute)


@router.get("")
def list_pipelines(session: DatabaseSession, actor: CurrentActor) -> Page[PipelineOut]:
    """Oldest first, in one page."""
    return Page(items=service.list_pipelines(session, actor))


@router.get("/{pipeline_id}")
def get_pipeline(session: DatabaseSession, actor: CurrentActor, pipeline_id: UUID) -> PipelineOut:
    return service.get_pipeline(session, actor, pipeline_id)


@router.get("/{pipeline_id}/totals")
def list_stage_totals(
    session: DatabaseSession, actor: CurrentActor, pipeline_id: UUID, owner_id: UUID | None = None
) -> Page[StageTotal]:
    """The count and value of the cards in each stage, in one page."""
    return Page(items=service.list_stage_totals(session, actor, pipeline_id, owner_id))
