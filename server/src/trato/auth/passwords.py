"""Password hashing and rate-limited verification."""

from pwdlib import PasswordHash
from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.core.rate_limits import enforce_rate_limit, reset_rate_limit
from trato.core.settings import Settings
from trato.users.models import User
from trato.users.service import normalize_email

ACCOUNT_ATTEMPT_LIMIT = "10 per 15 minutes"
ADDRESS_ATTEMPT_LIMIT = "100 per 15 minutes"
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 1024

_hasher = PasswordHash.recommended()


def hash_password(password: str) -> str:
    return _hasher.hash(password)


def verify_credentials(
    session: Session, settings: Settings, *, email: str, password: str, client_address: str
) -> User | None:
    """Return the user with `email` and `password`. Raise RateLimitedError past either limit."""
    email = normalize_email(email)
    enforce_rate_limit(settings, ADDRESS_ATTEMPT_LIMIT, "sign_in_address", client_address)
    enforce_rate_limit(settings, ACCOUNT_ATTEMPT_LIMIT, "sign_in_account", email)
    user = session.scalar(
        select(User).where(User.email == email).order_by(User.is_active.desc()).limit(1)
    )
    if user is None:
        # Equal work for an unknown e-mail, so that response time does not reveal who has a login.
        hash_password(password)
        return None
    if not _hasher.verify(password, user.password_hash):
        return None
    clear_sign_in_attempts(settings, email)
    return user


def clear_sign_in_attempts(settings: Settings, email: str) -> None:
    reset_rate_limit(settings, ACCOUNT_ATTEMPT_LIMIT, "sign_in_account", email)
