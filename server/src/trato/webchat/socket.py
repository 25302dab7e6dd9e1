"""A visitor's WebSocket. It sends the whole thread after each change, so no frame can be missed."""

import asyncio
from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from redis import RedisError
from sqlalchemy.exc import OperationalError

from trato.core.errors import ApiError
from trato.core.transactions import run_transaction
from trato.events.feed import CLOSE_TRY_AGAIN, POLL_INTERVAL_SECONDS
from trato.media.urls import SIGNED_URL_LIFETIME
from trato.webchat import visitors
from trato.webchat.notifications import ChangeNotifier
from trato.webchat.schemas import ThreadFrame

# A browser cannot set headers on a WebSocket, so the widget offers [SUBPROTOCOL, its token].
SUBPROTOCOL = "trato-visitor"
# A refusal closes the socket with this number plus the HTTP status.
CLOSE_CODE_OFFSET = 4000
MIN_READ_INTERVAL_SECONDS = 0.25


async def serve_visitor_socket(socket: WebSocket, widget_key: str) -> None:
    token = "".join(socket.scope["subprotocols"][1:])
    address = socket.client.host if socket.client else "unknown"
    await socket.accept(SUBPROTOCOL)
    with suppress(WebSocketDisconnect):
        try:
            visitor = await run_transaction(
                socket, visitors.authenticate_visitor, widget_key, token, address
            )
            conversation_id = await run_transaction(socket, visitors.find_conversation_id, visitor)
            if conversation_id is None:
                await socket.close(CLOSE_CODE_OFFSET + HTTPStatus.NOT_FOUND)
                return
            # Reconnecting gives the widget new attachment URLs before the old ones expire.
            async with asyncio.timeout(SIGNED_URL_LIFETIME.total_seconds() / 2):
                await _stream_until_disconnect(socket, visitor.channel.org_id, conversation_id)
        except TimeoutError:
            await socket.close(status.WS_1000_NORMAL_CLOSURE)
        except ApiError as error:
            await socket.close(CLOSE_CODE_OFFSET + error.status_code)
        except (OperationalError, RedisError):
            await socket.close(CLOSE_TRY_AGAIN)


async def _stream_until_disconnect(socket: WebSocket, org_id: UUID, conversation_id: UUID) -> None:
    sender = asyncio.create_task(_send_frames(socket, org_id, conversation_id))
    # The widget sends no frames, so the first ASGI message is its disconnection.
    receiver = asyncio.create_task(socket.receive())
    try:
        await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
        if sender.done():
            sender.result()
    finally:
        sender.cancel()
        receiver.cancel()


async def _send_frames(socket: WebSocket, org_id: UUID, conversation_id: UUID) -> None:
    notifier: ChangeNotifier = socket.app.state.webchat_notifier
    loop = asyncio.get_running_loop()
    sent_version = None
    heartbeat_deadline = loop.time()
    with notifier.watch_organization(org_id) as changed:
        while True:
            changed.clear()
            messages = None
            version = await run_transaction(socket, visitors.get_thread_version, conversation_id)
            if version != sent_version:
                messages = await run_transaction(socket, visitors.list_thread, conversation_id)
                sent_version = version
            if messages is not None or loop.time() >= heartbeat_deadline:
                await socket.send_text(ThreadFrame(messages=messages).model_dump_json())
                heartbeat_deadline = loop.time() + POLL_INTERVAL_SECONDS
            await asyncio.sleep(MIN_READ_INTERVAL_SECONDS)
            # The read before each heartbeat also covers lost Redis notifications.
            with suppress(TimeoutError):
                async with asyncio.timeout_at(heartbeat_deadline):
                    await changed.wait()
