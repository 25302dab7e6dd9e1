"""The fake Graph API with Meta's failure modes."""

import math
import threading
import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from random import Random

import httpx

from dev.fakes.graph_api.state import FakeGraphApi, SendFault
from dev.fault_injection.stack import PROVIDER_TIMEOUT_SECONDS
from dev.webhook_payloads import Payload, post_signed_webhook

SENDER_THREAD_COUNT = 3
BATCH_INTERVAL_SECONDS = 0.5
MAX_BATCH_SIZE = 50
RETRY_DELAY_SECONDS = 1
MAX_WEBHOOK_DELAY_SECONDS = 5
REPEAT_PROBABILITY = 0.1
REORDER_PROBABILITY = 0.2

_LATE_RESPONSE_SECONDS = PROVIDER_TIMEOUT_SECONDS + 1
# The name, probability and effect of each fault of a send.
_SEND_FAULTS = [
    ("provider rate limits", 0.02, SendFault(error_code=4)),
    (
        "provider timeouts after accepting",
        0.01,
        SendFault(response_delay_seconds=_LATE_RESPONSE_SECONDS),
    ),
    (
        "provider timeouts without accepting",
        0.002,
        SendFault(error_code=2, response_delay_seconds=_LATE_RESPONSE_SECONDS),
    ),
]


@dataclass(eq=False)
class _Delivery:
    # Infinite while a sender thread posts it.
    due_time: float
    envelope: Payload


class UnreliableGraphApi(FakeGraphApi):
    """Fails some sends. Batches, repeats and reorders webhooks, and retries each until a 200."""

    def __init__(self, api_urls: list[str], seed: int) -> None:
        self._webhook_urls = [f"{url}/webhooks/meta" for url in api_urls]
        super().__init__(self._webhook_urls[0], status_delay_scale=0)
        self._random = Random(seed)
        self._deliveries: list[_Delivery] = []
        self._deliveries_lock = threading.Lock()
        self._fault_names: list[str] = []

    def count_faults(self) -> Counter[str]:
        return Counter(self._fault_names)

    def count_unacknowledged_webhooks(self) -> int:
        return len(self._deliveries)

    def take_send_fault(self) -> SendFault:
        for name, probability, fault in _SEND_FAULTS:
            if self._draw_fault(name, probability):
                return fault
        return SendFault()

    def post_webhook(self, envelope: Payload) -> None:
        delay_seconds = self._random.uniform(0, MAX_WEBHOOK_DELAY_SECONDS)
        is_reordered = self._draw_fault("webhooks delayed out of order", REORDER_PROBABILITY)
        self._schedule_delivery(envelope, delay_seconds if is_reordered else 0)
        if self._draw_fault("webhooks repeated", REPEAT_PROBABILITY):
            self._schedule_delivery(envelope, delay_seconds)

    @contextmanager
    def run_webhook_senders(self) -> Iterator[None]:
        stop_requested = threading.Event()
        for _ in range(SENDER_THREAD_COUNT):
            threading.Thread(target=self._send_webhooks, args=[stop_requested]).start()
        try:
            yield
        finally:
            stop_requested.set()

    def _draw_fault(self, name: str, probability: float) -> bool:
        is_drawn = self._random.random() < probability
        if is_drawn:
            self._fault_names.append(name)
        return is_drawn

    def _schedule_delivery(self, envelope: Payload, delay_seconds: float) -> None:
        with self._deliveries_lock:
            self._deliveries.append(_Delivery(time.monotonic() + delay_seconds, envelope))

    def _send_webhooks(self, stop_requested: threading.Event) -> None:
        with httpx.Client() as client:
            while not stop_requested.wait(BATCH_INTERVAL_SECONDS):
                if batch := self._claim_batch():
                    self._send_batch(client, batch)

    def _claim_batch(self) -> list[_Delivery]:
        """Return the oldest due deliveries of one platform."""
        with self._deliveries_lock:
            due = [item for item in self._deliveries if item.due_time <= time.monotonic()]
            batch = [item for item in due if item.envelope["object"] == due[0].envelope["object"]]
            del batch[MAX_BATCH_SIZE:]
            for delivery in batch:
                delivery.due_time = math.inf
            return batch

    def _send_batch(self, client: httpx.Client, batch: list[_Delivery]) -> None:
        entries = [entry for delivery in batch for entry in delivery.envelope["entry"]]
        envelope = {**batch[0].envelope, "entry": entries}
        try:
            post_signed_webhook(client, self._random.choice(self._webhook_urls), envelope)
        except httpx.HTTPError:
            self._fault_names.append("webhook batches retried")
            for delivery in batch:
                delivery.due_time = time.monotonic() + RETRY_DELAY_SECONDS
        else:
            with self._deliveries_lock:
                self._deliveries = [item for item in self._deliveries if item not in batch]
