from typing import Literal

from trato.events.schemas import BaseEvent
from trato.notifications.schemas import NotificationOut


class NotificationCreated(BaseEvent):
    type: Literal["notification.created"] = "notification.created"
    record_type: Literal["notification"] = "notification"
    data: NotificationOut


EVENT_TYPES = [NotificationCreated]
