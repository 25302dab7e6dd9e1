from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.visibility import build_visibility_filter
from trato.users.models import User


def count_unread_conversations(session: Session, user_id: UUID) -> int:
    """Return the number on the Inbox tab and on the app's icon."""
    return session.scalars(
        select(func.count())
        .select_from(UnreadCounter)
        .join(User, User.id == UnreadCounter.user_id)
        .join(Conversation, Conversation.id == UnreadCounter.conversation_id)
        .where(
            User.id == user_id,
            build_visibility_filter(User),
            Conversation.status != ConversationStatus.CLOSED,
        )
    ).one()
