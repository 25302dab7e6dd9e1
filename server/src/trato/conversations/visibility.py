from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.conversations.models import Conversation, UnreadCounter
from trato.users.models import Role, User

# The `User` class stands for each user row that the statement joins.
Viewer = Actor | ActorParameters | type[User]


def build_visibility_filter(
    viewer: Viewer, model: type[Conversation | UnreadCounter] = Conversation
) -> ColumnElement[bool]:
    """Return the condition under which `viewer` sees the conversation of a row of `model`.

    A manager sees every conversation; an agent sees their own and the unassigned ones.
    """
    return and_(
        model.org_id == viewer.org_id,
        or_(
            viewer.role == Role.MANAGER,  # type: ignore[arg-type]  # or_ coerces a bool.
            model.assignee_id == viewer.id,
            model.assignee_id.is_(None),
        ),
    )


def build_unread_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Return the condition on `unread_counters` of the unread conversations that `viewer` sees."""
    return and_(UnreadCounter.user_id == viewer.id, build_visibility_filter(viewer, UnreadCounter))


# Selects the active users who see the conversation.
SELECT_VIEWER_IDS = (
    select(User.id)
    .join(Conversation, build_visibility_filter(User))
    .where(Conversation.id == bindparam("viewed_id"), User.is_active)
    .execution_options(prepare=True)
)


def load_viewer_ids(session: Session, conversation_id: UUID) -> set[UUID]:
    return set(session.scalars(SELECT_VIEWER_IDS, {"viewed_id": conversation_id}))
