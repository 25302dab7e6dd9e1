"""The WhatsApp Cloud API's send endpoint."""

import re
import time
from typing import Annotated, Any
from uuid import uuid4

from fastapi import APIRouter, BackgroundTasks, Header
from fastapi.responses import JSONResponse

from dev.fakes.graph_api.state import FakeGraphApi, GraphApiState, SendFault
from dev.settings import DEV_CREDENTIALS
from dev.webhook_payloads import build_status, build_whatsapp_envelope
from trato.conversations.window import SERVICE_WINDOW
from trato.core.clock import get_current_time

STATUS_DELAYS_SECONDS = {"sent": 0.2, "delivered": 1, "read": 2}
MAX_TEXT_LENGTH = 4096

_PHONE_PATTERN = re.compile(r"\+?\d{8,15}")
_USER_ID_PATTERN = re.compile(r"[A-Z]{2}\.(ENT\.)?[A-Za-z0-9]{1,128}")

router = APIRouter()


@router.post("/{phone_number_id}/messages")
def send_message(
    graph_api: GraphApiState,
    background_tasks: BackgroundTasks,
    phone_number_id: str,
    body: dict[str, Any],
    authorization: Annotated[str, Header()] = "",
) -> JSONResponse:
    if authorization != f"Bearer {DEV_CREDENTIALS.access_token}":
        return _build_error(190, "Invalid OAuth access token", status_code=401)
    if not _is_valid_request(body):
        return _build_error(100, "Invalid parameter")
    if _is_window_closed(graph_api, phone_number_id, body.get("to", "")):
        return _build_error(131047, "Re-engagement message")
    fault = graph_api.send_faults.popleft() if graph_api.send_faults else SendFault()
    if fault.error_code is not None:
        return _build_error(fault.error_code, "Injected error")
    message = {**body, "id": f"wamid.{uuid4().hex}", "phone_number_id": phone_number_id}
    graph_api.sent_messages.append(message)
    if graph_api.webhook_url:
        background_tasks.add_task(_post_statuses, graph_api, message)
    time.sleep(fault.response_delay_seconds)
    return JSONResponse({"messaging_product": "whatsapp", "messages": [{"id": message["id"]}]})


def _is_valid_request(body: dict[str, Any]) -> bool:
    if "to" in body:
        recipient_match = _PHONE_PATTERN.fullmatch(body["to"])
    else:
        recipient_match = _USER_ID_PATTERN.fullmatch(body.get("recipient", ""))
    return (
        body.get("messaging_product") == "whatsapp"
        and recipient_match is not None
        and body.get("type") == "text"
        and 0 < len(body.get("text", {}).get("body") or "") <= MAX_TEXT_LENGTH
    )


def _is_window_closed(graph_api: FakeGraphApi, phone_number_id: str, phone: str) -> bool:
    last_inbound_at = graph_api.last_inbound_times.get((phone_number_id, phone.lstrip("+")))
    return last_inbound_at is not None and get_current_time() - last_inbound_at >= SERVICE_WINDOW


def _build_error(code: int, message: str, status_code: int = 400) -> JSONResponse:
    return JSONResponse({"error": {"code": code, "message": message}}, status_code)


def _post_statuses(graph_api: FakeGraphApi, message: dict[str, Any]) -> None:
    for status_name, delay_seconds in STATUS_DELAYS_SECONDS.items():
        time.sleep(delay_seconds)
        status = build_status(message, status_name)
        graph_api.post_webhook(
            build_whatsapp_envelope(message["phone_number_id"], statuses=[status])
        )
