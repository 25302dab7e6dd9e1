from typing import Annotated

from fastapi import APIRouter, Query

from trato.activities import service
from trato.activities.schemas import ActivityOut, ActivityQuery
from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute

router = APIRouter(prefix="/activities", tags=["activities"], route_class=TransactionRoute)


@router.get("")
def list_activities(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[ActivityQuery, Query()]
) -> Page[ActivityOut]:
    """The History of a lead or company, newest first."""
    return service.list_activities(session, actor, query)
