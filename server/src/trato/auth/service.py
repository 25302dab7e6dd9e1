"""Device sessions: creation, authentication, refresh and revocation."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.models import AuthorizationCode, DeviceSession
from trato.auth.tokens import RefreshClaims
from trato.core.clock import get_current_time
from trato.core.errors import ForbiddenError, UnauthorizedError
from trato.core.rows import fetch_rows
from trato.events.models import EventCounter
from trato.events.publishing import SEQUENCE_INFO_KEY, notify_feed
from trato.organizations.models import Organization
from trato.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)

_SELECT_SESSION_IDS = select(DeviceSession.id).where(DeviceSession.id == any_(bindparam("ids")))
_SELECT_ACTOR = (
    select(
        EventCounter.last_sequence,
        User.id,
        User.org_id,
        User.role,
        User.is_active,
        DeviceSession.id.label("device_session_id"),
        Organization.plan_features,
        Organization.timezone,
    )
    .join_from(DeviceSession, User, User.id == DeviceSession.user_id)
    .join(Organization, Organization.id == User.org_id)
    .join(EventCounter, EventCounter.org_id == User.org_id)
    .where(
        DeviceSession.id == bindparam("device_session_id"), DeviceSession.expires_at > func.now()
    )
    .execution_options(prepare=True)
)


def create_device_session(
    session: Session, user: User, lifetime: timedelta = SESSION_IDLE_TIMEOUT
) -> DeviceSession:
    device_session = DeviceSession(
        org_id=user.org_id, user_id=user.id, expires_at=get_current_time() + lifetime
    )
    session.add(device_session)
    session.flush()
    return device_session


def load_actor(session: Session, device_session_id: UUID) -> Actor:
    """Load the user of `device_session_id`, and note the event sequence that later reads follow."""
    row = fetch_rows(session, _SELECT_ACTOR, {"device_session_id": device_session_id}).first()
    if row is None:
        raise UnauthorizedError("the session was revoked or has expired")
    columns = row._asdict()
    session.info[SEQUENCE_INFO_KEY] = columns.pop("last_sequence")
    return Actor(**columns)


def load_member(session: Session, device_session_id: UUID) -> Actor:
    actor = load_actor(session, device_session_id)
    if not actor.is_active:
        raise ForbiddenError("no_membership", f"user {actor.id} has no active membership")
    return actor


def rotate_refresh_token(session: Session, claims: RefreshClaims) -> DeviceSession | None:
    """Advance the session past `claims.generation`; return None when the token is not usable.

    The previous generation stays valid until its successor is used, and yields that same
    successor, so a lost response does not sign the user out. An older generation means that the
    token was copied, and revokes the session.
    """
    device_session = session.get(DeviceSession, claims.sid, with_for_update=True)
    now = get_current_time()
    if device_session is None or device_session.expires_at <= now:
        return None
    if claims.generation < device_session.refresh_generation - 1:
        revoke_device_session(session, device_session.id)
        return None
    device_session.refresh_generation = claims.generation + 1
    device_session.expires_at = now + SESSION_IDLE_TIMEOUT
    return device_session


def revoke_device_session(session: Session, device_session_id: UUID) -> None:
    """Invalidate the session's tokens and close its sockets."""
    org_id = session.scalar(
        delete(DeviceSession)
        .where(DeviceSession.id == device_session_id)
        .returning(DeviceSession.org_id)
    )
    if org_id is not None:
        notify_feed(session, org_id)


def revoke_user_sessions(session: Session, user: User) -> None:
    """Sign `user` out of every phone and of the console, and close their sockets."""
    for model in (AuthorizationCode, DeviceSession):
        session.execute(delete(model).where(model.user_id == user.id))
    notify_feed(session, user.org_id)


def filter_unrevoked_session_ids(
    session: Session, device_session_ids: Collection[UUID]
) -> set[UUID]:
    return set(session.connection().scalars(_SELECT_SESSION_IDS, {"ids": list(device_session_ids)}))
