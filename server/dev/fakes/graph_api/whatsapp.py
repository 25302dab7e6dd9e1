"""The rules of the WhatsApp Cloud API. They are independent of the server's table of limits."""

import re
import time
from datetime import timedelta
from uuid import uuid4

from fastapi import UploadFile

from dev.fakes.graph_api.errors import GraphApiError, check_parameter
from dev.fakes.graph_api.state import FakeGraphApi
from dev.fakes.graph_api.templates import validate_template
from dev.webhook_payloads import Payload, build_status, build_whatsapp_envelope

STATUS_DELAYS_SECONDS = {"sent": 0.2, "delivered": 1, "read": 2}

_PHONE_PATTERN = re.compile(r"\+?\d{8,15}")
_USER_ID_PATTERN = re.compile(r"[A-Z]{2}\.(ENT\.)?[A-Za-z0-9]{1,128}")
# The MIME pattern and the size in megabytes of each media type.
_MEDIA_RULES = {
    "image": (r"image/(jpeg|png)", 5),
    "audio": (r"audio/(aac|amr|mpeg|mp4|ogg)", 16),
    "video": (r"video/(mp4|3gpp)", 16),
    "document": (r"text/plain|application/(pdf|msword|vnd\.(ms-|openxmlformats).+)", 100),
}


def is_read_receipt(body: Payload) -> bool:
    return body.get("status") == "read" and "message_id" in body


def validate_upload(file: UploadFile) -> str:
    """Return the message type that can carry `file`."""
    for media_type, (pattern, max_megabytes) in _MEDIA_RULES.items():
        is_small_enough = (file.size or 0) <= max_megabytes * 2**20
        if re.fullmatch(pattern, file.content_type or "") and is_small_enough:
            return media_type
    raise GraphApiError(131053, "Media upload error")


def validate_message(graph_api: FakeGraphApi, phone_number_id: str, body: Payload) -> Payload:
    """Return the entry for `FakeGraphApi.sent_messages`."""
    check_parameter(body["messaging_product"] == "whatsapp", "messaging_product")
    recipient = body.get("to") or body.get("recipient", "")
    pattern = _PHONE_PATTERN if "to" in body else _USER_ID_PATTERN
    check_parameter(pattern.fullmatch(recipient), "to")
    customer_id = recipient.lstrip("+")
    if body.get("type") == "template":
        validate_template(graph_api, body["template"])
    else:
        _validate_free_form_content(graph_api, body)
        if graph_api.has_window_elapsed(phone_number_id, customer_id, timedelta(hours=24)):
            raise GraphApiError(131047, "Re-engagement message")
    message_id = f"wamid.{uuid4().hex}"
    return {**body, "id": message_id, "account_id": phone_number_id, "customer_id": customer_id}


def _validate_free_form_content(graph_api: FakeGraphApi, body: Payload) -> None:
    message_type = body.get("type", "text")
    content = body.get(message_type, {})
    if message_type == "text":
        check_parameter(0 < len(content.get("body") or "") <= 4096, "text.body")
        return
    check_parameter(graph_api.has_upload(content.get("id"), message_type), f"{message_type}.id")
    max_caption_length = 0 if message_type == "audio" else 1024
    check_parameter(len(content.get("caption", "")) <= max_caption_length, "caption")
    check_parameter(message_type == "document" or "filename" not in content, "filename")


def build_send_response(message: Payload) -> Payload:
    return {"messaging_product": "whatsapp", "messages": [{"id": message["id"]}]}


def post_statuses(graph_api: FakeGraphApi, message: Payload) -> None:
    for status_name, delay_seconds in STATUS_DELAYS_SECONDS.items():
        time.sleep(delay_seconds * graph_api.status_delay_scale)
        status = build_status(message, status_name)
        graph_api.post_webhook(build_whatsapp_envelope(message["account_id"], statuses=[status]))
