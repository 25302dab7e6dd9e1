from typing import Annotated

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.routing import TransactionRoute
from trato.search import service
from trato.search.schemas import SearchQuery, SearchResults

router = APIRouter(prefix="/search", tags=["search"], route_class=TransactionRoute)


@router.get("")
def search_organization(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[SearchQuery, Query()]
) -> SearchResults:
    """Ignores accents, letter case, word order and the punctuation of numbers."""
    return service.search_organization(session, actor, query)
