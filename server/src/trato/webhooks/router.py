from typing import Annotated, Literal

from fastapi import APIRouter, Header, Query, Request
from fastapi.responses import PlainTextResponse

from trato.core.dependencies import CurrentRuntime
from trato.core.transactions import run_transaction
from trato.webhooks import service

router = APIRouter(prefix="/webhooks/meta", tags=["webhooks"])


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
async def receive_webhook(
    request: Request,
    runtime: CurrentRuntime,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    body = await request.body()
    await run_transaction(request, service.store_webhook, runtime.settings, body, signature)
