"""FastAPI dependencies that authenticate the console's cookie and refuse forged requests."""

import hmac
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from trato.auth.actor import Actor
from trato.auth.service import load_actor
from trato.console.cookies import read_session_id
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.errors import ForbiddenError, UnauthorizedError
from trato.core.settings import Settings


def compute_csrf_token(settings: Settings, device_session_id: UUID) -> str:
    return hmac.digest(settings.derive_key("csrf"), device_session_id.bytes, "sha256").hex()


async def _verify_cookie_and_csrf_token(
    request: Request, runtime: CurrentRuntime
) -> AsyncIterator[UUID]:
    device_session_id = read_session_id(request, runtime.settings)
    # Leaving the context deletes the temporary files of uploads.
    async with request.form() as form:
        received_token = str(form.get("csrf_token")).encode()
        expected_token = compute_csrf_token(runtime.settings, device_session_id).encode()
        if request.method != "GET" and not hmac.compare_digest(received_token, expected_token):
            raise ForbiddenError("csrf_failed", "csrf_token does not match the session")
        yield device_session_id


def _load_manager(
    # The body is read first, so that a slow upload holds no database connection.
    device_session_id: Annotated[UUID, Depends(_verify_cookie_and_csrf_token)],
    session: DatabaseSession,
) -> Actor:
    actor = load_actor(session, device_session_id)
    if not actor.is_active:
        raise UnauthorizedError(f"user {actor.id} has no active membership")
    actor.require_manager()
    return actor


CurrentManager = Annotated[Actor, Depends(_load_manager)]


def create_console_router(prefix: str = "") -> APIRouter:
    """Return a router under /console`prefix` whose every route requires `CurrentManager`."""
    return APIRouter(
        prefix=f"/console{prefix}", dependencies=[Depends(_load_manager)], include_in_schema=False
    )
