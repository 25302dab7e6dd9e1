from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import PlainTextResponse

from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.routing import TransactionRoute
from trato.webhooks import service

router = APIRouter(prefix="/webhooks/meta", tags=["webhooks"], route_class=TransactionRoute)


async def _read_raw_body(request: Request) -> bytes:
    return await request.body()


@router.get("", response_class=PlainTextResponse)
def verify_webhook_subscription(
    runtime: CurrentRuntime,
    mode: Annotated[Literal["subscribe"], Query(alias="hub.mode")],
    verify_token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
) -> str:
    service.check_verify_token(runtime.settings, verify_token)
    return challenge


@router.post("")
def receive_webhook(
    # The body is read first, so that a slow upload holds no database connection.
    body: Annotated[bytes, Depends(_read_raw_body)],
    session: DatabaseSession,
    runtime: CurrentRuntime,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    service.store_webhook(session, runtime.settings, body, signature)
