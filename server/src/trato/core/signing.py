"""Signed claims (JWT). Each token kind has its own key, so no token is valid as another kind."""

import hashlib
import math
import time
from functools import lru_cache
from typing import Any

import jwt

from trato.core.errors import UnauthorizedError
from trato.core.settings import Settings

_ALGORITHM = "HS256"


def encode_token(settings: Settings, claims: dict[str, Any], token_kind: str) -> str:
    return jwt.encode(claims, _load_key(settings.derive_key(token_kind)), _ALGORITHM)


def decode_token(settings: Settings, token: str, token_kind: str) -> dict[str, Any]:
    try:
        claims = _verify_token(token, settings.derive_key(token_kind))
        # The token may have expired since its claims were cached.
        if claims.get("exp", math.inf) <= time.time():
            raise jwt.ExpiredSignatureError
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"{token_kind} is invalid or expired") from error
    return dict(claims)


def hash_token(token: str) -> str:
    """Return the digest that stands for the high-entropy `token` in storage."""
    return hashlib.sha256(token.encode()).hexdigest()


@lru_cache(maxsize=2048)
def _verify_token(token: str, key: bytes) -> dict[str, Any]:
    return jwt.decode(token, _load_key(key), [_ALGORITHM])


def _load_key(key: bytes) -> jwt.Key:
    return jwt.Key.load(key, _ALGORITHM)
