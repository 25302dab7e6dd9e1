"""What every messaging provider implements, in provider-neutral terms."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile
from trato.contacts.models import IdentityKind
from trato.core.runtime import Runtime
from trato.messages.models import Message, MessageError, MessageKind, MessageStatus
from trato.providers.payloads import PayloadNode


@dataclass(frozen=True)
class InboundMessage:
    provider_message_id: str
    customer: CustomerProfile
    sent_at: datetime | None
    kind: MessageKind
    body: str | None


@dataclass(frozen=True)
class StatusUpdate:
    provider_message_id: str
    status: MessageStatus
    error: MessageError | None = None
    correlation_id: str | None = None


WebhookItem = InboundMessage | StatusUpdate


@dataclass(frozen=True)
class OutboundMessage:
    channel: Channel
    message: Message
    recipient_identities: Mapping[IdentityKind, str]
    recipient_phone: str | None


class SendRejectedError(Exception):
    """The provider did not take the message."""

    def __init__(self, reason: MessageError) -> None:
        super().__init__(reason)
        self.reason = reason


class SendOutcomeUnknownError(Exception):
    """The provider may have taken the message, so it must not be sent again."""


class ChannelProvider(Protocol):
    def parse_webhook(self, channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
        """Yield the items of `envelope` that are addressed to `channel`, for any envelope shape."""

    def send_message(self, runtime: Runtime, outbound: OutboundMessage) -> str:
        """Return the provider's message id; raise SendRejectedError or SendOutcomeUnknownError."""
