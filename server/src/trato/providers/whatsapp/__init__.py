"""The ChannelProvider for the WhatsApp Cloud API."""

from trato.providers.whatsapp.media import locate_media
from trato.providers.whatsapp.sending import send_message, send_read_receipt
from trato.providers.whatsapp.webhooks import parse_webhook

__all__ = ["locate_media", "parse_webhook", "send_message", "send_read_receipt"]
