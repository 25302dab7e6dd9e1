from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from trato.conversations.models import ConversationStatus, UnreadCounter
from trato.conversations.visibility import build_unread_filter
from trato.users.models import User

_COUNT_UNREAD = (
    select(func.count())
    .join_from(User, UnreadCounter, build_unread_filter(User))
    .where(User.id == bindparam("user_id"), UnreadCounter.status != ConversationStatus.CLOSED)
)


def count_unread_conversations(session: Session, user_id: UUID) -> int:
    """Return the number on the Inbox tab and on the app's icon."""
    return session.scalars(_COUNT_UNREAD, {"user_id": user_id}).one()
