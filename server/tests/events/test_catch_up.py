from functools import partial

from tests.support.waiting import run_concurrently
from trato.events import service


def test_conversation_event_carries_the_readers_unread_count(whatsapp, agent, manager):
    manager.post(f"/conversations/{whatsapp.receive_text()}/read", json={})

    assert agent.list_event_data("conversation.updated")[-1]["unread_count"] == 1
    assert manager.list_event_data("conversation.updated")[-1]["unread_count"] == 0


def test_events_of_a_colleagues_conversation_are_hidden(whatsapp, agent, second_agent):
    second_agent.claim_conversation(whatsapp.receive_text())

    assert agent.list_event_data("message.created") == []


def test_user_who_loses_a_conversation_gets_a_removal(whatsapp, agent, second_agent, manager):
    conversation_id = whatsapp.receive_text()

    second_agent.claim_conversation(conversation_id)

    expected = [{"record_type": "conversation", "id": conversation_id}]
    assert agent.list_event_data("record.removed") == expected
    assert manager.list_event_data("record.removed") == []


def test_concurrent_writes_get_consecutive_sequences(manager, agent, second_agent):
    users = [manager, agent, second_agent] * 3
    run_concurrently([partial(user.patch, "/me", json={"status": "away"}) for user in users])

    page = manager.get_json("/events", after_sequence=0)

    sequences = [event["sequence"] for event in page["items"]]
    assert sequences == list(range(1, page["last_sequence"] + 1))


def test_full_page_reports_more_events(manager, monkeypatch):
    monkeypatch.setattr(service, "EVENT_PAGE_SIZE", 2)

    page = manager.get_json("/events", after_sequence=1)

    assert (page["last_sequence"], page["has_more"]) == (3, True)


def test_cursor_ahead_of_the_log_is_expired(manager):
    response = manager.get("/events", params={"after_sequence": 10**30})

    assert (response.status_code, response.json()["code"]) == (410, "cursor_expired")


def test_write_response_states_the_sequence_of_its_own_event(agent):
    sequence_before = int(agent.get("/me").headers["X-Event-Sequence"])

    response = agent.patch("/me", json={"status": "away"})

    assert int(response.headers["X-Event-Sequence"]) == sequence_before + 1
