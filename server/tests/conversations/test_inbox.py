from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.support.times import get_past_time


@pytest.fixture
def ids(whatsapp, agent, second_agent):
    """Three conversations, newest first: unassigned, the agent's own, and a colleague's."""
    unassigned, own, colleagues = (
        whatsapp.receive_text(wa_id=f"551198765000{index}", sent_at=get_past_time(minutes=index))
        for index in (1, 2, 3)
    )
    agent.claim_conversation(own)
    second_agent.claim_conversation(colleagues)
    return SimpleNamespace(unassigned=unassigned, own=own, colleagues=colleagues)


def test_manager_sees_every_conversation_newest_first(manager, ids):
    assert manager.list_ids("/conversations") == [ids.unassigned, ids.own, ids.colleagues]


def test_listed_conversation_equals_the_one_fetched_by_id(agent, ids):
    assert agent.list_items("/conversations", filter="mine") == [agent.get_conversation(ids.own)]


def test_agent_sees_own_and_unassigned_conversations(agent, ids):
    assert agent.list_ids("/conversations") == [ids.unassigned, ids.own]


def test_another_organization_sees_no_conversation(other_manager, ids):
    assert other_manager.list_ids("/conversations") == []


@pytest.mark.parametrize("suffix", ["", "/messages"])
def test_colleagues_conversation_is_not_found(agent, ids, suffix):
    assert agent.get(f"/conversations/{ids.colleagues}{suffix}").status_code == 404


def test_mine_filter_lists_own_conversations(agent, ids):
    assert agent.list_ids("/conversations", filter="mine") == [ids.own]


def test_unassigned_filter_lists_unassigned_conversations(agent, ids):
    assert agent.list_ids("/conversations", filter="unassigned") == [ids.unassigned]


def test_unread_filter_omits_read_conversations(agent, ids):
    agent.post(f"/conversations/{ids.unassigned}/read", json={})

    assert agent.list_ids("/conversations", filter="unread") == [ids.own]


def test_unread_filter_sorts_by_the_newest_message(manager, second_agent, ids):
    second_agent.send_text(ids.colleagues)

    unread_ids = manager.list_ids("/conversations", filter="unread")

    assert unread_ids == [ids.colleagues, ids.unassigned, ids.own]


def test_unread_filter_lists_a_conversation_that_a_colleague_released(agent, second_agent, ids):
    release = {"assignee_id": None, "expected_assignee_id": second_agent.id}
    second_agent.post(f"/conversations/{ids.colleagues}/assign", json=release)

    assert ids.colleagues in agent.list_ids("/conversations", filter="unread")


def test_channel_filter_lists_only_that_channel(manager, tenant, ids):
    assert len(manager.list_ids("/conversations", channel_id=str(tenant.whatsapp.id))) == 3
    assert manager.list_ids("/conversations", channel_id=str(uuid4())) == []


@pytest.mark.parametrize("inbox_filter", ["all", "unread"])
def test_next_page_starts_after_the_cursor(manager, ids, inbox_filter):
    cursor = manager.get_json("/conversations", filter=inbox_filter, limit=2)["next_cursor"]

    next_ids = manager.list_ids("/conversations", filter=inbox_filter, cursor=cursor)

    assert next_ids == [ids.colleagues]


def test_unanswered_pages_start_with_the_longest_wait(whatsapp, agent):
    recent_id, oldest_id, answered_id = (
        whatsapp.receive_text(wa_id=f"551199999000{hours}", sent_at=get_past_time(hours=hours))
        for hours in (1, 2, 3)
    )
    agent.send_text(answered_id)

    page = agent.get_json("/conversations", filter="unanswered", limit=1)
    next_ids = agent.list_ids("/conversations", filter="unanswered", cursor=page["next_cursor"])

    assert [page["items"][0]["id"], *next_ids] == [oldest_id, recent_id]
