"""An SMTP server on loopback that hands each message to a callback."""

import email.policy
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.storage import find_free_port
from trato.mail.service import Email


@dataclass(frozen=True)
class _Handler:
    receive_email: Callable[[Email], None]

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = "".join(part.get_content() for part in message.iter_parts())
        self.receive_email(Email(", ".join(envelope.rcpt_tos), str(message["Subject"]), body))
        return "250 OK"


@contextmanager
def run_smtp_server(receive_email: Callable[[Email], None], **options: Any) -> Iterator[int]:
    """Yield the server's port. `options` are those of aiosmtpd's Controller."""
    controller = Controller(_Handler(receive_email), "127.0.0.1", find_free_port(), **options)
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
