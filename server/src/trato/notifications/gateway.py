"""The client of the operator's Gorush server, which relays to Apple's notification service."""

from dataclasses import dataclass
from enum import Enum, auto

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from trato.core.runtime import Runtime
from trato.notifications.content import PushContent

IOS_BUNDLE_ID = "br.com.trato.app"
GATEWAY_TIMEOUT_SECONDS = 5

_GORUSH_IOS_PLATFORM = 1
_INVALID_TOKEN_ERRORS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}

logger = structlog.get_logger()


@dataclass(frozen=True)
class Push:
    token: str
    content: PushContent
    badge_count: int


class PushOutcome(Enum):
    ACCEPTED = auto()
    INVALID_TOKEN = auto()
    FAILED = auto()


class _LogEntry(BaseModel):
    type: str
    error: str = ""


class _GatewayResponse(BaseModel):
    logs: list[_LogEntry] | None


def send_push(runtime: Runtime, push: Push) -> PushOutcome:
    try:
        response = runtime.http_client.post(
            f"{runtime.settings.push_gateway_url}/api/push",
            json={"notifications": [_build_payload(push)]},
            timeout=GATEWAY_TIMEOUT_SECONDS,
        )
        logs = _GatewayResponse.model_validate_json(response.raise_for_status().content).logs
    except httpx.HTTPStatusError as error:
        # The error's own message quotes the URL, which can hold a password.
        errors = {f"HTTP {error.response.status_code}"}
    except (httpx.HTTPError, ValidationError) as error:
        errors = {type(error).__name__}
    else:
        # Gorush answers 200 even when Apple refuses the notification.
        errors = {entry.error for entry in logs or [] if entry.type == "failed-push"}
    if not errors:
        return PushOutcome.ACCEPTED
    logger.warning("push_failed", reasons=sorted(errors))
    return PushOutcome.INVALID_TOKEN if errors & _INVALID_TOKEN_ERRORS else PushOutcome.FAILED


def _build_payload(push: Push) -> dict[str, object]:
    return {
        "tokens": [push.token],
        "platform": _GORUSH_IOS_PLATFORM,
        "topic": IOS_BUNDLE_ID,
        "push_type": "alert",
        "priority": "high",
        "title": push.content.title,
        "message": push.content.body,
        "sound": "default",
        "badge": push.badge_count,
        "thread-id": push.content.group_id,
        "collapse_id": push.content.group_id,
        "data": {"url": push.content.url},
    }
