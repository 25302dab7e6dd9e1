from tests.support.crm import complete_follow_up, create_follow_up, patch_record
from tests.support.times import get_past_time


def list_overdue_ids(user, **params):
    due_before = get_past_time().isoformat()
    return user.list_ids("/follow-ups", is_open=True, due_before=due_before, **params)


def test_completed_follow_up_is_not_overdue(agent, lead):
    follow_up = complete_follow_up(agent, create_follow_up(agent, lead, due_in_hours=-1))

    assert list_overdue_ids(agent) == []
    assert agent.list_items("/follow-ups", is_open=False) == [follow_up]


def test_undo_makes_follow_up_overdue_again(agent, lead):
    follow_up = complete_follow_up(agent, create_follow_up(agent, lead, due_in_hours=-1))

    patch_record(agent, "/follow-ups", follow_up, done_at=None)

    assert list_overdue_ids(agent) == [follow_up["id"]]


def test_rescheduled_follow_up_becomes_upcoming(agent, lead):
    follow_up = create_follow_up(agent, lead, due_in_hours=-1)

    patch_record(agent, "/follow-ups", follow_up, due_at=get_past_time(days=-1).isoformat())

    assert list_overdue_ids(agent) == []
    assert agent.list_ids("/follow-ups", due_from=get_past_time().isoformat()) == [follow_up["id"]]


def test_list_is_ordered_by_due_time_and_filtered_by_owner(agent, second_agent, lead):
    own = create_follow_up(agent, lead, due_in_hours=-1)
    delegated = create_follow_up(agent, lead, due_in_hours=-2, owner_id=second_agent.id)

    assert list_overdue_ids(agent) == [delegated["id"], own["id"]]
    assert list_overdue_ids(agent, owner_id=agent.id) == [own["id"]]


def test_card_is_republished_with_next_open_follow_up_and_same_version(agent, board, lead):
    board.add_card(agent, lead)

    later = create_follow_up(agent, lead, due_in_hours=48)
    earlier = create_follow_up(agent, lead, due_in_hours=2)
    complete_follow_up(agent, earlier)
    agent.delete(f"/follow-ups/{later['id']}")

    cards = agent.list_event_data("card.updated")
    expected_times = [None, later["due_at"], earlier["due_at"], later["due_at"], None]
    assert [card["next_follow_up_at"] for card in cards] == expected_times
    assert {card["version"] for card in cards} == {1}
