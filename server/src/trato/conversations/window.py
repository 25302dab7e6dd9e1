from datetime import datetime, timedelta

from trato.channels.limits import SERVICE_WINDOW_HOURS, ChannelLimits
from trato.conversations.models import Conversation
from trato.core.clock import get_current_time
from trato.messages.models import MessageKind

SERVICE_WINDOW = timedelta(hours=SERVICE_WINDOW_HOURS)


def is_within_window(last_inbound_at: datetime | None, window: timedelta) -> bool:
    return last_inbound_at is not None and get_current_time() - last_inbound_at < window


def is_sendable(kind: MessageKind, conversation: Conversation, limits: ChannelLimits) -> bool:
    """Return whether the provider's reply window allows a message of `kind` now."""
    if kind == MessageKind.TEMPLATE or limits.reply_window_hours is None:
        return True
    return is_within_window(
        conversation.last_inbound_at, timedelta(hours=limits.reply_window_hours)
    )
