from uuid import uuid4

import pytest

from tests.support.times import get_past_time
from tests.support.waiting import run_concurrently


def post_draft(user, conversation_id, **fields):
    draft = {"id": str(uuid4()), "body": "Olá", **fields}
    return user.post(f"/conversations/{conversation_id}/messages", json=draft)


def test_repeated_send_makes_one_row_and_one_provider_call(whatsapp, agent, worker, graph_api):
    conversation_id = whatsapp.receive_text()
    message_id = str(uuid4())

    responses = run_concurrently([lambda: post_draft(agent, conversation_id, id=message_id)] * 3)
    worker.run_queued_tasks()

    assert [response.json()["id"] for response in responses] == [message_id] * 3
    assert len(graph_api.sent_messages) == 1


def test_id_of_a_colleagues_message_is_refused(whatsapp, agent, second_agent):
    conversation_id = whatsapp.receive_text()
    message = second_agent.send_text(conversation_id)

    assert post_draft(agent, conversation_id, id=message["id"]).json()["code"] == "id_conflict"


def test_send_is_refused_when_the_window_is_closed(whatsapp, agent):
    conversation_id = whatsapp.receive_text(sent_at=get_past_time(hours=25))

    assert post_draft(agent, conversation_id).json()["code"] == "window_closed"


@pytest.mark.parametrize("body", [" ", "a" * 4097], ids=["blank", "too_long"])
def test_invalid_body_is_refused(whatsapp, agent, body):
    response = post_draft(agent, whatsapp.receive_text(), body=body)

    assert response.json()["errors"][0]["field"] == "body"


def test_message_pages_continue_from_the_cursor(whatsapp, agent):
    for text in "123":
        conversation_id = whatsapp.receive_text(text)
    path = f"/conversations/{conversation_id}/messages"

    first_page = agent.get_json(path, limit=2)
    second_page = agent.get_json(path, limit=2, cursor=first_page["next_cursor"])

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["3", "2", "1"]
    assert second_page["next_cursor"] is None
