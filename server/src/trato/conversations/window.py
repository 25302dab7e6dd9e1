from datetime import timedelta

from trato.channels.models import ChannelType
from trato.conversations.models import Conversation
from trato.core.clock import get_current_time

SERVICE_WINDOW = timedelta(hours=24)


def is_window_open(conversation: Conversation) -> bool:
    """Return whether the provider accepts a free-form message now."""
    if conversation.channel_type != ChannelType.WHATSAPP:
        return True
    last_inbound_at = conversation.last_inbound_at
    return last_inbound_at is not None and get_current_time() - last_inbound_at < SERVICE_WINDOW
