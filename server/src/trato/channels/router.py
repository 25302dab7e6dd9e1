from fastapi import APIRouter

from trato.auth.dependencies import CurrentActor
from trato.channels import service
from trato.channels.schemas import ChannelOut
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute

router = APIRouter(prefix="/channels", tags=["channels"], route_class=TransactionRoute)


@router.get("")
def list_channels(session: DatabaseSession, actor: CurrentActor) -> Page[ChannelOut]:
    return Page(items=service.list_channels(session, actor))
