"""The ChannelProvider for the Messenger Platform, which also carries Instagram Direct."""

from trato.providers.messenger.attachments import locate_media
from trato.providers.messenger.sending import send_message, send_read_receipt
from trato.providers.messenger.webhooks import parse_webhook

__all__ = ["locate_media", "parse_webhook", "send_message", "send_read_receipt"]
