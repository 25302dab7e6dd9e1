"""The ChannelProvider for the WhatsApp Cloud API."""

from trato.providers.whatsapp.sending import send_message
from trato.providers.whatsapp.webhooks import parse_webhook

__all__ = ["parse_webhook", "send_message"]
