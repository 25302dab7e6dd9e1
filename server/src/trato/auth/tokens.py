"""Signed access and refresh tokens."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel

from trato.auth.models import DeviceSession
from trato.core.clock import get_current_time
from trato.core.settings import Settings
from trato.core.signing import decode_token, encode_token


class AccessClaims(BaseModel):
    sub: UUID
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
        access_token=encode_token(settings, access_claims, "access_token"),
        refresh_token=encode_token(settings, refresh_claims, "refresh_token"),
        expires_in=lifetime_seconds,
    )


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    return AccessClaims.model_validate(decode_token(settings, token, "access_token"))


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    return RefreshClaims.model_validate(decode_token(settings, token, "refresh_token"))
