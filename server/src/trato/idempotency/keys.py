"""Replay detection for writes other than creates, which carry the client's `id` instead."""

from typing import Annotated

from fastapi import Header
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.idempotency.models import IdempotencyKey

IdempotencyKeyHeader = Annotated[str | None, Header(pattern=r"^[!-~]{1,128}$")]

_INSERT_KEY = (
    insert(IdempotencyKey)
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.key)
    .execution_options(prepare=True)
)


def claim_idempotency_key(session: Session, actor: Actor, key: str | None) -> bool:
    """Return False for a replay, whose route skips the write and returns the current record."""
    if key is None:
        return True
    # The key commits or rolls back with the write. A concurrent duplicate blocks here until then.
    return session.connection().scalar(_INSERT_KEY, {"user_id": actor.id, "key": key}) is not None
