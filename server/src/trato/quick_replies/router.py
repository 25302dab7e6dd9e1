from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page, PageQuery
from trato.quick_replies import service
from trato.quick_replies.schemas import QuickReplyOut

router = APIRouter(prefix="/quick-replies", tags=["quick replies"])


@router.get("")
@run_as_member
def list_quick_replies(
    session: Session, actor: Actor, query: Annotated[PageQuery, Query()]
) -> Page[QuickReplyOut]:
    """Ordered by shortcut."""
    return service.list_quick_replies(session, actor, query)
