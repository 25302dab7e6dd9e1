"""The definition of an overdue follow-up."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, and_

from trato.follow_ups.models import FollowUp


def build_overdue_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Return the condition on `follow_ups` that are open and were due before `now`."""
    return and_(FollowUp.done_at.is_(None), FollowUp.due_at < now)
