import pytest

from tests.support.drafts import post_draft
from tests.support.times import get_past_time


@pytest.fixture
def conversation(whatsapp, agent):
    return agent.get_conversation(whatsapp.receive_text("Obrigada", sent_at=get_past_time(hours=2)))


def set_status(user, conversation, status):
    update = {"status": status, "expected_last_inbound_at": conversation["last_inbound_at"]}
    return user.post(f"/conversations/{conversation['id']}/status", json=update).json()


def test_resolved_conversation_moves_to_the_closed_list(agent, conversation):
    set_status(agent, conversation, "closed")

    assert agent.list_ids("/conversations") == []
    assert agent.list_ids("/conversations", status="closed") == [conversation["id"]]


def test_resolved_conversation_moves_to_the_closed_unread_list(agent, manager, conversation):
    set_status(agent, conversation, "closed")

    closed_ids = manager.list_ids("/conversations", filter="unread", status="closed")
    assert closed_ids == [conversation["id"]]
    assert manager.list_ids("/conversations", filter="unread") == []


def test_resolved_conversation_leaves_the_badge(agent, manager, conversation):
    set_status(agent, conversation, "closed")

    assert manager.get_json("/notifications/badge") == {"unread_conversation_count": 0}


@pytest.mark.parametrize("status", ["closed", "pending"])
def test_inbound_message_reopens_with_the_history(whatsapp, agent, conversation, status):
    assert set_status(agent, conversation, status)["status"] == status

    whatsapp.receive_text("Voltei")

    assert agent.list_ids("/conversations", status="open") == [conversation["id"]]
    assert [item["body"] for item in agent.list_messages(conversation["id"])] == [
        "Obrigada",
        "Voltei",
    ]


@pytest.mark.parametrize(
    ("status", "is_note", "expected_status"),
    [("closed", False, "open"), ("closed", True, "closed"), ("pending", False, "pending")],
)
def test_only_a_reply_to_a_closed_conversation_reopens_it(
    agent, conversation, status, is_note, expected_status
):
    set_status(agent, conversation, status)

    post_draft(agent, conversation["id"], is_note=is_note).raise_for_status()

    assert agent.get_conversation(conversation["id"])["status"] == expected_status


def test_wait_restarts_after_a_resolution(whatsapp, agent, conversation):
    set_status(agent, conversation, "closed")

    current = agent.get_conversation(whatsapp.receive_text())

    assert current["unanswered_since"] == current["last_inbound_at"]


def test_reopening_undoes_a_resolution(agent, conversation):
    set_status(agent, conversation, "closed")

    assert set_status(agent, conversation, "open") == conversation


def test_stale_resolution_does_not_hide_a_new_message(whatsapp, agent, conversation):
    whatsapp.receive_text("Mais uma coisa")

    assert set_status(agent, conversation, "closed")["code"] == "customer_replied"


def test_agent_cannot_resolve_a_colleagues_conversation(agent, second_agent, conversation):
    second_agent.claim_conversation(conversation["id"])

    assert set_status(agent, conversation, "closed")["code"] == "not_found"
