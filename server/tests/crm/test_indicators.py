from datetime import datetime

import pytest

from tests.support.crm import complete_follow_up, create_follow_up, get_error
from tests.support.times import get_past_time


@pytest.fixture
def _add_team_records(manager, agent, whatsapp, board, lead):
    """Give the manager and the agent the same records, and add an unassigned conversation."""
    old_time = get_past_time(minutes=61)
    whatsapp.receive_text(sent_at=old_time)
    for area_code, user in [(21, manager), (31, agent)]:
        conversation_ids = [
            whatsapp.receive_text(wa_id=f"55{area_code}98888000{index}", sent_at=sent_at)
            for index, sent_at in enumerate([old_time, old_time, get_past_time(minutes=59)])
        ]
        for conversation_id in conversation_ids:
            user.claim_conversation(conversation_id)
        user.send_text(conversation_ids[0])
        manager.post(f"/conversations/{conversation_ids[0]}/read", json={})
        create_follow_up(user, lead, due_in_hours=-1)
        create_follow_up(user, lead, due_in_hours=1)
        complete_follow_up(user, create_follow_up(user, lead, due_in_hours=-1))
        for stage_name in ["Ganho", "Perdido"]:
            board.move_card(user, board.add_card(user), stage_name)


@pytest.mark.usefixtures("_add_team_records")
def test_agent_who_owns_nothing_sees_zeros(second_agent):
    assert list(second_agent.get_json("/indicators").values()) == [0] * 5


@pytest.mark.usefixtures("_add_team_records")
@pytest.mark.parametrize(
    ("scope", "expected"), [("mine", [3, 2, 1, 1, 1]), ("team", [7, 5, 3, 2, 2])]
)
def test_each_indicator_counts_its_list(manager, scope, expected):
    owner = {"owner_id": manager.id} if scope == "mine" else {}
    lists = {
        name: manager.list_items("/indicators/conversations", indicator=name, scope=scope)
        for name in ["open_conversations", "unread_conversations", "unanswered_conversations"]
    }
    lists["overdue_follow_ups"] = manager.list_items(
        "/follow-ups", is_open=True, due_before=get_past_time().isoformat(), **owner
    )
    lists["won_this_month"] = manager.list_items("/cards", won_this_month=True, **owner)

    indicators = manager.get_json("/indicators", scope=scope)

    assert [indicators[name] for name in lists] == expected
    assert [len(items) for items in lists.values()] == expected


def test_team_scope_needs_manager(agent):
    response = agent.get("/indicators", params={"scope": "team"})

    assert get_error(response) == (403, "manager_required")


@pytest.mark.parametrize(
    ("current_time", "expected"), [("2027-02-01T02:59Z", 1), ("2027-02-01T03:00Z", 0)]
)
def test_month_ends_in_time_zone_of_organization(monkeypatch, agent, board, current_time, expected):
    for module_name in ["trato.core.schemas", "trato.cards.won"]:
        monkeypatch.setattr(
            f"{module_name}.get_current_time", lambda: datetime.fromisoformat(current_time)
        )
    card = board.add_card(agent, created_at="2026-12-01T12:00Z")

    board.move_card(agent, card, "Ganho", moved_at="2027-02-01T00:49Z").raise_for_status()

    assert agent.get_json("/indicators")["won_this_month"] == expected
