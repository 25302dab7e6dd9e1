from collections import deque
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Annotated
from uuid import uuid4

import httpx
from fastapi import Depends, Request, Response, UploadFile

from dev.sample_templates import SAMPLE_TEMPLATES
from dev.webhook_payloads import Payload, post_signed_webhook
from trato.core.clock import get_current_time

_http_client = httpx.Client()


@dataclass(frozen=True)
class SendFault:
    """How one send misbehaves. Without `error_code`, the message is accepted."""

    error_code: int | None = None
    error_subcode: int | None = None
    response_delay_seconds: float = 0
    # Receives the accepted message while the sender still waits for the response.
    before_response: Callable[[Payload], None] | None = None


@dataclass(frozen=True)
class Upload:
    media_type: str
    size: int | None


@dataclass(frozen=True)
class FileRequest:
    file_id: str
    has_token: bool


@dataclass
class FakeGraphApi:
    webhook_url: str | None
    # Each accepted request body, with its `id`, `account_id` and `customer_id`.
    sent_messages: list[Payload] = field(default_factory=list)
    send_faults: deque[SendFault] = field(default_factory=deque)
    # Multiplies the delays between a message's status webhooks.
    status_delay_scale: float = 1
    read_receipts: list[Payload] = field(default_factory=list)
    uploads: dict[str, Upload] = field(default_factory=dict)

    templates: list[Payload] = field(default_factory=SAMPLE_TEMPLATES.copy)
    fails_later_template_pages: bool = False

    file_requests: list[FileRequest] = field(default_factory=list)
    # By file id: the response that replaces the sample file.
    file_responses: dict[str, Response] = field(default_factory=dict)

    # These have entries only for customers who wrote through the fake.
    last_inbound_times: dict[tuple[str, str], datetime] = field(default_factory=dict)
    instagram_account_ids: dict[str, str] = field(default_factory=dict)
    profiles: dict[str, Payload] = field(default_factory=dict)

    def take_send_fault(self) -> SendFault:
        return self.send_faults.popleft() if self.send_faults else SendFault()

    def post_webhook(self, envelope: Payload) -> None:
        if self.webhook_url:
            post_signed_webhook(_http_client, self.webhook_url, envelope)

    def record_customer(
        self, account_id: str, customer_id: str, name: str, sent_at: datetime
    ) -> None:
        key = (account_id, customer_id)
        self.last_inbound_times[key] = max(sent_at, self.last_inbound_times.get(key, sent_at))
        first_name, _, last_name = name.partition(" ")
        self.profiles[customer_id] = {
            "name": name,
            "first_name": first_name,
            "last_name": last_name,
        }

    def has_window_elapsed(self, account_id: str, customer_id: str, window: timedelta) -> bool:
        last_inbound_at = self.last_inbound_times.get((account_id, customer_id))
        return last_inbound_at is not None and get_current_time() - last_inbound_at >= window

    def store_upload(self, media_type: str, file: UploadFile) -> str:
        upload_id = uuid4().hex
        self.uploads[upload_id] = Upload(media_type, file.size)
        return upload_id

    def has_upload(self, upload_id: str | None, media_type: str) -> bool:
        return upload_id in self.uploads and self.uploads[upload_id].media_type == media_type


def _get_graph_api(request: Request) -> FakeGraphApi:
    graph_api: FakeGraphApi = request.app.state.graph_api
    return graph_api


GraphApiState = Annotated[FakeGraphApi, Depends(_get_graph_api)]
