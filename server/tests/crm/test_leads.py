from uuid import uuid4

import pytest

from tests.support.crm import (
    create_contact,
    create_follow_up,
    create_lead,
    create_note,
    get_error,
    list_history,
    list_invalid_fields,
    patch_record,
    post_record,
    run_concurrently,
)


@pytest.fixture
def reuse_fields(agent):
    return {"contact_id": create_contact(agent)["id"], "reuse_contact_lead": True}


def test_nested_card_enters_first_stage_and_belongs_to_caller(agent, board):
    lead = create_lead(agent, card=board.build_card(value_cents=50_000))

    [card] = agent.list_items("/cards", stage_id=board.stage_ids["Novo"])

    assert (card["subject_id"], card["subject_name"]) == (lead["id"], "Ana Souza")
    assert (card["value_cents"], card["owner_id"], card["version"]) == (50_000, agent.id, 1)


def test_lead_from_conversation_is_linked_to_its_contact(agent, whatsapp):
    conversation = agent.get_conversation(whatsapp.receive_text())

    lead = create_lead(agent, source_conversation_id=conversation["id"])

    assert agent.list_items("/leads", contact_id=conversation["contact_id"]) == [lead]


def test_history_shows_origin_before_entry_into_pipeline(agent, board, whatsapp):
    conversation_id = whatsapp.receive_text()

    lead = create_lead(agent, source_conversation_id=conversation_id, card=board.build_card())

    history = list_history(agent, lead)
    assert [item["kind"] for item in history] == ["message", "origin", "stage_move"]
    assert history[1]["payload"] == {
        "user_id": agent.id,
        "conversation_id": conversation_id,
        "channel_type": "whatsapp",
    }


def test_queued_lead_is_accepted_after_colleague_claims_conversation(agent, second_agent, whatsapp):
    conversation = agent.get_conversation(whatsapp.receive_text())
    second_agent.claim_conversation(conversation["id"])

    lead = create_lead(
        agent, source_conversation_id=conversation["id"], contact_id=conversation["contact_id"]
    )

    assert lead["source_conversation_id"] == conversation["id"]


def test_hidden_conversation_does_not_reveal_its_contact(agent, second_agent, whatsapp):
    conversation_id = whatsapp.receive_text()
    second_agent.claim_conversation(conversation_id)

    response = post_record(agent, "/leads", name="Ana", source_conversation_id=conversation_id)

    assert response.status_code == 404


def test_rejected_card_creates_no_lead(agent, board):
    card = board.build_card(owner_id=str(uuid4()))

    response = post_record(agent, "/leads", name="Ana", card=card)

    assert list_invalid_fields(response) == ["owner_id"]
    assert agent.list_items("/leads") == []


def test_concurrent_replays_create_one_lead_and_one_card(agent, board):
    fields = {"id": str(uuid4()), "card": board.build_card()}

    leads = run_concurrently(*[lambda: create_lead(agent, **fields)] * 4)

    assert agent.list_items("/leads") * 4 == leads
    assert board.get_totals(agent) == {"Novo": (1, 0)}


def test_contact_can_have_a_second_lead(agent):
    contact_id = create_contact(agent)["id"]

    create_lead(agent, "Cozinha", contact_id=contact_id)
    create_lead(agent, "Closet", contact_id=contact_id)

    assert len(agent.list_items("/leads", contact_id=contact_id)) == 2


def test_reuse_adds_card_to_existing_lead(agent, board, reuse_fields):
    existing = create_lead(agent, **reuse_fields)

    lead = create_lead(agent, "Outro nome", **reuse_fields, card=board.build_card())

    assert lead == existing
    assert [card["subject_id"] for card in agent.list_items("/cards")] == [existing["id"]]


def test_concurrent_reuse_creates_one_lead(agent, reuse_fields):
    run_concurrently(*[lambda: create_lead(agent, **reuse_fields)] * 4)

    assert len(agent.list_items("/leads")) == 1


def test_reuse_conflicts_when_any_lead_of_contact_is_in_pipeline(agent, board, reuse_fields):
    card = board.add_card(agent, create_lead(agent, **reuse_fields))
    create_lead(agent, "Mais recente", contact_id=reuse_fields["contact_id"])

    response = post_record(agent, "/leads", name="Ana", **reuse_fields, card=board.build_card())

    assert get_error(response) == (409, "already_in_pipeline")
    assert response.json()["current"] == card


def test_dependent_write_reaches_reused_lead_through_client_id(agent, reuse_fields):
    existing = create_lead(agent, **reuse_fields)
    client_id = str(uuid4())
    create_lead(agent, id=client_id, **reuse_fields)

    note = create_note(agent, {"id": client_id})

    assert note["subject_id"] == existing["id"]


def test_replayed_reuse_removes_optimistic_lead_once(agent, board, reuse_fields):
    existing = create_lead(agent, **reuse_fields)
    fields = {"id": str(uuid4()), "card": board.build_card(), **reuse_fields}

    assert [create_lead(agent, **fields) for _ in range(2)] == [existing] * 2
    assert agent.list_event_data("record.removed") == [{"record_type": "lead", "id": fields["id"]}]


@pytest.mark.parametrize("event_type", ["card.updated", "followup.updated"])
def test_rename_republishes_embedded_name_with_same_version(agent, board, lead, event_type):
    board.add_card(agent, lead)
    create_follow_up(agent, lead)

    patch_record(agent, "/leads", lead, name="Ana Lima")

    record = agent.list_event_data(event_type)[-1]
    assert (record["subject_name"], record["version"]) == ("Ana Lima", 1)


def test_tags_are_trimmed_and_deduplicated(agent):
    assert create_lead(agent, tags=[" VIP ", "vip", "obra"])["tags"] == ["VIP", "obra"]
