"""The ChannelProvider for website chat, whose visitors read and write on this server."""

from collections.abc import Iterator

from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.providers.interface import OutboundMessage, WebhookItem
from trato.providers.payloads import PayloadNode


def parse_webhook(channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
    return iter(())


def send_message(runtime: Runtime, outbound: OutboundMessage) -> str:
    return f"webchat.{outbound.message.id}"
