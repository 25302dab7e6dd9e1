"""FastAPI dependencies that authenticate the bearer token."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trato.auth.actor import Actor
from trato.auth.service import load_actor
from trato.auth.tokens import AccessClaims, decode_access_token
from trato.core.dependencies import DatabaseSession
from trato.core.errors import ForbiddenError, UnauthorizedError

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


def _load_signed_in_actor(claims: BearerClaims, session: DatabaseSession) -> Actor:
    return load_actor(session, claims.sid)


# A user who may lack a membership.
SignedInActor = Annotated[Actor, Depends(_load_signed_in_actor)]


def _load_member(claims: BearerClaims, session: DatabaseSession) -> Actor:
    actor = load_actor(session, claims.sid)
    if not actor.is_active:
        raise ForbiddenError("no_membership", f"user {actor.id} has no active membership")
    return actor


CurrentActor = Annotated[Actor, Depends(_load_member)]
