from uuid import UUID, uuid4

import pytest

from tests.support.assistant import ask_question, post_conversation_request, post_question
from tests.support.crm import create_contact, create_lead, get_error
from tests.support.waiting import run_concurrently
from trato.assistant.erasure import erase_assistant_messages


def list_history_texts(user):
    return [message["text"] for message in user.list_items("/assistant/messages")]


@pytest.fixture
def erase_messages(runtime, tenant):
    def erase_messages(record_ids=(), names=()):
        with runtime.sessions.begin() as session:
            org_id = tenant.organization.id
            erase_assistant_messages(session, org_id, list(map(UUID, record_ids)), names)

    return erase_messages


def test_history_lists_the_answer_before_its_question(agent):
    answer = ask_question(agent, "leads parados")
    question = answer.pop("question")

    assert agent.list_items("/assistant/messages") == [answer, question]


def test_history_and_its_events_belong_to_one_user(manager, agent):
    ask_question(agent, "leads parados")

    assert len(agent.list_event_data("assistant_message.created")) == 2
    assert manager.list_event_data("assistant_message.created") == []
    assert list_history_texts(manager) == []


def test_concurrent_requests_with_one_id_store_one_answer(agent):
    question_id = str(uuid4())

    answers = run_concurrently([lambda: ask_question(agent, "leads parados", id=question_id)] * 3)

    assert len({answer["id"] for answer in answers}) == 1
    assert len(list_history_texts(agent)) == 2


def test_id_of_a_colleagues_question_returns_409(manager, agent):
    question_id = ask_question(manager, "ranking")["question"]["id"]

    assert get_error(post_question(agent, "ranking", id=question_id)) == (409, "id_conflict")


@pytest.mark.parametrize("text", ["", "   ", "a" * 501, "leads\x00"])
def test_invalid_question_returns_422(agent, text):
    assert post_question(agent, text).status_code == 422


@pytest.mark.parametrize(
    "text", ["🙂", "9" * 500, "parados há 9999 anos", "top ² ٣", "a " * 250, "%_\\"]
)
def test_unusual_question_is_declined(agent, text):
    assert ask_question(agent, text)["query_names"] == []


def test_every_route_requires_the_plan_feature(other_manager):
    responses = [
        other_manager.get("/assistant/messages"),
        post_question(other_manager, "leads parados"),
        post_conversation_request(other_manager, "summarize", uuid4()),
        post_conversation_request(other_manager, "suggest", uuid4()),
    ]

    assert set(map(get_error, responses)) == {(403, "plan_feature_required")}


def test_erasure_by_contact_deletes_an_answer_about_its_lead(agent, erase_messages):
    contact = create_contact(agent)
    create_lead(agent, contact_id=contact["id"])
    ask_question(agent, "leads novos")
    unrelated_answer = ask_question(agent, "follow-ups")

    erase_messages([contact["id"]])

    assert list_history_texts(agent) == [unrelated_answer["text"], "follow-ups"]


def test_erasure_by_contact_deletes_an_answer_about_its_conversation(
    agent, whatsapp, erase_messages
):
    conversation = agent.get_conversation(whatsapp.receive_text())
    ask_question(agent, "quem está esperando?")

    erase_messages([conversation["contact_id"]])

    assert list_history_texts(agent) == []


def test_erasure_by_name_deletes_a_declined_question(agent, erase_messages):
    ask_question(agent, "qual o CPF da conceicao silva?")
    ask_question(agent, "qual o CPF da Conceição Silvano?")

    erase_messages(names=["Conceição Silva"])

    assert list_history_texts(agent)[1:] == ["qual o CPF da Conceição Silvano?"]


def test_erasure_replaces_the_events_with_removals(agent, erase_messages):
    lead = create_lead(agent)
    answer = ask_question(agent, "leads novos")

    erase_messages([lead["id"]])

    assert agent.list_event_data("assistant_message.created") == []
    removed_ids = {item["id"] for item in agent.list_event_data("record.removed")}
    assert removed_ids == {answer["id"], answer["question"]["id"]}
