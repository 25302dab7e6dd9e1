import pytest

from tests.support.crm import (
    build_subject_reference,
    complete_follow_up,
    create_company,
    create_follow_up,
    create_lead,
    create_note,
    list_history,
    patch_record,
)
from tests.support.times import get_past_time


@pytest.fixture
def lead(agent, whatsapp):
    return create_lead(agent, source_conversation_id=whatsapp.receive_text("Quero um orçamento"))


def list_message_bodies(user, subject):
    return [item["payload"]["body"] for item in list_history(user, subject, "message")]


def test_history_merges_every_kind_in_time_order(agent, board, lead):
    create_note(agent, lead)
    board.add_card(agent, lead)
    complete_follow_up(agent, create_follow_up(agent, lead))
    create_follow_up(agent, lead)

    history = list_history(agent, lead)

    assert [item["kind"] for item in history] == [
        "message",
        "origin",
        "note",
        "stage_move",
        "followup_done",
    ]
    assert agent.list_event_data("activity.updated") == history[1:]


def test_pages_neither_skip_nor_repeat_entries_with_one_time(agent, board, whatsapp, lead):
    time = get_past_time(minutes=5)
    board.add_card(agent, lead, created_at=time.isoformat())
    for text in ["1", "2", "3"]:
        whatsapp.receive_text(text, sent_at=time)
        create_note(agent, lead, created_at=time.isoformat())
    params = {**build_subject_reference(lead), "limit": 1}

    pages = [agent.get_json("/activities", **params)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(agent.get_json("/activities", **params, cursor=cursor))

    assert [page["items"][0] for page in reversed(pages)] == list_history(agent, lead)
    assert list_message_bodies(agent, lead)[:3] == ["1", "2", "3"]


def test_history_omits_messages_that_user_may_not_see(agent, second_agent, manager, lead):
    second_agent.claim_conversation(lead["source_conversation_id"])

    assert list_message_bodies(agent, lead) == []
    assert list_message_bodies(manager, lead) == ["Quero um orçamento"]


def test_company_history_has_messages_of_its_contacts_only(agent, whatsapp, lead):
    company = create_company(agent)
    conversation = agent.get_conversation(whatsapp.receive_text("Bom dia", wa_id="5521988887777"))

    patch_record(agent, "/contacts", conversation["contact"], company_id=company["id"])

    assert list_message_bodies(agent, company) == ["Bom dia"]


def test_message_has_a_separate_entry_for_lead_and_its_company(agent, lead):
    company = create_company(agent)
    patch_record(agent, "/leads", lead, company_id=company["id"])

    [lead_entry], [company_entry] = (
        list_history(agent, item, "message") for item in (lead, company)
    )

    assert lead_entry["payload"] == company_entry["payload"]
    assert lead_entry["id"] != company_entry["id"]


def test_history_shows_edited_note(agent, lead):
    patch_record(agent, "/notes", create_note(agent, lead), body="Corrigido")

    assert [item["payload"]["body"] for item in list_history(agent, lead, "note")] == ["Corrigido"]


def test_undo_removes_entry_of_follow_up(agent, lead):
    follow_up = complete_follow_up(agent, create_follow_up(agent, lead))

    patch_record(agent, "/follow-ups", follow_up, done_at=None)

    assert list_history(agent, lead, "followup_done") == []
    assert agent.list_event_data("record.removed") == [
        {"record_type": "activity", "id": follow_up["id"]}
    ]


def test_other_organization_cannot_read_history(other_manager, lead):
    assert other_manager.get("/activities", params=build_subject_reference(lead)).status_code == 404
