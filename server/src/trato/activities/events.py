from typing import Literal

from sqlalchemy.orm import Session

from trato.activities.schemas import ActivityOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent


class ActivityUpdated(BaseEvent):
    """Sent for every kind but `message`, which has the events of its conversation."""

    type: Literal["activity.updated"] = "activity.updated"
    record_type: Literal["activity"] = "activity"
    data: ActivityOut


EVENT_TYPES = [ActivityUpdated]


def publish_activity(session: Session, activity: ActivityOut) -> None:
    publish_event(session, activity.org_id, ActivityUpdated(data=activity))
