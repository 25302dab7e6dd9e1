from typing import Annotated

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.message_templates import service
from trato.message_templates.schemas import TemplateOut, TemplateQuery

router = APIRouter(prefix="/templates", tags=["templates"], route_class=TransactionRoute)


@router.get("")
def list_templates(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[TemplateQuery, Query()]
) -> Page[TemplateOut]:
    """Approved WhatsApp templates, by name."""
    return service.list_templates(session, actor, query)
