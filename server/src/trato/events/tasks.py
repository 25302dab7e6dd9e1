from datetime import timedelta

from sqlalchemy import delete, func, select, update

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition
from trato.events.models import EventCounter, StoredEvent

EVENT_RETENTION = timedelta(days=30)


def delete_expired_events(runtime: Runtime) -> None:
    """Delete the events that the previous run marked as pruned, and mark the next ones.

    A reader checks `pruned_sequence` and then selects events. Marking and deleting in one run
    could remove events between those two statements, and the reader would skip them.
    """
    _delete_pruned_events(runtime)
    _advance_pruned_sequences(runtime)


def _delete_pruned_events(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        for counter in session.scalars(select(EventCounter)).all():
            is_pruned = StoredEvent.sequence <= counter.pruned_sequence
            session.execute(delete(StoredEvent).filter_by(org_id=counter.org_id).where(is_pruned))


def _advance_pruned_sequences(runtime: Runtime) -> None:
    with runtime.sessions() as session:
        last_expired_events = session.execute(
            select(StoredEvent.org_id, func.max(StoredEvent.sequence))
            .where(StoredEvent.created_at < get_current_time() - EVENT_RETENTION)
            .group_by(StoredEvent.org_id)
        ).all()
    for org_id, sequence in last_expired_events:
        # One transaction for each counter, because its lock blocks the organization's writes.
        with runtime.sessions.begin() as session:
            session.execute(
                update(EventCounter)
                .where(EventCounter.org_id == org_id, EventCounter.pruned_sequence < sequence)
                .values(pruned_sequence=sequence)
            )


TASKS = [TaskDefinition("events.delete_expired", delete_expired_events, interval_seconds=3600)]
