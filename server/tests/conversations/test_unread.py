from datetime import datetime

from tests.support.times import get_past_time


def test_reading_clears_the_count_of_that_user_only(whatsapp, manager, agent):
    conversation_id = whatsapp.receive_text()

    manager.post(f"/conversations/{conversation_id}/read", json={})

    assert manager.get_conversation(conversation_id)["unread_count"] == 0
    assert agent.get_conversation(conversation_id)["unread_count"] == 1


def test_message_after_the_read_marker_stays_unread(whatsapp, agent):
    conversation_id = whatsapp.receive_text()
    marker = {"through_sequence": agent.list_messages(conversation_id)[0]["sequence"]}
    whatsapp.receive_text()

    response = agent.post(f"/conversations/{conversation_id}/read", json=marker)

    assert response.json()["unread_count"] == 1


def test_read_conversation_stays_unanswered_since_its_oldest_message(whatsapp, agent):
    oldest_time = get_past_time(hours=2)
    whatsapp.receive_text(sent_at=oldest_time)
    conversation_id = whatsapp.receive_text()

    conversation = agent.post(f"/conversations/{conversation_id}/read", json={}).json()

    assert datetime.fromisoformat(conversation["unanswered_since"]) == oldest_time


def test_reply_clears_unanswered_since(whatsapp, agent):
    conversation_id = whatsapp.receive_text()

    agent.send_text(conversation_id)

    assert agent.get_conversation(conversation_id)["unanswered_since"] is None


def test_transfer_makes_unanswered_messages_unread(whatsapp, agent, second_agent):
    conversation_id = whatsapp.receive_text(sent_at=get_past_time(minutes=1))
    agent.claim_conversation(conversation_id)
    agent.send_text(conversation_id)
    whatsapp.receive_text()
    whatsapp.receive_text()

    transfer = {"assignee_id": second_agent.id, "expected_assignee_id": agent.id}
    agent.post(f"/conversations/{conversation_id}/assign", json=transfer)

    assert second_agent.get_conversation(conversation_id)["unread_count"] == 2
