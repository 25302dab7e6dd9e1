"""Tolerant access to JSON whose shape a provider controls."""

import json
from dataclasses import dataclass

from trato.core.text import sanitize_text


@dataclass(frozen=True)
class PayloadNode:
    """A JSON value. A missing key or a value of an unexpected type reads as empty."""

    value: object

    def get_child(self, *keys: str) -> "PayloadNode":
        value = self.value
        for key in keys:
            value = value.get(key) if isinstance(value, dict) else None
        return PayloadNode(value)

    def get_items(self, *keys: str) -> list["PayloadNode"]:
        value = self.get_child(*keys).value
        return [PayloadNode(item) for item in value] if isinstance(value, list) else []

    def get_text(self, *keys: str) -> str | None:
        """Return a non-empty string or number as text that PostgreSQL can store."""
        value = self.get_child(*keys).value
        if isinstance(value, bool) or not isinstance(value, str | int | float):
            return None
        return sanitize_text(str(value)) or None

    def get_integer(self, *keys: str) -> int | None:
        try:
            return int(self.get_text(*keys) or "")
        except ValueError:
            return None


def parse_payload(body: bytes) -> PayloadNode:
    """Parse `body`; one that is not JSON reads as empty."""
    try:
        return PayloadNode(json.loads(body))
    except (ValueError, RecursionError):
        return PayloadNode(None)
