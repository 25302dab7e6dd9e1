from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.support.times import get_past_time


@pytest.fixture
def ids(whatsapp, agent, second_agent):
    """Three conversations, newest first: unassigned, the agent's own, and a colleague's."""
    unassigned, own, colleagues = (
        whatsapp.receive_text(wa_id=f"551198765000{index}", sent_at=get_past_time(minutes=index))
        for index in range(3)
    )
    agent.claim_conversation(own)
    second_agent.claim_conversation(colleagues)
    return SimpleNamespace(unassigned=unassigned, own=own, colleagues=colleagues)


def test_manager_sees_every_conversation_newest_first(manager, ids):
    assert manager.list_ids("/conversations") == [ids.unassigned, ids.own, ids.colleagues]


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


def test_channel_filter_lists_only_that_channel(manager, tenant, ids):
    assert len(manager.list_ids("/conversations", channel_id=str(tenant.whatsapp.id))) == 3
    assert manager.list_ids("/conversations", channel_id=str(uuid4())) == []


def test_next_page_starts_after_the_cursor(manager, ids):
    cursor = manager.get_json("/conversations", limit=2)["next_cursor"]

    assert manager.list_ids("/conversations", cursor=cursor) == [ids.colleagues]


def test_unanswered_pages_start_with_the_longest_wait(whatsapp, agent):
    recent_id, oldest_id, answered_id = (
        whatsapp.receive_text(wa_id=f"551199999000{hours}", sent_at=get_past_time(hours=hours))
        for hours in (1, 2, 3)
    )
    agent.send_text(answered_id)

    page = agent.get_json("/conversations", filter="unanswered", limit=1)
    next_ids = agent.list_ids("/conversations", filter="unanswered", cursor=page["next_cursor"])

    assert [page["items"][0]["id"], *next_ids] == [oldest_id, recent_id]
