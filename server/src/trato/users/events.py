from typing import Literal

from trato.events.schemas import BaseEvent
from trato.users.schemas import UserOut


class UserUpdated(BaseEvent):
    type: Literal["user.updated"] = "user.updated"
    record_type: Literal["user"] = "user"
    data: UserOut


EVENT_TYPES = [UserUpdated]
