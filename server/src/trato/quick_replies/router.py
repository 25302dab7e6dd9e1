from typing import Annotated

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page, PageQuery
from trato.core.routing import TransactionRoute
from trato.quick_replies import service
from trato.quick_replies.schemas import QuickReplyOut

router = APIRouter(prefix="/quick-replies", tags=["quick replies"], route_class=TransactionRoute)


@router.get("")
def list_quick_replies(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[QuickReplyOut]:
    """Ordered by shortcut."""
    return service.list_quick_replies(session, actor, query)
