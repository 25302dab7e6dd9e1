from typing import Annotated

from fastapi import APIRouter, Query, WebSocket
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.dependencies import CurrentRuntime
from trato.events.catalog import EventPage
from trato.events.service import read_event_pages
from trato.events.socket import serve_socket

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
@run_as_member
def list_events(
    session: Session, actor: Actor, after_sequence: Annotated[int, Query(ge=0)]
) -> EventPage:
    """Catch up on events. A cursor outside the retained events gets 410 `cursor_expired`."""
    return read_event_pages(session, actor.org_id, [actor.id], after_sequence)[actor.id]


@router.websocket("/socket")
async def stream_events(socket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_socket(socket, runtime, socket.app.state.event_hub)
