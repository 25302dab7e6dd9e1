from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.conversations.models import Conversation
from trato.users.models import Role, User


def build_visibility_filter(viewer: Actor | ActorParameters | type[User]) -> ColumnElement[bool]:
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


# Selects the active users who see the conversation.
SELECT_VIEWER_IDS = (
    select(User.id)
    .join(Conversation, build_visibility_filter(User))
    .where(Conversation.id == bindparam("viewed_id"), User.is_active)
    .execution_options(prepare=True)
)


def load_viewer_ids(session: Session, conversation_id: UUID) -> set[UUID]:
    return set(session.scalars(SELECT_VIEWER_IDS, {"viewed_id": conversation_id}))
