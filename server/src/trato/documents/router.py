from typing import Annotated

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page, PageQuery
from trato.core.routing import TransactionRoute
from trato.documents import service
from trato.documents.schemas import DocumentOut

router = APIRouter(prefix="/documents", tags=["documents"], route_class=TransactionRoute)


@router.get("")
def list_documents(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[DocumentOut]:
    """Ordered by folder, then by name."""
    return service.list_documents(session, actor, query)
