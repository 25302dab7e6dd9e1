"""What every messaging provider implements, in provider-neutral terms."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID

from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile
from trato.contacts.models import IdentityKind
from trato.core.runtime import Runtime
from trato.messages.details import MessageDetails
from trato.messages.models import ChangeKind, Message, MessageError, MessageKind, MessageStatus
from trato.providers.payloads import PayloadNode


@dataclass(frozen=True)
class RemoteMedia:
    reference: str
    mime: str | None = None
    file_name: str | None = None


@dataclass(frozen=True)
class InboundMessage:
    provider_message_id: str
    customer: CustomerProfile
    sent_at: datetime | None
    kind: MessageKind = MessageKind.UNSUPPORTED
    body: str | None = None
    details: MessageDetails = field(default_factory=MessageDetails)
    # Either media that must be downloaded, or media that is already stored.
    remote_media: RemoteMedia | None = None
    media_id: UUID | None = None
    is_media_too_large: bool = False
    quoted_provider_message_id: str | None = None
    part_index: int = 0
    # An echo is the provider's copy of a message that the business sent, from any app.
    is_echo: bool = False
    correlation_id: str | None = None


@dataclass(frozen=True)
class InboundChange:
    """`value` is the new body of an edit, or the emoji of a reaction."""

    provider_message_id: str
    kind: ChangeKind
    occurred_at: datetime | None
    value: str | None = None


@dataclass(frozen=True)
class IdentityChange:
    previous_identities: Mapping[IdentityKind, str]
    customer: CustomerProfile
    occurred_at: datetime | None
    # Set when the change is also shown in the thread.
    provider_message_id: str | None = None


@dataclass(frozen=True)
class StatusUpdate:
    provider_message_id: str
    status: MessageStatus
    error: MessageError | None = None
    correlation_id: str | None = None
    includes_earlier_messages: bool = False


@dataclass(frozen=True)
class StatusWatermark:
    """Every message that was sent to the customer up to `sent_before` has `status`."""

    identities: Mapping[IdentityKind, str]
    status: MessageStatus
    sent_before: datetime


@dataclass(frozen=True)
class TemplateListChange:
    pass


WebhookItem = (
    InboundMessage
    | InboundChange
    | IdentityChange
    | StatusUpdate
    | StatusWatermark
    | TemplateListChange
)


@dataclass(frozen=True)
class OutboundMessage:
    channel: Channel
    message: Message
    recipient_identities: Mapping[IdentityKind, str]
    recipient_phone: str | None
    last_inbound_at: datetime | None


@dataclass(frozen=True)
class ReadReceipt:
    channel: Channel
    provider_message_id: str
    recipient_identities: Mapping[IdentityKind, str]


@dataclass(frozen=True)
class MediaLocation:
    url: str
    # Sent only to the origin of `url`.
    headers: Mapping[str, str] = field(default_factory=dict, repr=False)
    expected_size: int | None = None


class SendRejectedError(Exception):
    """The provider did not take the message."""

    def __init__(self, reason: MessageError) -> None:
        super().__init__(reason)
        self.reason = reason


class SendOutcomeUnknownError(Exception):
    """The provider may have taken the message, so it must not be sent again."""


class ProviderRequestError(Exception):
    """A request that is safe to repeat failed. `error` is the provider's error object, if any."""

    def __init__(self, detail: str, error: PayloadNode | None = None) -> None:
        super().__init__(detail)
        self.error = error


class ChannelProvider(Protocol):
    def parse_webhook(self, channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
        """Yield the items of `envelope` that are addressed to `channel`, for any envelope shape."""

    def send_message(self, runtime: Runtime, outbound: OutboundMessage) -> str:
        """Return the provider's message id; raise SendRejectedError or SendOutcomeUnknownError."""

    def send_read_receipt(self, runtime: Runtime, receipt: ReadReceipt) -> None:
        """Tell the customer that their messages were read; raise ProviderRequestError."""

    def locate_media(self, runtime: Runtime, channel: Channel, reference: str) -> MediaLocation:
        """Return where to download a `RemoteMedia.reference`; raise ProviderRequestError."""
