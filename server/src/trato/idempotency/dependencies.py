"""Replay detection for writes other than creates, which carry the client's `id` instead."""

from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy.dialects.postgresql import insert

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.idempotency.models import IdempotencyKey


def _detect_replay(
    session: DatabaseSession,
    actor: CurrentActor,
    idempotency_key: Annotated[str | None, Header(pattern=r"^[!-~]{1,128}$")] = None,
) -> bool:
    if idempotency_key is None:
        return False
    # The key commits or rolls back with the write. A concurrent duplicate blocks here until then.
    inserted_key = session.scalar(
        insert(IdempotencyKey)
        .values(user_id=actor.id, key=idempotency_key)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.key)
    )
    return inserted_key is None


# When true, the route skips the write and returns the current record.
IsReplay = Annotated[bool, Depends(_detect_replay)]
