from typing import Literal

from trato.channels.schemas import ChannelOut
from trato.events.schemas import BaseEvent


class ChannelUpdated(BaseEvent):
    type: Literal["channel.updated"] = "channel.updated"
    record_type: Literal["channel"] = "channel"
    data: ChannelOut


EVENT_TYPES = [ChannelUpdated]
