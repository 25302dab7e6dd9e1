"""A stand-in for a Gorush server that runs with `core.sync: true`."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

from fastapi import APIRouter, HTTPException
from pydantic import BaseModel, ConfigDict, Field

router = APIRouter()


class GorushNotification(BaseModel):
    model_config = ConfigDict(extra="allow")

    tokens: list[str] = Field(min_length=1)
    platform: int = Field(ge=1, le=3)
    message: str


class GorushRequest(BaseModel):
    notifications: list[GorushNotification] = Field(min_length=1, max_length=100)


@dataclass
class FakeDevice:
    notifications: list[dict[str, Any]] = field(default_factory=list)
    # One for each next request: an HTTP status of the gateway, or Apple's reason for a refusal.
    failures: list[int | str] = field(default_factory=list)


devices_by_token: defaultdict[str, FakeDevice] = defaultdict(FakeDevice)


@router.post("/push-gateway/api/push")
async def relay_notifications(request: GorushRequest) -> dict[str, Any]:
    logs = []
    for notification in request.notifications:
        for token in notification.tokens:
            device = devices_by_token[token]
            failure = device.failures.pop(0) if device.failures else None
            if isinstance(failure, int):
                raise HTTPException(failure)
            if failure:
                logs.append({"type": "failed-push", "platform": "ios", "error": failure})
            else:
                device.notifications.append(notification.model_dump())
    token_count = sum(len(notification.tokens) for notification in request.notifications)
    return {"success": "ok", "counts": token_count, "logs": logs}


@router.get("/push-gateway/received")
async def list_received_notifications(token: str) -> list[dict[str, Any]]:
    return devices_by_token[token].notifications
