from typing import Literal

from sqlalchemy.orm import Session

from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.follow_ups.models import FollowUp
from trato.follow_ups.schemas import FollowUpOut


class FollowUpUpdated(BaseEvent):
    type: Literal["followup.updated"] = "followup.updated"
    record_type: Literal["follow_up"] = "follow_up"
    data: FollowUpOut


EVENT_TYPES = [FollowUpUpdated]


def publish_follow_up(session: Session, follow_up: FollowUp) -> None:
    session.flush()
    payload = FollowUpUpdated(data=FollowUpOut.model_validate(follow_up))
    publish_event(session, follow_up.org_id, payload)
