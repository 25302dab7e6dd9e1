from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page
from trato.message_templates import service
from trato.message_templates.schemas import TemplateOut, TemplateQuery

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
@run_as_member
def list_templates(
    session: Session, actor: Actor, query: Annotated[TemplateQuery, Query()]
) -> Page[TemplateOut]:
    """Approved WhatsApp templates, by name."""
    return service.list_templates(session, actor, query)
