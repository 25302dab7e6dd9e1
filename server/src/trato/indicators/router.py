from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.conversations.schemas import ConversationOut
from trato.core.pagination import Page, RowPageResponse
from trato.indicators import service
from trato.indicators.schemas import IndicatorConversationQuery, IndicatorScope, IndicatorsOut

router = APIRouter(prefix="/indicators", tags=["indicators"])


@router.get("")
@run_as_member
def get_indicators(
    session: Session, actor: Actor, scope: IndicatorScope = IndicatorScope.MINE
) -> IndicatorsOut:
    """The `team` scope is for managers."""
    return service.get_indicators(session, actor, scope)


@router.get("/conversations", response_model=Page[ConversationOut])
@run_as_member
def list_indicator_conversations(
    session: Session, actor: Actor, query: Annotated[IndicatorConversationQuery, Query()]
) -> RowPageResponse:
    """The conversations that an indicator counts, newest first."""
    return RowPageResponse(service.list_indicator_conversations(session, actor, query))
