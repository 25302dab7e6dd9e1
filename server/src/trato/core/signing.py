"""Signed claims (JWT). Each token kind has its own key, so no token is valid as another kind."""

import hashlib
from typing import Any

import jwt

from trato.core.errors import UnauthorizedError
from trato.core.settings import Settings

_ALGORITHM = "HS256"


def encode_token(settings: Settings, claims: dict[str, Any], token_kind: str) -> str:
    return jwt.encode(claims, _load_key(settings, token_kind), _ALGORITHM)


def decode_token(settings: Settings, token: str, token_kind: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _load_key(settings, token_kind), [_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"{token_kind} is invalid or expired") from error


def hash_token(token: str) -> str:
    """Return the digest that stands for the high-entropy `token` in storage."""
    return hashlib.sha256(token.encode()).hexdigest()


def _load_key(settings: Settings, token_kind: str) -> jwt.Key:
    return jwt.Key.load(settings.derive_key(token_kind), _ALGORITHM)
