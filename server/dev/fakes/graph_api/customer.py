"""The customer's side: write to the business, and read what it sent."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from fastapi import APIRouter
from fastapi.responses import FileResponse
from pydantic import BaseModel

from dev.accounts import WHATSAPP_PHONE_NUMBER_ID
from dev.fakes.graph_api.state import GraphApiState
from dev.webhook_payloads import build_text_webhook
from trato.core.clock import get_current_time

router = APIRouter()


class CustomerMessage(BaseModel):
    phone_number_id: str = WHATSAPP_PHONE_NUMBER_ID
    wa_id: str
    name: str
    text: str
    age_hours: float = 0


@router.get("/")
def show_customer_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("customer.html"))


@router.post("/customer/messages", status_code=204)
def send_customer_message(graph_api: GraphApiState, message: CustomerMessage) -> None:
    sent_at = get_current_time() - timedelta(hours=message.age_hours)
    graph_api.last_inbound_times[message.phone_number_id, message.wa_id] = sent_at
    graph_api.post_webhook(
        build_text_webhook(
            message.phone_number_id,
            message.text,
            wa_id=message.wa_id,
            name=message.name,
            sent_at=sent_at,
        )
    )


@router.get("/customer/received")
def list_received_messages(
    graph_api: GraphApiState, phone_number_id: str = WHATSAPP_PHONE_NUMBER_ID
) -> list[dict[str, Any]]:
    return [item for item in graph_api.sent_messages if item["phone_number_id"] == phone_number_id]
