from typing import Literal

from sqlalchemy.orm import Session

from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.messages.models import Message
from trato.messages.schemas import MessageOut

MessageEventType = Literal["message.created", "message.status", "message.updated"]


class MessageEvent(BaseEvent):
    type: MessageEventType
    record_type: Literal["message"] = "message"
    data: MessageOut


EVENT_TYPES = [MessageEvent]


def publish_message(session: Session, message: Message, event_type: MessageEventType) -> MessageOut:
    session.flush()
    session.expire(message, ["media", "reply_to"])
    output = MessageOut.model_validate(message)
    publish_event(
        session,
        message.org_id,
        MessageEvent(type=event_type, data=output),
        conversation_id=message.conversation_id,
    )
    return output
