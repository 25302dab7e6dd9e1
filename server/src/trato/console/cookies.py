"""The console's signed cookies: the session and the flash message."""

from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.orm import Session

from trato.auth.service import create_device_session
from trato.core.errors import UnauthorizedError
from trato.core.runtime import get_session_runtime
from trato.core.settings import Settings
from trato.core.signing import decode_token, encode_token
from trato.users.models import User

SESSION_COOKIE = "trato_session"
FLASH_COOKIE = "trato_flash"
SESSION_LIFETIME = timedelta(days=14)

_FLASH_LIFETIME = timedelta(minutes=1)
_COOKIE_PATH = "/console"

FlashKind = Literal["success", "error"]


def start_console_session(response: Response, session: Session, user: User) -> None:
    """Sign `user` in. The cookie names a device session, so it is revoked like the app's tokens."""
    claims = {"sid": str(create_device_session(session, user, SESSION_LIFETIME).id)}
    settings = get_session_runtime(session).settings
    _set_cookie(response, settings, SESSION_COOKIE, claims, SESSION_LIFETIME)


def read_session_id(request: Request, settings: Settings) -> UUID:
    return UUID(_read_cookie(request, settings, SESSION_COOKIE)["sid"])


def set_flash(response: Response, settings: Settings, message: str, kind: FlashKind) -> None:
    claims = {"message": message, "kind": kind}
    _set_cookie(response, settings, FLASH_COOKIE, claims, _FLASH_LIFETIME)


def read_flash(request: Request, settings: Settings) -> dict[str, Any] | None:
    try:
        return _read_cookie(request, settings, FLASH_COOKIE)
    except UnauthorizedError:
        return None


def delete_cookie(response: Response, name: str) -> None:
    response.delete_cookie(name, path=_COOKIE_PATH)


def _read_cookie(request: Request, settings: Settings, name: str) -> dict[str, Any]:
    return decode_token(settings, request.cookies.get(name, ""), name)


def _set_cookie(
    response: Response, settings: Settings, name: str, claims: dict[str, Any], lifetime: timedelta
) -> None:
    response.set_cookie(
        name,
        encode_token(settings, claims, name),
        max_age=int(lifetime.total_seconds()),
        path=_COOKIE_PATH,
        secure=settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )
