"""Readdresses webhook files to the seeded channels."""

import hashlib
import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import click

from dev.accounts import (
    INSTAGRAM_ACCOUNT_ID,
    MESSENGER_PAGE_ID,
    WHATSAPP_BUSINESS_ACCOUNT_ID,
    WHATSAPP_PHONE_NUMBER_ID,
)
from dev.sample_media import SAMPLE_FILES
from dev.webhook_payloads import Payload

_ACCOUNT_IDS_BY_OBJECT = {"page": MESSENGER_PAGE_ID, "instagram": INSTAGRAM_ACCOUNT_ID}
# For a fixture that names no customer.
_DEFAULT_CUSTOMER_ID = "7000000000000000"


def load_envelopes(path: Path, graph_api_url: str) -> Iterator[tuple[str, Payload]]:
    """Yield the name and readdressed content of each envelope in the file or directory `path`.

    A file holds one envelope, or an object whose values are envelopes.
    """
    for file_path in sorted(path.rglob("*.json")) if path.is_dir() else [path]:
        document = _rewrite_urls(_read_json(file_path), graph_api_url)
        for name, envelope in _find_envelopes(file_path.name, document):
            if envelope.get("object") == "whatsapp_business_account":
                _readdress_whatsapp_envelope(name, envelope)
                yield name, envelope
            elif envelope.get("object") in _ACCOUNT_IDS_BY_OBJECT:
                _readdress_messenger_envelope(name, envelope, graph_api_url)
                yield name, envelope


def _read_json(file_path: Path) -> Any:
    try:
        return json.loads(file_path.read_bytes())
    except ValueError as error:
        raise click.ClickException(f"file {file_path} is not JSON: {error}") from error


def _find_envelopes(name: str, document: object) -> Iterator[tuple[str, Payload]]:
    if isinstance(document, dict) and "entry" in document:
        yield name, document
    elif isinstance(document, dict):
        for key, value in document.items():
            yield from _find_envelopes(f"{name}: {key}", value)


def _rewrite_urls(value: Any, graph_api_url: str) -> Any:
    if isinstance(value, dict):
        return {key: _rewrite_urls(item, graph_api_url) for key, item in value.items()}
    if isinstance(value, list):
        return [_rewrite_urls(item, graph_api_url) for item in value]
    if isinstance(value, str) and value.startswith(("http://", "https://")):
        return f"{graph_api_url}/files/{_derive_id(value)}"
    return value


def _readdress_whatsapp_envelope(name: str, envelope: Payload) -> None:
    messages: list[Payload] = []
    for entry in envelope["entry"]:
        entry["id"] = WHATSAPP_BUSINESS_ACCOUNT_ID
        for change in entry["changes"]:
            value = change["value"]
            if "metadata" in value:
                value["metadata"]["phone_number_id"] = WHATSAPP_PHONE_NUMBER_ID
            messages += value.get("messages", []) + value.get("message_echoes", [])
    for index, message in enumerate(messages):
        message["id"] = "wamid." + _derive_id(f"{name}:{index}")
        message_type = message.get("type", "")
        if message_type in SAMPLE_FILES and message_type in message:
            message[message_type]["id"] = f"{message_type}-{index}"


def _readdress_messenger_envelope(name: str, envelope: Payload, graph_api_url: str) -> None:
    account_id = _ACCOUNT_IDS_BY_OBJECT[envelope["object"]]
    events: list[Payload] = []
    for entry in envelope["entry"]:
        entry["id"] = account_id
        events += entry.get("messaging", []) + entry.get("standby", [])
    for index, event in enumerate(events):
        message = event.get("message") or event.get("postback") or {}
        is_echo = message.get("is_echo")
        event["sender" if is_echo else "recipient"] = {"id": account_id}
        customer = event.setdefault("recipient" if is_echo else "sender", {})
        customer.setdefault("id", _DEFAULT_CUSTOMER_ID)
        if "mid" in message:
            message["mid"] = "m_" + _derive_id(f"{name}:{index}")
        for attachment_index, attachment in enumerate(message.get("attachments", [])):
            media_type = "document" if attachment["type"] == "file" else attachment["type"]
            if media_type in SAMPLE_FILES:
                url = f"{graph_api_url}/files/{media_type}-{attachment_index}"
                attachment["payload"]["url"] = url


def _derive_id(source: str) -> str:
    return hashlib.sha256(source.encode()).hexdigest()[:32]
