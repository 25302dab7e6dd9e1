from typing import Annotated

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.conversations.schemas import ConversationOut
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.indicators import service
from trato.indicators.schemas import IndicatorConversationQuery, IndicatorScope, IndicatorsOut

router = APIRouter(prefix="/indicators", tags=["indicators"], route_class=TransactionRoute)


@router.get("")
def get_indicators(
    session: DatabaseSession, actor: CurrentActor, scope: IndicatorScope = IndicatorScope.MINE
) -> IndicatorsOut:
    """The `team` scope is for managers."""
    return service.get_indicators(session, actor, scope)


@router.get("/conversations")
def list_indicator_conversations(
    session: DatabaseSession,
    actor: CurrentActor,
    query: Annotated[IndicatorConversationQuery, Query()],
) -> Page[ConversationOut]:
    """The conversations that an indicator counts, newest first."""
    return service.list_indicator_conversations(session, actor, query)
