from fastapi import APIRouter
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.channels import service
from trato.channels.schemas import ChannelOut
from trato.core.pagination import Page

router = APIRouter(prefix="/channels", tags=["channels"])


@router.get("")
@run_as_member
def list_channels(session: Session, actor: Actor) -> Page[ChannelOut]:
    return Page(items=service.list_channels(session, actor))
