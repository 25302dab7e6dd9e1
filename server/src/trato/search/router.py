from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.search import service
from trato.search.schemas import SearchQuery, SearchResults

router = APIRouter(prefix="/search", tags=["search"])


@router.get("")
@run_as_member
def search_organization(
    session: Session, actor: Actor, query: Annotated[SearchQuery, Query()]
) -> SearchResults:
    """Ignores accents, letter case, word order and the punctuation of numbers."""
    return service.search_organization(session, actor, query)
