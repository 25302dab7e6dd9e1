"""Background tasks. PostgreSQL holds the pending work; a Celery message only triggers it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

import structlog
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from trato.core.request_ids import get_request_id
from trato.core.runtime import get_session_runtime

logger = structlog.get_logger()


@dataclass(frozen=True)
class TaskDefinition:
    """An entry of a domain's `tasks.TASKS`.

    `function` receives the Runtime, then the ids given to `enqueue_task`. It must be idempotent.
    Celery beat runs a task that has `interval_seconds`.
    """

    name: str
    function: Callable[..., None]
    interval_seconds: float | None = None


@dataclass(frozen=True)
class _TaskCall:
    name: str
    record_ids: tuple[UUID, ...]
    delay_seconds: float | None


def enqueue_task(
    session: Session, name: str, *record_ids: UUID, delay_seconds: float | None = None
) -> None:
    """Send the task `name` to the workers after `session` commits."""
    session.info.setdefault("task_calls", []).append(_TaskCall(name, record_ids, delay_seconds))


@event.listens_for(Session, "after_commit")
def _send_task_calls(session: Session) -> None:
    try:
        for call in dict.fromkeys(session.info.pop("task_calls", [])):
            get_session_runtime(session).celery.send_task(
                call.name,
                args=call.record_ids,
                countdown=call.delay_seconds,
                headers={"request_id": get_request_id()},
            )
    except OperationalError:
        logger.warning("task_broker_unreachable")


@event.listens_for(Session, "after_rollback")
def _discard_task_calls(session: Session) -> None:
    session.info.pop("task_calls", None)
