"""The widget's page and the endpoints that it calls from its iframe, on this server's origin."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

from fastapi import APIRouter, FastAPI, Header, Path, Request, Response, WebSocket
from sqlalchemy.orm import Session

from trato.core.dependencies import DatabaseSession
from trato.core.transactions import run_transaction
from trato.messages.schemas import MAX_BODY_LENGTH
from trato.organizations.models import Organization
from trato.web.pages import get_client_address, render_page
from trato.webchat import visitors
from trato.webchat.notifications import ChangeNotifier
from trato.webchat.origins import build_frame_ancestors
from trato.webchat.schemas import MAX_NAME_LENGTH, VisitorMessageCreate, VisitorReceipt
from trato.webchat.service import load_web_chat
from trato.webchat.socket import serve_visitor_socket

WidgetKey = Annotated[str, Path(pattern=r"^[0-9a-f]{24}$")]
VisitorToken = Annotated[str, Header(alias="X-Visitor-Token")]
BodyT = TypeVar("BodyT")


@asynccontextmanager
async def _run_notifier(app: FastAPI) -> AsyncIterator[None]:
    app.state.webchat_notifier = ChangeNotifier(app.state.runtime.settings)
    listener = asyncio.create_task(app.state.webchat_notifier.listen_for_notifications())
    yield
    listener.cancel()


async def _run_as_visitor(
    request: Request,
    widget_key: str,
    token: str,
    apply_write: Callable[[Session, visitors.Visitor, BodyT], None],
    body: BodyT,
) -> None:
    def call_as_visitor(session: Session) -> None:
        address = get_client_address(request)
        apply_write(
            session, visitors.authenticate_visitor(session, widget_key, token, address), body
        )

    await run_transaction(request, call_as_visitor)


router = APIRouter(prefix="/webchat/{widget_key}", include_in_schema=False, lifespan=_run_notifier)


@router.get("")
def show_chat(request: Request, session: DatabaseSession, widget_key: WidgetKey) -> Response:
    web_chat = load_web_chat(session, widget_key)
    response = render_page(
        request,
        "webchat/chat.html",
        business_name=session.get_one(Organization, web_chat.org_id).name,
        max_body_length=MAX_BODY_LENGTH,
        max_name_length=MAX_NAME_LENGTH,
    )
    ancestors = build_frame_ancestors(web_chat.allowed_origins)
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; base-uri 'none'; frame-ancestors {ancestors}"
    )
    return response


@router.post("/messages", status_code=204)
async def send_visitor_message(
    request: Request, widget_key: WidgetKey, draft: VisitorMessageCreate, token: VisitorToken = ""
) -> None:
    await _run_as_visitor(request, widget_key, token, visitors.send_visitor_message, draft)


@router.post("/receipts", status_code=204)
async def report_receipt(
    request: Request, widget_key: WidgetKey, receipt: VisitorReceipt, token: VisitorToken = ""
) -> None:
    await _run_as_visitor(request, widget_key, token, visitors.apply_receipt, receipt)


@router.websocket("/socket")
async def stream_thread(socket: WebSocket, widget_key: WidgetKey) -> None:
    await serve_visitor_socket(socket, widget_key)
