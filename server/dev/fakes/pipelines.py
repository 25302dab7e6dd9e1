"""Gives the organization of an acceptance test the default pipeline."""

from uuid import UUID

from fastapi import APIRouter

from trato.core.dependencies import CurrentRuntime
from trato.pipelines.schemas import PipelineOut
from trato.pipelines.service import DEFAULT_PIPELINE_NAME, create_default_pipeline

router = APIRouter()


@router.post("/tenants/{org_id}/pipelines")
def create_tenant_pipeline(
    runtime: CurrentRuntime, org_id: UUID, name: str = DEFAULT_PIPELINE_NAME
) -> PipelineOut:
    with runtime.sessions.begin() as session:
        return create_default_pipeline(session, org_id, name)
