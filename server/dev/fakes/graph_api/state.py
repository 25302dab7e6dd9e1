from collections import deque
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Any

import httpx
from fastapi import Depends, Request
from pydantic import BaseModel

from dev.webhook_payloads import post_signed_webhook

_http_client = httpx.Client()


class SendFault(BaseModel):
    """How one send misbehaves. Without `error_code`, the message is accepted."""

    error_code: int | None = None
    response_delay_seconds: float = 0


@dataclass
class FakeGraphApi:
    webhook_url: str | None
    # Each accepted request body, with the `id` that it was given and its `phone_number_id`.
    sent_messages: list[dict[str, Any]] = field(default_factory=list)
    send_faults: deque[SendFault] = field(default_factory=deque)
    # By (phone_number_id, wa_id). A customer who has not written through the fake has no entry.
    last_inbound_times: dict[tuple[str, str], datetime] = field(default_factory=dict)

    def post_webhook(self, envelope: dict[str, Any]) -> None:
        if self.webhook_url:
            post_signed_webhook(_http_client, self.webhook_url, envelope)


def _get_graph_api(request: Request) -> FakeGraphApi:
    graph_api: FakeGraphApi = request.app.state.graph_api
    return graph_api


GraphApiState = Annotated[FakeGraphApi, Depends(_get_graph_api)]
