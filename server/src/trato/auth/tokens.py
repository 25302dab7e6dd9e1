"""Signed access and refresh tokens. Each kind has its own key."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from pydantic import BaseModel

from trato.auth.models import DeviceSession
from trato.core.clock import get_current_time
from trato.core.errors import UnauthorizedError
from trato.core.settings import Settings

_ALGORITHM = "HS256"


class AccessClaims(BaseModel):
    sid: UUID
    exp: datetime


class RefreshClaims(BaseModel):
    sid: UUID
    generation: int


class TokenPair(BaseModel):
    token_type: str
    access_token: str
    refresh_token: str
    expires_in: int


def issue_tokens(settings: Settings, device_session: DeviceSession) -> TokenPair:
    lifetime_seconds = settings.access_token_lifetime_seconds
    access_claims = {
        "sub": str(device_session.user_id),
        "sid": str(device_session.id),
        "exp": get_current_time() + timedelta(seconds=lifetime_seconds),
    }
    refresh_claims = {
        "sid": str(device_session.id),
        "generation": device_session.refresh_generation,
    }
    return TokenPair(
        token_type="Bearer",
        access_token=jwt.encode(access_claims, _load_key(settings, "access_token"), _ALGORITHM),
        refresh_token=jwt.encode(refresh_claims, _load_key(settings, "refresh_token"), _ALGORITHM),
        expires_in=lifetime_seconds,
    )


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    return AccessClaims.model_validate(_decode_token(settings, token, "access_token"))


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    return RefreshClaims.model_validate(_decode_token(settings, token, "refresh_token"))


def _load_key(settings: Settings, token_kind: str) -> jwt.Key:
    return jwt.Key.load(settings.derive_key(token_kind), _ALGORITHM)


def _decode_token(settings: Settings, token: str, token_kind: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _load_key(settings, token_kind), [_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"{token_kind} is invalid or expired") from error
