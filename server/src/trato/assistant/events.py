from typing import Literal

from trato.assistant.schemas import AssistantMessageOut
from trato.events.schemas import BaseEvent


class AssistantMessageCreated(BaseEvent):
    type: Literal["assistant_message.created"] = "assistant_message.created"
    record_type: Literal["assistant_message"] = "assistant_message"
    data: AssistantMessageOut


EVENT_TYPES = [AssistantMessageCreated]
