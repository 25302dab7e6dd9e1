"""Builds and signs webhooks as Meta sends them."""

import json
from datetime import datetime
from typing import Any
from uuid import uuid4

import httpx

from dev.settings import DEV_CREDENTIALS
from trato.core.clock import get_current_time
from trato.webhooks.service import compute_signature

Payload = dict[str, Any]

DEFAULT_WA_ID = "5511987654321"


def build_whatsapp_envelope(phone_number_id: str, **value: object) -> Payload:
    metadata = {"phone_number_id": phone_number_id, "display_phone_number": "551130000000"}
    change = {
        "field": "messages",
        "value": {"messaging_product": "whatsapp", "metadata": metadata, **value},
    }
    return {"object": "whatsapp_business_account", "entry": [{"id": "0", "changes": [change]}]}


def build_message(
    message_type: str,
    content: object,
    *,
    wa_id: str = DEFAULT_WA_ID,
    sent_at: datetime | None = None,
) -> Payload:
    return {
        "id": f"wamid.{uuid4().hex}",
        "from": wa_id,
        "timestamp": str(int((sent_at or get_current_time()).timestamp())),
        "type": message_type,
        message_type: content,
    }


def build_text_webhook(
    phone_number_id: str,
    text: str = "Olá",
    *,
    wa_id: str = DEFAULT_WA_ID,
    name: str = "Ana Souza",
    sent_at: datetime | None = None,
) -> Payload:
    return build_whatsapp_envelope(
        phone_number_id,
        contacts=[{"wa_id": wa_id, "profile": {"name": name}}],
        messages=[build_message("text", {"body": text}, wa_id=wa_id, sent_at=sent_at)],
    )


def build_status(sent_message: Payload, status: str, error_code: int | None = None) -> Payload:
    """Build a status for an entry of `FakeGraphApi.sent_messages`."""
    return {
        "id": sent_message["id"],
        "status": status,
        "timestamp": str(int(get_current_time().timestamp())),
        "biz_opaque_callback_data": sent_message.get("biz_opaque_callback_data"),
        **({"errors": [{"code": error_code}]} if error_code else {}),
    }


def sign_webhook(
    envelope: object, app_secret: str = DEV_CREDENTIALS.app_secret
) -> tuple[bytes, dict[str, str]]:
    """Return the request body and headers for `envelope`."""
    body = json.dumps(envelope).encode()
    signature = compute_signature(app_secret, body)
    return body, {"Content-Type": "application/json", "X-Hub-Signature-256": signature}


def post_signed_webhook(client: httpx.Client, url: str, envelope: Payload) -> None:
    body, headers = sign_webhook(envelope)
    client.post(url, content=body, headers=headers).raise_for_status()
