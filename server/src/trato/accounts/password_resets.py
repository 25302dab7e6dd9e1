"""Password reset links. A token is bound to the password hash, so it works once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from trato.accounts.errors import LinkExpiredError
from trato.auth.actor import Actor
from trato.auth.passwords import clear_sign_in_attempts, hash_password
from trato.auth.service import revoke_user_sessions
from trato.core.clock import get_current_time
from trato.core.errors import ForbiddenError, UnauthorizedError
from trato.core.rate_limits import enforce_rate_limit
from trato.core.records import load_record
from trato.core.runtime import Runtime, get_session_runtime
from trato.core.settings import Settings
from trato.core.signing import decode_token, encode_token, hash_token
from trato.mail.service import Email, send_email
from trato.users.models import Role, User
from trato.users.service import find_active_user

RESET_LINK_LIFETIME = timedelta(hours=1)
ACCOUNT_REQUEST_LIMIT = "3 per hour"
ADDRESS_REQUEST_LIMIT = "20 per hour"

_TOKEN_KIND = "password_reset"


def build_reset_link(settings: Settings, user: User, manager_id: UUID | None = None) -> str:
    """Return a link for `user`. With `manager_id`, it works only while that user is a manager."""
    claims = {
        "sub": str(user.id),
        "password_digest": hash_token(user.password_hash),
        "exp": get_current_time() + RESET_LINK_LIFETIME,
    }
    if manager_id:
        claims["manager_id"] = str(manager_id)
    token = encode_token(settings, claims, _TOKEN_KIND)
    return f"{settings.public_url}/account/new-password?token={token}"


def create_colleague_reset_link(session: Session, actor: Actor, user_id: UUID) -> str:
    """Return a link for `actor` to pass on. It is allowed only on a server that sends no mail."""
    actor.require_manager()
    settings = get_session_runtime(session).settings
    if settings.smtp_url:
        raise ForbiddenError("forbidden", "smtp_url is set, so reset links are only mailed")
    return build_reset_link(settings, load_record(session, actor.org_id, User, user_id), actor.id)


def enforce_reset_request_limits(settings: Settings, email: str, client_address: str) -> None:
    enforce_rate_limit(settings, ADDRESS_REQUEST_LIMIT, "password_reset_address", client_address)
    enforce_rate_limit(settings, ACCOUNT_REQUEST_LIMIT, "password_reset_account", email)


def send_reset_email(runtime: Runtime, email: str) -> None:
    """Mail a link if `email` has an active user. Call it after responding, to hide the timing."""
    with runtime.sessions() as session:
        user = find_active_user(session, email)
    if user is None:
        return
    body = (
        f"Olá, {user.name}!\n\nAbra este link para criar uma nova senha no Trato:\n"
        f"{build_reset_link(runtime.settings, user)}\n\n"
        "O link vale por 1 hora. Se não foi você quem pediu, ignore esta mensagem: "
        "a sua senha continua a mesma.\n"
    )
    send_email(runtime.settings, Email(user.email, "Crie uma nova senha no Trato", body))


def lock_user_by_reset_token(session: Session, token: str) -> User:
    try:
        claims = decode_token(get_session_runtime(session).settings, token, _TOKEN_KIND)
    except UnauthorizedError as error:
        raise LinkExpiredError(_TOKEN_KIND) from error
    user = session.get_one(User, UUID(claims["sub"]), with_for_update={"key_share": True})
    if not user.is_active or hash_token(user.password_hash) != claims["password_digest"]:
        raise LinkExpiredError(_TOKEN_KIND)
    if "manager_id" in claims:
        manager = session.get_one(User, UUID(claims["manager_id"]))
        if not manager.is_active or manager.role != Role.MANAGER:
            raise LinkExpiredError(_TOKEN_KIND)
    return user


def reset_password(session: Session, user: User, password: str) -> None:
    """Replace the password of the locked `user`, and sign every device out."""
    user.password_hash = hash_password(password)
    revoke_user_sessions(session, user)
    clear_sign_in_attempts(get_session_runtime(session).settings, user.email)
