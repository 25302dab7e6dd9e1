"""The ChannelProvider for website chat, whose visitors read and write on this server."""

from collections.abc import Iterator

from trato.channels.errors import ChannelDisconnectedError
from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.providers.interface import (
    MediaLocation,
    OutboundMessage,
    ProviderRequestError,
    ReadReceipt,
    WebhookItem,
)
from trato.providers.payloads import PayloadNode


def parse_webhook(channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
    return iter(())


def send_message(runtime: Runtime, outbound: OutboundMessage) -> str:
    if not outbound.channel.is_connected:
        raise ChannelDisconnectedError
    return f"webchat.{outbound.message.id}"


def send_read_receipt(runtime: Runtime, receipt: ReadReceipt) -> None:
    """The widget shows no read receipts."""


def locate_media(runtime: Runtime, channel: Channel, reference: str) -> MediaLocation:
    raise ProviderRequestError(f"website chat has no remote media, got reference {reference}")
