from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.errors import InvalidFieldError
from trato.core.runtime import get_session_runtime
from trato.events.publishing import publish_event
from trato.notifications.registrations import find_push_token, save_push_registration
from trato.notifications.schemas import PushRegistrationUpdate
from trato.organizations.models import Organization
from trato.organizations.schemas import OrganizationOut
from trato.users.events import UserUpdated
from trato.users.models import Role, User
from trato.users.schemas import ProfileOut, ProfileUpdate, UserOut


def normalize_email(email: str) -> str:
    return email.strip().lower()


def create_user(
    session: Session, org_id: UUID, *, name: str, email: str, password_hash: str, role: Role
) -> User:
    user = User(
        org_id=org_id,
        name=name,
        email=normalize_email(email),
        password_hash=password_hash,
        role=role,
    )
    session.add(user)
    publish_user(session, user)
    return user


def list_users(session: Session, actor: Actor) -> list[UserOut]:
    """List the organization's users, inactive ones too: old records still refer to them."""
    users = session.scalars(select(User).where(User.org_id == actor.org_id).order_by(User.name))
    return [UserOut.model_validate(user) for user in users]


def find_active_user(session: Session, email: str) -> User | None:
    """Return the active user of `email`, in any organization."""
    return session.scalar(select(User).where(User.email == normalize_email(email), User.is_active))


def require_active_user(session: Session, actor: Actor, user_id: UUID, field_name: str) -> None:
    """Raise InvalidFieldError for `field_name` unless `user_id` is an active colleague."""
    # FOR SHARE: a concurrent deactivation waits, then reassigns what this transaction assigned.
    user = session.get(User, user_id, with_for_update={"read": True})
    if user is None or user.org_id != actor.org_id or not user.is_active:
        raise InvalidFieldError(field_name, f"{user_id} is not an active user")


def get_profile(session: Session, actor: Actor) -> ProfileOut:
    user = UserOut.model_validate(session.get_one(User, actor.id))
    organization = OrganizationOut.model_validate(session.get_one(Organization, actor.org_id))
    return ProfileOut(
        user=user,
        organization=organization if user.is_active else None,
        role=user.role if user.is_active else None,
        plan_features=organization.plan_features if user.is_active else [],
        push_token=find_push_token(session, actor),
        is_push_gateway_configured=bool(get_session_runtime(session).settings.push_gateway_url),
    )


def update_profile(session: Session, actor: Actor, update: ProfileUpdate) -> None:
    user = session.get_one(User, actor.id, with_for_update={"key_share": True})
    user_fields = update.model_dump(
        exclude_none=True, exclude=set(PushRegistrationUpdate.model_fields)
    )
    for field_name, value in user_fields.items():
        setattr(user, field_name, value)
    if user_fields:
        publish_user(session, user)
    if update.push_token:
        save_push_registration(session, actor, update)


def publish_user(session: Session, user: User) -> None:
    session.flush()
    publish_event(session, user.org_id, UserUpdated(data=UserOut.model_validate(user)))
