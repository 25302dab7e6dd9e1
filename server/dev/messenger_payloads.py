"""Builds the webhooks of Messenger and Instagram."""

import math
from datetime import datetime

from dev.webhook_payloads import Payload
from trato.core.clock import get_current_time


def build_timestamp(time: datetime | None = None) -> int:
    return math.ceil((time or get_current_time()).timestamp() * 1000)


def build_messenger_envelope(channel_type: str, account_id: str, *events: Payload) -> Payload:
    return {
        "object": "instagram" if channel_type == "instagram" else "page",
        "entry": [{"id": account_id, "time": build_timestamp(), "messaging": list(events)}],
    }


def build_event(
    sender_id: str, recipient_id: str, content: Payload, sent_at: datetime | None = None
) -> Payload:
    return {
        "sender": {"id": sender_id},
        "recipient": {"id": recipient_id},
        "timestamp": build_timestamp(sent_at),
        **content,
    }


def build_echo(sent_message: Payload) -> Payload:
    """Build the echo event for an entry of `FakeGraphApi.sent_messages`."""
    content = sent_message["message"]
    echo = {"mid": sent_message["id"], "is_echo": True}
    if "attachment" in content:
        echo["attachments"] = [content["attachment"]]
    else:
        echo["text"] = content["text"]
    if sent_message["channel"] == "messenger":
        echo["metadata"] = content.get("metadata")
    return build_event(sent_message["account_id"], sent_message["customer_id"], {"message": echo})
