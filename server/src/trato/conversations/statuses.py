"""Resolving, reopening and marking as pending."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.conversations.models import Conversation, ConversationStatus
from trato.conversations.schemas import ConversationStatusUpdate
from trato.conversations.service import get_conversation, load_visible_conversation
from trato.conversations.summary import refresh_summary
from trato.core.errors import ConflictError
from trato.messages.models import Message


def set_conversation_status(
    session: Session, actor: Actor, conversation_id: UUID, update: ConversationStatusUpdate
) -> None:
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    if conversation.status == update.status:
        return
    if update.status != ConversationStatus.OPEN and _has_unseen_message(conversation, update):
        raise ConflictError(
            "customer_replied",
            "expected_last_inbound_at is stale",
            get_conversation(session, actor, conversation_id),
        )
    if update.status == ConversationStatus.CLOSED:
        in_thread = Message.conversation_id == conversation_id
        last_sequence = session.scalar(select(func.max(Message.sequence)).where(in_thread))
        conversation.resolved_sequence = last_sequence or 0
    elif conversation.status == ConversationStatus.CLOSED:
        conversation.resolved_sequence = 0
    refresh_summary(session, conversation, update.status)


def _has_unseen_message(conversation: Conversation, update: ConversationStatusUpdate) -> bool:
    actual, expected = conversation.last_inbound_at, update.expected_last_inbound_at
    return actual is not None and (expected is None or expected < actual)
