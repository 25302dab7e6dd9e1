from uuid import uuid4

import pytest

from dev.webhook_payloads import build_message
from tests.support.crm import get_error
from tests.support.drafts import post_draft
from tests.support.times import get_past_time
from tests.support.waiting import run_concurrently


def test_repeated_send_makes_one_row_and_one_provider_call(whatsapp, agent, worker, graph_api):
    conversation_id = whatsapp.receive_text()
    message_id = str(uuid4())

    responses = run_concurrently([lambda: post_draft(agent, conversation_id, id=message_id)] * 3)
    worker.run_queued_tasks()

    assert [response.json()["id"] for response in responses] == [message_id] * 3
    assert len(graph_api.sent_messages) == 1


def test_send_repeated_after_a_colleagues_claim_is_already_sent(whatsapp, agent, second_agent):
    conversation_id = whatsapp.receive_text()
    message = agent.send_text(conversation_id)
    second_agent.claim_conversation(conversation_id)

    response = post_draft(agent, conversation_id, id=message["id"])

    assert get_error(response) == (409, "already_sent")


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


def test_draft_without_content_is_refused(whatsapp, agent):
    assert post_draft(agent, whatsapp.receive_text(), body=None).status_code == 422


def test_text_is_kept_when_meta_reports_a_closed_window(whatsapp, agent, worker, graph_api):
    conversation_id = whatsapp.receive_text(sent_at=get_past_time(hours=23, minutes=59))
    agent.send_text(conversation_id, "Segue o orçamento")
    worker.run_queued_tasks()

    whatsapp.post_status(graph_api.sent_messages[0], "failed", error_code=131047)

    message = agent.list_messages(conversation_id)[-1]
    assert (message["error"], message["body"]) == ("window_closed", "Segue o orçamento")


def test_reply_quotes_the_providers_message(whatsapp, agent, worker, graph_api):
    question = build_message("text", {"body": "Qual o prazo?"})
    [quoted] = agent.list_messages(whatsapp.receive_messages(question))

    post_draft(agent, quoted["conversation_id"], reply_to_message_id=quoted["id"])
    worker.run_queued_tasks()

    assert graph_api.sent_messages[0]["context"] == {"message_id": question["id"]}


def test_message_of_another_conversation_is_not_quoted(whatsapp, agent):
    [other] = agent.list_messages(whatsapp.receive_text(wa_id="5521999990000"))

    response = post_draft(agent, whatsapp.receive_text(), reply_to_message_id=other["id"])

    assert response.json()["reply_to"] is None


def test_note_is_never_sent(whatsapp, agent, worker, graph_api):
    post_draft(agent, whatsapp.receive_text(), is_note=True).raise_for_status()

    worker.run_periodic_task("messages.enqueue_pending")

    assert graph_api.sent_messages == []


def test_note_is_accepted_on_a_closed_window(whatsapp, agent):
    conversation_id = whatsapp.receive_text(sent_at=get_past_time(hours=25))

    assert post_draft(agent, conversation_id, is_note=True).json()["kind"] == "note"


def test_note_leaves_the_conversation_unanswered(whatsapp, agent):
    conversation_id = whatsapp.receive_text()

    post_draft(agent, conversation_id, is_note=True).raise_for_status()

    assert agent.list_ids("/conversations", filter="unanswered") == [conversation_id]
