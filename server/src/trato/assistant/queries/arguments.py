"""The arguments of each query. A language model reads the descriptions."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from trato.assistant.queries.periods import PERIOD_PATTERN
from trato.channels.limits import SERVICE_WINDOW_HOURS
from trato.channels.models import ChannelType
from trato.core.schemas import InputSchema, Name

OWNER_ME = "me"
OWNER_TEAM = "team"
OWNER_UNASSIGNED = "unassigned"


def _validate_period(period: str) -> str:
    if not PERIOD_PATTERN.fullmatch(period):
        raise ValueError(f"must match {PERIOD_PATTERN.pattern}")
    return period


def _reject_unassigned(owner: str) -> str:
    if owner == OWNER_UNASSIGNED:
        raise ValueError("only a conversation can be unassigned")
    return owner


Period = Annotated[
    str,
    AfterValidator(_validate_period),
    Field(description="Such as today, this_week, last_month, last_30_days, next_7_days, 2026-03."),
]
Owner = Annotated[
    Name, AfterValidator(_reject_unassigned), Field(description="me, team or a user's name.")
]
Assignee = Annotated[Name, Field(description="me, team, unassigned or a user's name.")]


class CardArguments(InputSchema):
    owner: Owner = OWNER_TEAM
    pipeline: Name | None = None
    tag: Name | None = None
    companies_only: bool = False


class OpenCardArguments(CardArguments):
    stage: Name | None = None


class StalledCardArguments(OpenCardArguments):
    days: int = Field(default=14, ge=1, le=3650)


class HighestValueArguments(OpenCardArguments):
    limit: int = Field(default=5, ge=1, le=20)


class ClosedCardArguments(CardArguments):
    period: Period = "this_month"


class RankingArguments(InputSchema):
    period: Period = "this_month"
    pipeline: Name | None = None


class NewLeadArguments(InputSchema):
    period: Period = "last_7_days"
    owner: Owner = OWNER_TEAM
    pipeline: Name | None = None
    tag: Name | None = None


class FollowUpArguments(InputSchema):
    status: Literal["open", "overdue", "done"] = "open"
    period: Period | None = None
    owner: Owner = OWNER_ME


class ConversationArguments(InputSchema):
    owner: Assignee = OWNER_TEAM
    channel: ChannelType | None = None


class UnansweredArguments(ConversationArguments):
    hours: float = Field(default=0, ge=0, le=24 * 365, description="The minimum wait.")


class WindowArguments(InputSchema):
    owner: Assignee = OWNER_TEAM
    hours: float = Field(default=2, gt=0, le=SERVICE_WINDOW_HOURS)
    period: Literal["today"] | None = Field(default=None, description="Replaces hours.")


class RecordArguments(InputSchema):
    record_name: Name | None = None
    record_id: UUID | None = None

    @model_validator(mode="after")
    def check_reference(self) -> Self:
        if not (self.record_name or self.record_id):
            raise ValueError("one of record_name and record_id is required")
        return self
