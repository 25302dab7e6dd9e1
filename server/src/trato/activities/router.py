from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.activities import service
from trato.activities.schemas import ActivityOut, ActivityQuery
from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page

router = APIRouter(prefix="/activities", tags=["activities"])


@router.get("")
@run_as_member
def list_activities(
    session: Session, actor: Actor, query: Annotated[ActivityQuery, Query()]
) -> Page[ActivityOut]:
    """The History of a lead or company, newest first."""
    return service.list_activities(session, actor, query)
