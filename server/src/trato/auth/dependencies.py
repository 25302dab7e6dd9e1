"""The FastAPI dependency that authenticates the bearer token."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trato.auth.tokens import AccessClaims, decode_access_token
from trato.core.errors import UnauthorizedError

_bearer_scheme = HTTPBearer(auto_error=False)


async def _decode_bearer_token(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    claims = decode_access_token(request.app.state.runtime.settings, credentials.credentials)
    request.app.state.request_rate_limiter.count_request(claims.sub)
    return claims


BearerClaims = Annotated[AccessClaims, Depends(_decode_bearer_token)]
