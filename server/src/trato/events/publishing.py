"""Appends events to the log in the transaction of the write that causes them."""

from typing import Any
from uuid import UUID

import structlog
from pydantic_core import to_json
from redis import RedisError
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from trato.core.runtime import get_session_runtime
from trato.core.settings import Settings
from trato.events.schemas import BaseEvent, RecordReference, RecordRemoved
from trato.idempotency.models import Tombstone

# Key in `Session.info` of the newest event sequence that the session's results include.
SEQUENCE_INFO_KEY = "event_sequence"

# One statement, so that the counter's row lock is held for one round trip before the commit.
_APPEND_EVENTS = text("""
    WITH counter AS (
        UPDATE event_counters SET last_sequence = last_sequence + :event_count
        WHERE org_id = :org_id
        RETURNING org_id, last_sequence - :event_count AS previous_sequence
    )
    INSERT INTO events (org_id, sequence, payload, conversation_id, user_id)
    SELECT org_id, previous_sequence + position, payload, conversation_id, user_id
    FROM counter, jsonb_to_recordset(:events)
        AS item(position int, payload jsonb, conversation_id uuid, user_id uuid)
    RETURNING sequence
""").execution_options(prepare=True)

logger = structlog.get_logger()


def publish_event(
    session: Session,
    org_id: UUID,
    payload: BaseEvent,
    *,
    conversation_id: UUID | None = None,
    user_id: UUID | None = None,
) -> None:
    """Append `payload` to the organization's log when `session` commits.

    `conversation_id` restricts it to users who can see that conversation when they read the
    event, and `user_id` to one user. The caller holds the record's row lock, so that the order
    of a record's events is the order of its changes.
    """
    pending_rows = session.info.setdefault("pending_events", {}).setdefault(org_id, [])
    pending_rows.append(
        {
            "position": len(pending_rows) + 1,
            "payload": payload.model_dump(mode="json", exclude={"sequence"}),
            "conversation_id": conversation_id,
            "user_id": user_id,
        }
    )
    notify_feed(session, org_id)


def publish_removal(
    session: Session,
    org_id: UUID,
    record_type: str,
    record_id: UUID,
    *,
    conversation_id: UUID | None = None,
    user_id: UUID | None = None,
) -> None:
    """Publish that the record was deleted or, with `user_id`, removed for that user only."""
    if user_id is None:
        session.add(Tombstone(org_id=org_id, record_id=record_id))
    payload = RecordRemoved(data=RecordReference(record_type=record_type, id=record_id))
    publish_event(session, org_id, payload, conversation_id=conversation_id, user_id=user_id)


def notify_feed(session: Session, org_id: UUID) -> None:
    """After commit, make the API processes read the organization's events and sessions."""
    session.info.setdefault("notified_org_ids", set()).add(org_id)


def get_feed_channel_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:feeds"


@event.listens_for(Session, "before_commit")
def _append_pending_events(session: Session) -> None:
    rows_by_org_id: dict[UUID, list[dict[str, Any]]] = session.info.pop("pending_events", {})
    for org_id, rows in sorted(rows_by_org_id.items()):
        # The counter is the last lock that a transaction takes, so it is held briefly.
        session.flush()
        parameters = {"org_id": org_id, "event_count": len(rows), "events": to_json(rows).decode()}
        sequences = session.connection().scalars(_APPEND_EVENTS, parameters)
        session.info[SEQUENCE_INFO_KEY] = max(sequences)


@event.listens_for(Session, "after_commit")
def _send_feed_notifications(session: Session) -> None:
    try:
        for org_id in session.info.pop("notified_org_ids", ()):
            runtime = get_session_runtime(session)
            runtime.redis.publish(get_feed_channel_name(runtime.settings), str(org_id))
    except RedisError:
        logger.warning("feed_notification_failed")


@event.listens_for(Session, "after_rollback")
def _discard_pending_events(session: Session) -> None:
    session.info.pop("pending_events", None)
