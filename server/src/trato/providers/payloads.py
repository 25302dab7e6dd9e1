"""Tolerant access to JSON whose shape a provider controls."""

import hashlib
import json
from dataclasses import dataclass
from datetime import UTC, datetime

from trato.core.text import sanitize_text

# PostgreSQL refuses an index entry above about 2,700 bytes.
MAX_ID_BYTES = 2000
_MAX_NUMBER = 1e13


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

    def get_first_item(self, *keys: str) -> "PayloadNode":
        return next(iter(self.get_items(*keys)), PayloadNode(None))

    def is_true(self, *keys: str) -> bool:
        return self.get_child(*keys).value is True

    def get_text(self, *keys: str) -> str | None:
        """Return a non-empty string or number as text that PostgreSQL can store."""
        value = self.get_child(*keys).value
        if isinstance(value, bool) or not isinstance(value, str | int | float):
            return None
        return sanitize_text(str(value)) or None

    def get_id(self, *keys: str) -> str | None:
        """Return an id that fits an index. A digest stands for one above MAX_ID_BYTES."""
        text = self.get_text(*keys)
        if text and len(text.encode()) > MAX_ID_BYTES:
            return self.get_child(*keys).compute_digest()
        return text

    def get_url(self, *keys: str) -> str | None:
        """Return an HTTP or HTTPS URL. Any other scheme is unsafe for the app to open."""
        text = self.get_text(*keys)
        return text if text and text.lower().startswith(("https://", "http://")) else None

    def get_number(self, *keys: str) -> float | None:
        try:
            number = float(self.get_text(*keys) or "")
        except ValueError:
            return None
        # The comparison also excludes NaN and the infinities, which JSONB cannot store.
        return number if abs(number) < _MAX_NUMBER else None

    def get_time(self, *keys: str, units_per_second: int = 1) -> datetime | None:
        timestamp = self.get_integer(*keys)
        if timestamp is None or timestamp <= 0:
            return None
        try:
            return datetime.fromtimestamp(timestamp / units_per_second, UTC)
        except (OverflowError, OSError, ValueError):
            return None

    def compute_digest(self) -> str:
        return hashlib.sha256(json.dumps(self.value, sort_keys=True).encode()).hexdigest()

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
