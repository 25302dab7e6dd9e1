"""One WebSocket connection: authentication by the first frame, then a stream of EventPage."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError

from trato.auth.actor import Actor
from trato.auth.service import load_actor
from trato.auth.tokens import AccessClaims, decode_access_token
from trato.core.clock import get_current_time
from trato.core.errors import UnauthorizedError
from trato.core.runtime import Runtime
from trato.events.feed import CLOSE_TRY_AGAIN, CLOSE_UNAUTHORIZED, EventHub, Subscriber
from trato.events.publishing import SEQUENCE_INFO_KEY

AUTHENTICATION_TIMEOUT_SECONDS = 15


class _AuthenticationFrame(BaseModel):
    access_token: str


async def serve_socket(socket: WebSocket, runtime: Runtime, hub: EventHub) -> None:
    await socket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            return
        frame = _AuthenticationFrame.model_validate_json(message.get("text") or "")
        claims = decode_access_token(runtime.settings, frame.access_token)
        actor, sequence = await asyncio.to_thread(_authenticate_member, runtime, claims)
    except (TimeoutError, ValidationError, UnauthorizedError):
        await socket.close(CLOSE_UNAUTHORIZED)
        return
    except OperationalError:
        await socket.close(CLOSE_TRY_AGAIN)
        return
    with hub.subscribe_actor(actor, sequence) as subscriber:
        sender = asyncio.create_task(_send_pages(socket, subscriber, claims))
        try:
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


def _authenticate_member(runtime: Runtime, claims: AccessClaims) -> tuple[Actor, int]:
    with runtime.sessions.begin() as session:
        actor = load_actor(session, claims.sid)
        if not actor.is_active:
            raise UnauthorizedError(f"user {actor.id} has no active membership")
        return actor, session.info[SEQUENCE_INFO_KEY]


async def _send_pages(socket: WebSocket, subscriber: Subscriber, claims: AccessClaims) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout((claims.exp - get_current_time()).total_seconds()):
                while not isinstance(item := await subscriber.queue.get(), int):
                    await socket.send_text(item.model_dump_json())
            close_code = item
        except TimeoutError:
            close_code = CLOSE_UNAUTHORIZED
        await socket.close(close_code)
