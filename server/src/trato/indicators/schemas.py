from enum import StrEnum

from pydantic import Field

from trato.core.pagination import PageQuery
from trato.core.schemas import OutputSchema


class IndicatorScope(StrEnum):
    MINE = "mine"
    TEAM = "team"


class ConversationIndicator(StrEnum):
    OPEN = "open_conversations"
    UNREAD = "unread_conversations"
    UNANSWERED = "unanswered_conversations"


class IndicatorConversationQuery(PageQuery):
    indicator: ConversationIndicator
    scope: IndicatorScope = IndicatorScope.MINE


class IndicatorsOut(OutputSchema):
    open_conversations: int = Field(description="Conversations that are not closed.")
    unread_conversations: int = Field(description="Of those, unread by the signed-in user.")
    unanswered_conversations: int = Field(description="Of the open ones, unanswered over 1 h.")
    overdue_follow_ups: int
    won_this_month: int = Field(description="Cards that entered a won stage this month.")
