"""The rules of the Messenger Platform. They are independent of the server's table of limits."""

import time
from datetime import timedelta
from uuid import uuid4

from fastapi import UploadFile

from dev.accounts import INSTAGRAM_ACCOUNT_ID
from dev.fakes.graph_api.errors import GraphApiError, check_parameter
from dev.fakes.graph_api.state import FakeGraphApi
from dev.messenger_payloads import (
    build_echo,
    build_event,
    build_messenger_envelope,
    build_timestamp,
)
from dev.webhook_payloads import Payload

STATUS_DELAY_SECONDS = 1


def is_read_receipt(body: Payload) -> bool:
    return body.get("sender_action") == "mark_seen" and "recipient" in body


def validate_upload(platform: str, attachment_type: str, file: UploadFile) -> None:
    max_megabytes = 8 if (platform, attachment_type) == ("instagram", "image") else 25
    if (file.size or 0) > max_megabytes * 2**20:
        raise GraphApiError(100, "Attachment size exceeds allowable limit", 2018109)
    if (platform, attachment_type) == (
        "instagram",
        "file",
    ) and file.content_type != "application/pdf":
        raise GraphApiError(100, "Upload attachment failure", 2018047)


def validate_message(graph_api: FakeGraphApi, node_id: str, body: Payload) -> Payload:
    """Return the entry for `FakeGraphApi.sent_messages`."""
    customer_id = body.get("recipient", {}).get("id")
    check_parameter(customer_id, "recipient.id")
    channel, account_id = "messenger", node_id
    if node_id == "me":
        # Every development channel has the same token, so the customer identifies the account.
        channel = "instagram"
        account_id = graph_api.instagram_account_ids.get(customer_id, INSTAGRAM_ACCOUNT_ID)
    _validate_content(graph_api, channel, body.get("message", {}))
    purpose = (body.get("messaging_type"), body.get("tag"))
    check_parameter(purpose in {("RESPONSE", None), ("MESSAGE_TAG", "HUMAN_AGENT")}, "tag")
    window = timedelta(days=7 if "tag" in body else 1)
    if graph_api.has_window_elapsed(account_id, customer_id, window):
        raise GraphApiError(10, "This message is sent outside of allowed window", 2018278)
    ids = {"id": f"m_{uuid4().hex}", "account_id": account_id, "customer_id": customer_id}
    return {**body, **ids, "channel": channel}


def _validate_content(graph_api: FakeGraphApi, channel: str, content: Payload) -> None:
    if attachment := content.get("attachment"):
        check_parameter("text" not in content, "message.text")
        upload_id = attachment["payload"].get("attachment_id")
        check_parameter(graph_api.has_upload(upload_id, attachment["type"]), "attachment_id")
        return
    text = content.get("text") or ""
    is_short_enough = len(text.encode()) <= 1000 if channel == "instagram" else len(text) < 2000
    check_parameter(text and is_short_enough, "message.text")


def build_send_response(message: Payload) -> Payload:
    return {"recipient_id": message["customer_id"], "message_id": message["id"]}


def post_statuses(graph_api: FakeGraphApi, message: Payload) -> None:
    channel, account_id = message["channel"], message["account_id"]
    watermark = {"watermark": build_timestamp()}
    statuses: list[Payload] = [{"delivery": watermark}, {"read": watermark}]
    if channel == "instagram":
        statuses = [{"read": {"mid": message["id"]}}]
    events = [build_event(message["customer_id"], account_id, status) for status in statuses]
    for event in [build_echo(message), *events]:
        graph_api.post_webhook(build_messenger_envelope(channel, account_id, event))
        time.sleep(STATUS_DELAY_SECONDS * graph_api.status_delay_scale)
