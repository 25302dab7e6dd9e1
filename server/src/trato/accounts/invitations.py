"""Invitations: the only way in which a user joins an organization."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from trato.accounts.errors import LinkExpiredError
from trato.accounts.models import Invitation
from trato.accounts.schemas import InvitationAcceptance, InvitationCreate
from trato.auth.actor import Actor
from trato.auth.passwords import hash_password
from trato.auth.service import revoke_user_sessions
from trato.core.clock import get_current_time
from trato.core.errors import ConflictError
from trato.core.rate_limits import enforce_rate_limit
from trato.core.records import acquire_advisory_lock, load_record
from trato.core.runtime import get_session_runtime
from trato.core.signing import hash_token
from trato.mail.service import Email, send_email
from trato.organizations.models import Organization
from trato.organizations.service import lock_organization
from trato.users.models import User
from trato.users.service import create_user, find_active_user, publish_user

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = "100 per day"


def create_invitation(
    session: Session, org_id: UUID, draft: InvitationCreate, inviter_id: UUID | None = None
) -> str:
    """Return the link of a new invitation, which replaces an earlier one for the same e-mail."""
    lock_organization(session, org_id)
    user = find_active_user(session, draft.email)
    # A login in another organization is not revealed to the inviter; acceptance refuses it.
    if user and user.org_id == org_id:
        raise ConflictError("already_member", "email belongs to an active user")
    session.execute(
        delete(Invitation).where(Invitation.org_id == org_id, Invitation.email == draft.email)
    )
    token = secrets.token_hex(24)
    session.add(
        Invitation(
            org_id=org_id,
            email=draft.email,
            role=draft.role,
            inviter_id=inviter_id,
            token_hash=hash_token(token),
            expires_at=get_current_time() + INVITATION_LIFETIME,
        )
    )
    return f"{get_session_runtime(session).settings.public_url}/account/invitation?token={token}"


def invite_user(session: Session, actor: Actor, draft: InvitationCreate) -> str | None:
    """Invite by e-mail. Return the link only when it was not mailed, for `actor` to pass on."""
    actor.require_manager()
    settings = get_session_runtime(session).settings
    enforce_rate_limit(settings, INVITATION_LIMIT, "invitations", str(actor.org_id))
    link = create_invitation(session, actor.org_id, draft, actor.id)
    inviter_name = session.get_one(User, actor.id).name
    organization_name = session.get_one(Organization, actor.org_id).name
    email = Email(
        recipient=draft.email,
        subject=f"Convite para a equipe de {organization_name} no Trato",
        body=(
            f"Olá!\n\n{inviter_name} convidou você para a equipe de {organization_name} no Trato."
            f"\n\nAbra este link para criar a sua senha:\n{link}\n\n"
            f"O link vale por {INVITATION_LIFETIME.days} dias. "
            "Se você não esperava este convite, ignore esta mensagem.\n"
        ),
    )
    return None if send_email(settings, email) else link


def list_invitations(session: Session, actor: Actor) -> Sequence[Invitation]:
    actor.require_manager()
    return session.scalars(
        select(Invitation).where(Invitation.org_id == actor.org_id).order_by(Invitation.email)
    ).all()


def load_invitation(session: Session, actor: Actor, invitation_id: UUID) -> Invitation:
    actor.require_manager()
    return load_record(session, actor.org_id, Invitation, invitation_id)


def cancel_invitation(session: Session, actor: Actor, invitation_id: UUID) -> None:
    session.delete(load_invitation(session, actor, invitation_id))


def cancel_invitations_of_inviter(session: Session, inviter_id: UUID) -> None:
    session.execute(delete(Invitation).where(Invitation.inviter_id == inviter_id))


def load_invitation_by_token(session: Session, token: str) -> Invitation:
    invitation = session.scalar(
        select(Invitation).where(
            Invitation.token_hash == hash_token(token), Invitation.expires_at > func.now()
        )
    )
    if invitation is None:
        raise LinkExpiredError("invitation")
    return invitation


def accept_invitation(session: Session, token: str, acceptance: InvitationAcceptance) -> User:
    """Create the invited user, or reactivate the organization's former user of that e-mail."""
    invitation = load_invitation_by_token(session, token)
    acquire_advisory_lock(session, f"login:{invitation.email}")
    lock_organization(session, invitation.org_id)
    # A concurrent request may have used the token before the locks were granted.
    invitation = load_invitation_by_token(session, token)
    if find_active_user(session, invitation.email):
        raise ConflictError("email_in_use", "email belongs to an active user")
    session.delete(invitation)
    password_hash = hash_password(acceptance.password)
    user = session.scalar(
        select(User).where(User.org_id == invitation.org_id, User.email == invitation.email)
    )
    if user is None:
        return create_user(
            session,
            invitation.org_id,
            name=acceptance.name,
            email=invitation.email,
            password_hash=password_hash,
            role=invitation.role,
        )
    # An inactive user can still sign in, with the previous password.
    revoke_user_sessions(session, user)
    user.name = acceptance.name
    user.password_hash = password_hash
    user.role = invitation.role
    user.is_active = True
    publish_user(session, user)
    return user
