import pytest

from tests.support.crm import create_company, get_error
from tests.support.database import backdate_rows, count_rows
from trato.events.models import StoredEvent


@pytest.fixture
def last_expired_sequence(runtime, worker, agent):
    """Expire every event, add one, and run the task twice: it marks first and deletes later."""
    sequence = agent.get_json("/events", after_sequence=0)["last_sequence"]
    backdate_rows(runtime, StoredEvent.created_at, days=2)
    create_company(agent)
    backdate_rows(runtime, StoredEvent.created_at, days=29)
    worker.run_periodic_task("events.delete_expired")
    worker.run_periodic_task("events.delete_expired")
    return sequence


def test_only_expired_events_are_deleted(runtime, last_expired_sequence):
    assert count_rows(runtime, StoredEvent) == 1


def test_cursor_before_a_deleted_event_is_expired(agent, last_expired_sequence):
    response = agent.get("/events", params={"after_sequence": last_expired_sequence - 1})

    assert get_error(response) == (410, "cursor_expired")


def test_cursor_at_the_last_deleted_event_catches_up(agent, last_expired_sequence):
    events = agent.list_items("/events", after_sequence=last_expired_sequence)

    assert [event["record_type"] for event in events] == ["company"]
