from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from trato.auth.actor import Actor
from trato.conversations.models import Conversation
from trato.users.models import Role, User


def build_visibility_filter(viewer: Actor | type[User]) -> ColumnElement[bool]:
    """Return the condition under which `viewer` sees a row of `conversations`.

    A manager sees every conversation; an agent sees their own and the unassigned ones. Pass the
    `User` class to evaluate the rule for each user row that the statement joins.
    """
    return and_(
        Conversation.org_id == viewer.org_id,
        or_(
            viewer.role == Role.MANAGER,  # type: ignore[arg-type]  # or_ coerces a bool.
            Conversation.assignee_id == viewer.id,
            Conversation.assignee_id.is_(None),
        ),
    )


def select_viewer_ids(conversation_id: UUID) -> Select[UUID]:
    """Return the statement that selects the active users who see the conversation."""
    return (
        select(User.id)
        .join(Conversation, build_visibility_filter(User))
        .where(Conversation.id == conversation_id, User.is_active)
    )
