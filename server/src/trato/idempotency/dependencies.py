"""Replay detection for writes other than creates, which carry the client's `id` instead."""

from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy.dialects.postgresql import insert

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.idempotency.models import IdempotencyKey

_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


def _detect_replay(
    session: DatabaseSession,
    actor: CurrentActor,
    idempotency_key: Annotated[str | None, Header(pattern=r"^[!-~]{1,128}$")] = None,
) -> bool:
    if idempotency_key is None:
        return False
    # The key commits or rolls back with the write. A concurrent duplicate blocks here until then.
    parameters = {"user_id": actor.id, "key": idempotency_key}
    return session.connection().scalar(_INSERT_KEY, parameters) is None


# When true, the route skips the write and returns the current record.
IsReplay = Annotated[bool, Depends(_detect_replay)]
