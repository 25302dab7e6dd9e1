from datetime import timedelta

from sqlalchemy import delete

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition
from trato.idempotency.models import IdempotencyKey, Tombstone

# Longer than SESSION_IDLE_TIMEOUT, because a phone keeps its outbox when its session expires.
REPLAY_RETENTION = timedelta(days=365)


def delete_expired_keys(runtime: Runtime) -> None:
    cutoff_time = get_current_time() - REPLAY_RETENTION
    with runtime.sessions.begin() as session:
        for model in (IdempotencyKey, Tombstone):
            session.execute(delete(model).where(model.created_at < cutoff_time))


TASKS = [TaskDefinition("idempotency.delete_expired", delete_expired_keys, interval_seconds=3600)]
