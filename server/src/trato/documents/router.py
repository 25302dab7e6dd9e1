from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page, PageQuery
from trato.documents import service
from trato.documents.schemas import DocumentOut

router = APIRouter(prefix="/documents", tags=["documents"])


@router.get("")
@run_as_member
def list_documents(
    session: Session, actor: Actor, query: Annotated[PageQuery, Query()]
) -> Page[DocumentOut]:
    """Ordered by folder, then by name."""
    return service.list_documents(session, actor, query)
