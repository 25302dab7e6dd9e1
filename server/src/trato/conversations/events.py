from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from trato.conversations.models import Conversation
from trato.conversations.schemas import ConversationOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent


class ConversationUpdated(BaseEvent):
    type: Literal["conversation.updated"] = "conversation.updated"
    record_type: Literal["conversation"] = "conversation"
    data: ConversationOut


EVENT_TYPES = [ConversationUpdated]


def publish_conversation(
    session: Session, conversation: Conversation, user_id: UUID | None = None
) -> None:
    publish_event(
        session,
        conversation.org_id,
        ConversationUpdated(data=ConversationOut.model_validate(conversation)),
        conversation_id=conversation.id,
        user_id=user_id,
    )
