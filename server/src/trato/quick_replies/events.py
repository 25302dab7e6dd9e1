from typing import Literal

from trato.events.schemas import BaseEvent
from trato.quick_replies.schemas import QuickReplyOut


class QuickReplyUpdated(BaseEvent):
    type: Literal["quick_reply.updated"] = "quick_reply.updated"
    record_type: Literal["quick_reply"] = "quick_reply"
    data: QuickReplyOut


EVENT_TYPES = [QuickReplyUpdated]
