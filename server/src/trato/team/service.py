"""A manager's changes to memberships. An organization always keeps an active manager."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from trato.accounts.invitations import cancel_invitations_of_inviter
from trato.auth.actor import Actor
from trato.auth.service import revoke_user_sessions
from trato.core.errors import ConflictError
from trato.core.records import load_record
from trato.organizations.service import lock_organization
from trato.team.reassignment import reassign_cards, reassign_conversations, reassign_follow_ups
from trato.team.schemas import Deactivation
from trato.users.models import Role, User
from trato.users.service import publish_user, require_active_user


def change_role(session: Session, actor: Actor, user_id: UUID, role: Role) -> None:
    user = _lock_membership(session, actor, user_id)
    if role != Role.MANAGER:
        _end_manager_rights(session, user)
    user.role = role
    publish_user(session, user)


def deactivate_user(
    session: Session, actor: Actor, user_id: UUID, deactivation: Deactivation
) -> None:
    """End the user's membership, sessions and sockets, and pass their work on."""
    user = _lock_membership(session, actor, user_id)
    _end_manager_rights(session, user)
    user.is_active = False
    publish_user(session, user)
    successor_id = deactivation.successor_id
    require_active_user(session, actor, successor_id, "successor_id")
    revoke_user_sessions(session, user)
    assignee_id = successor_id if deactivation.conversation_destination == "successor" else None
    reassign_conversations(session, user, assignee_id)
    reassign_follow_ups(session, user, successor_id)
    reassign_cards(session, user, successor_id)


def _lock_membership(session: Session, actor: Actor, user_id: UUID) -> User:
    actor.require_manager()
    # Without it, two managers could remove each other at the same time.
    lock_organization(session, actor.org_id)
    return load_record(session, actor.org_id, User, user_id, lock=True)


def _end_manager_rights(session: Session, user: User) -> None:
    has_other_manager = exists().where(
        User.org_id == user.org_id, User.id != user.id, User.role == Role.MANAGER, User.is_active
    )
    if not session.scalar(select(has_other_manager)):
        raise ConflictError("last_manager", f"user {user.id} is the only active manager")
    # The user may have kept a link, with which they could join again.
    cancel_invitations_of_inviter(session, user.id)
