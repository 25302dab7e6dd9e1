"""The definition of "won this month"."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BindParameter, ColumnElement, and_, select

from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.core.clock import get_current_time
from trato.pipelines.models import Stage, StageKind


def get_month_start(actor: Actor) -> datetime:
    """Return the start of the current month in the organization's time zone."""
    local_time = get_current_time().astimezone(ZoneInfo(actor.timezone))
    return local_time.replace(day=1, hour=0, minute=0, second=0, microsecond=0)


def build_won_filter(
    org_id: UUID | BindParameter[UUID], start_time: datetime | BindParameter[datetime]
) -> ColumnElement[bool]:
    """Return the condition on `cards` that entered a won stage since `start_time`."""
    won_stage_ids = select(Stage.id).filter_by(org_id=org_id, kind=StageKind.WON)
    return and_(Card.stage_id.in_(won_stage_ids), Card.stage_entered_at >= start_time)
