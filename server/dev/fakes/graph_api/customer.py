"""The customer's side: write to the business, and read what it sent."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter
from fastapi.responses import FileResponse
from pydantic import AliasChoices, BaseModel, Field

from dev.accounts import SEEDED_ACCOUNT_IDS
from dev.fakes.graph_api.state import GraphApiState
from dev.messenger_payloads import build_event, build_messenger_envelope
from dev.sample_media import SAMPLE_FILES
from dev.webhook_payloads import Payload, build_message, build_whatsapp_envelope
from trato.core.clock import get_current_time
from trato.core.dependencies import CurrentRuntime

router = APIRouter()


class CustomerMessage(BaseModel):
    channel: Literal["whatsapp", "instagram", "messenger"] = "whatsapp"
    # The channel's external id. The default is the seeded channel.
    account_id: str | None = Field(
        default=None, validation_alias=AliasChoices("account_id", "phone_number_id")
    )
    customer_id: str = Field(validation_alias=AliasChoices("customer_id", "wa_id"))
    name: str
    text: str = ""
    attachment: Literal["image", "audio", "video", "document", "sticker"] | None = None
    age_hours: float = 0


@router.get("/")
def show_customer_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("customer.html"))


@router.post("/customer/messages", status_code=204)
def send_customer_message(
    graph_api: GraphApiState, runtime: CurrentRuntime, message: CustomerMessage
) -> None:
    account_id = message.account_id or SEEDED_ACCOUNT_IDS[message.channel]
    sent_at = get_current_time() - timedelta(hours=message.age_hours)
    graph_api.record_customer(account_id, message.customer_id, message.name, sent_at)
    if message.channel == "instagram":
        graph_api.instagram_account_ids[message.customer_id] = account_id
    if message.channel == "whatsapp":
        envelope = build_whatsapp_envelope(
            account_id,
            contacts=[{"wa_id": message.customer_id, "profile": {"name": message.name}}],
            messages=[_build_whatsapp_message(message, sent_at)],
        )
    else:
        content = _build_messenger_message(message, runtime.settings.graph_api_url)
        event = build_event(message.customer_id, account_id, {"message": content}, sent_at)
        envelope = build_messenger_envelope(message.channel, account_id, event)
    graph_api.post_webhook(envelope)


def _build_whatsapp_message(message: CustomerMessage, sent_at: datetime) -> Payload:
    content: Payload = {"body": message.text}
    if message.attachment:
        sample = SAMPLE_FILES[message.attachment]
        content = {"id": f"{message.attachment}-{uuid4().hex}", "mime_type": sample.mime}
        if message.attachment == "audio":
            content["voice"] = True
        elif message.attachment != "sticker":
            content["caption"] = message.text
        if message.attachment == "document":
            content["filename"] = sample.file_name
    message_type = message.attachment or "text"
    return build_message(message_type, content, wa_id=message.customer_id, sent_at=sent_at)


def _build_messenger_message(message: CustomerMessage, graph_api_url: str) -> Payload:
    content: Payload = {"mid": f"m_{uuid4().hex}", "text": message.text}
    if message.attachment:
        file_name = SAMPLE_FILES[message.attachment].file_name
        url = f"{graph_api_url}/files/{message.attachment}-{uuid4().hex}/{file_name}"
        attachment_type = "file" if message.attachment == "document" else message.attachment
        content["attachments"] = [{"type": attachment_type, "payload": {"url": url}}]
    return content


@router.get("/customer/received")
def list_received_messages(
    graph_api: GraphApiState, account_id: str | None = None, phone_number_id: str | None = None
) -> list[Payload]:
    """Either parameter selects a channel by its external id. The default is the seeded channels."""
    external_id = account_id or phone_number_id
    account_ids = [external_id] if external_id else SEEDED_ACCOUNT_IDS.values()
    return [item for item in graph_api.sent_messages if item["account_id"] in account_ids]
