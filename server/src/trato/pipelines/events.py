from typing import Literal

from sqlalchemy.orm import Session

from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.pipelines.models import Pipeline
from trato.pipelines.schemas import PipelineOut


class PipelineUpdated(BaseEvent):
    type: Literal["pipeline.updated"] = "pipeline.updated"
    record_type: Literal["pipeline"] = "pipeline"
    data: PipelineOut


EVENT_TYPES = [PipelineUpdated]


def publish_pipeline(session: Session, pipeline: Pipeline) -> None:
    session.flush()
    payload = PipelineUpdated(data=PipelineOut.model_validate(pipeline))
    publish_event(session, pipeline.org_id, payload)
