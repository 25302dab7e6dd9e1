from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.crm import (
    Board,
    build_subject_reference,
    create_company,
    get_error,
    list_history,
    list_invalid_fields,
    patch_record,
    run_concurrently,
)
from tests.support.times import get_past_time


@pytest.fixture
def card(agent, board, lead):
    return board.add_card(agent, lead, stage_id=board.stage_ids["Proposta"], value_cents=50_000)


def test_totals_count_and_sum_each_stage(agent, board, card):
    board.add_card(agent, value_cents=10**12)
    board.add_card(agent, value_cents=1)

    assert board.get_totals(agent) == {"Novo": (2, 10**12 + 1), "Proposta": (1, 50_000)}


def test_totals_can_be_limited_to_one_owner(second_agent, board, card):
    board.add_card(second_agent)

    assert board.get_totals(second_agent, owner_id=second_agent.id) == {"Novo": (1, 0)}


def test_stage_is_paged_from_latest_entry(agent, board):
    card_ids = [board.add_card(agent)["id"] for _ in range(3)]
    params = {"stage_id": board.stage_ids["Novo"], "limit": 2}

    first_page = agent.get_json("/cards", **params)
    remaining_ids = agent.list_ids("/cards", **params, cursor=first_page["next_cursor"])

    assert [item["id"] for item in first_page["items"]] + remaining_ids == card_ids[::-1]


def test_move_updates_totals(agent, board, card):
    board.move_card(agent, card, "Negociação")

    assert board.get_totals(agent) == {"Negociação": (1, 50_000)}


def test_move_is_logged_in_history(agent, board, card, lead):
    moved = board.move_card(agent, card, "Negociação").json()

    activity = list_history(agent, lead)[-1]
    assert activity["at"] == moved["stage_entered_at"] != card["stage_entered_at"]
    assert activity["payload"]["from_stage_name"] == "Proposta"
    assert activity["payload"]["to_stage_name"] == "Negociação"


def test_colleague_receives_move(agent, second_agent, board, card):
    moved = board.move_card(agent, card, "Negociação").json()

    assert second_agent.list_event_data("card.moved") == [moved]


def test_one_of_two_concurrent_moves_conflicts_with_the_other(agent, second_agent, board, card):
    responses = run_concurrently(
        lambda: board.move_card(agent, card, "Ganho"),
        lambda: board.move_card(second_agent, card, "Perdido"),
    )

    accepted, rejected = sorted(responses, key=lambda response: response.status_code)
    assert get_error(rejected) == (409, "version_conflict")
    assert rejected.json()["current"] == accepted.json()


def test_replayed_move_is_applied_once(agent, board, card):
    headers = {"Idempotency-Key": str(uuid4())}

    responses = [board.move_card(agent, card, "Ganho", headers) for _ in range(2)]

    assert [response.json()["version"] for response in responses] == [2, 2]


def test_move_to_current_stage_keeps_entry_time(agent, board, card):
    assert board.move_card(agent, card, "Proposta").json() == card | {"version": 2}


@pytest.mark.parametrize(("move_age_hours", "expected_age_hours"), [(3, 3), (9, 5)])
def test_queued_move_keeps_its_time_but_never_precedes_previous_entry(
    agent, board, move_age_hours, expected_age_hours
):
    times = {hours: get_past_time(hours=hours) for hours in (3, 5, 9)}
    card = board.add_card(agent, created_at=times[5].isoformat())

    moved = board.move_card(agent, card, "Ganho", moved_at=times[move_age_hours].isoformat())

    assert datetime.fromisoformat(moved.json()["stage_entered_at"]) == times[expected_age_hours]


def test_lost_reason_lasts_while_card_is_lost(agent, board, card):
    lost = board.move_card(agent, card, "Perdido", lost_reason="Preço").json()
    reopened = board.move_card(agent, lost, "Novo").json()

    assert (lost["lost_reason"], reopened["lost_reason"]) == ("Preço", None)


def test_move_to_other_pipeline_conflicts_with_current_card(runtime, tenant, agent, card):
    response = Board(runtime, tenant).move_card(agent, card, "Ganho")

    assert get_error(response) == (409, "stage_not_in_pipeline")
    assert response.json()["current"] == card


def test_company_is_added_to_pipeline_once(agent, board):
    subject = build_subject_reference(create_company(agent))

    responses = run_concurrently(
        *[lambda: agent.post("/cards", json=board.build_card(**subject))] * 2
    )

    accepted, rejected = sorted(responses, key=lambda response: response.status_code)
    assert get_error(rejected) == (409, "already_in_pipeline")
    assert rejected.json()["current"] == accepted.json()
    assert accepted.json()["subject_name"] == "Clínica Sorriso"


def test_subject_can_be_in_several_pipelines(runtime, tenant, agent, lead, card):
    second_card = Board(runtime, tenant).add_card(agent, lead)

    assert agent.list_items("/cards", subject_id=lead["id"]) == [second_card, card]


def test_queued_card_for_removed_stage_enters_first_stage(agent, board):
    assert board.add_card(agent, stage_id=str(uuid4()))["stage_id"] == board.stage_ids["Novo"]


def test_pipeline_of_other_organization_is_invalid(runtime, other_tenant, agent, lead):
    card = Board(runtime, other_tenant).build_card(**build_subject_reference(lead))

    assert list_invalid_fields(agent.post("/cards", json=card)) == ["pipeline_id"]


def test_owner_must_be_a_colleague(agent, other_manager, card):
    response = patch_record(agent, "/cards", card, owner_id=other_manager.id)

    assert list_invalid_fields(response) == ["owner_id"]
