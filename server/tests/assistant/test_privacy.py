import pytest

from dev.fakes.language_model import build_completion, build_tool_completion
from tests.support.assistant import (
    ask_question,
    list_cited_labels,
    post_conversation_request,
)
from tests.support.crm import Board, create_follow_up, create_lead, get_error
from tests.support.times import get_past_time
from trato.assistant.queries.registry import QUERIES

UNANSWERED_QUESTION = "quem está esperando resposta?"


@pytest.fixture
def colleague_conversation(whatsapp, second_agent):
    conversation_id = whatsapp.receive_text(name="Ana Souza", sent_at=get_past_time(hours=23))
    return second_agent.claim_conversation(conversation_id).json()


@pytest.fixture
def foreign_lead(runtime, other_tenant, other_manager):
    lead = create_lead(other_manager, "Zuleica Prado")
    created_at = get_past_time(days=30).isoformat()
    Board(runtime, other_tenant).add_card(other_manager, lead, created_at=created_at)
    create_follow_up(other_manager, lead)
    return lead


@pytest.fixture(params=["builtin", "language_model"])
def _use_each_engine(request):
    if request.param == "language_model":
        request.getfixturevalue("language_model")


def get_tool_result(user, language_model, name, arguments):
    language_model.replies = [build_tool_completion(name, arguments), build_completion("Pronto.")]
    ask_question(user, "pergunta")
    return language_model.requests[-1].messages[-1].content


@pytest.mark.parametrize(
    "question", [UNANSWERED_QUESTION, "janelas fechando", "resumo da Ana Souza"]
)
def test_only_those_who_see_a_conversation_get_it_cited(
    manager, agent, colleague_conversation, question
):
    assert colleague_conversation["id"] in ask_question(manager, question)["cited_ids"]
    assert colleague_conversation["id"] not in ask_question(agent, question)["cited_ids"]


@pytest.mark.usefixtures("colleague_conversation")
def test_naming_the_colleague_reveals_nothing(agent):
    assert list_cited_labels(agent, "conversas da Carla sem resposta") == []


@pytest.mark.usefixtures("_use_each_engine")
@pytest.mark.parametrize("operation", ["summarize", "suggest"])
def test_colleagues_conversation_returns_404(agent, colleague_conversation, operation):
    response = post_conversation_request(agent, operation, colleague_conversation["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("foreign_lead")
@pytest.mark.parametrize(
    "question", ["leads parados", "leads novos", "follow-ups da equipe", "resumo da Zuleica Prado"]
)
def test_another_organizations_record_is_not_in_an_answer(manager, question):
    assert "Zuleica" not in ask_question(manager, question)["text"]


@pytest.mark.parametrize("id_field", ["id", "contact_id"])
def test_model_cannot_read_a_colleagues_conversation_by_id(
    manager, agent, language_model, colleague_conversation, id_field
):
    call = ("get_record_summary", {"record_id": colleague_conversation[id_field]})

    assert "WhatsApp" in get_tool_result(manager, language_model, *call)
    assert "WhatsApp" not in get_tool_result(agent, language_model, *call)


def test_model_cannot_read_another_organizations_record_by_id(
    manager, language_model, foreign_lead
):
    arguments = {"record_id": foreign_lead["id"]}

    result = get_tool_result(manager, language_model, "get_record_summary", arguments)

    assert result.startswith('{"error":"Não encontrei')


def test_no_tool_returns_a_hidden_record(
    agent, language_model, colleague_conversation, foreign_lead
):
    results = "".join(get_tool_result(agent, language_model, name, {}) for name in QUERIES)

    assert colleague_conversation["id"] not in results
    assert foreign_lead["id"] not in results


class TestStoredAnswerAfterAColleagueClaimsTheConversation:
    @pytest.fixture
    def answer(self, agent, second_agent, whatsapp):
        conversation_id = whatsapp.receive_text(name="Ana Souza")
        answer = ask_question(agent, UNANSWERED_QUESTION)
        assert "Ana Souza" in answer["text"]
        second_agent.claim_conversation(conversation_id)
        return answer

    def test_history_redacts_it(self, agent, answer):
        stored = agent.list_items("/assistant/messages")[0]

        assert (stored["id"], stored["is_redacted"]) == (answer["id"], True)
        assert (stored["text"], stored["citations"], stored["cited_ids"]) == ("", [], [])

    def test_repeated_request_redacts_it(self, agent, answer):
        replayed = ask_question(agent, UNANSWERED_QUESTION, id=answer["question"]["id"])

        assert (replayed["text"], replayed["is_redacted"]) == ("", True)

    def test_event_log_does_not_have_it(self, agent, answer):
        assert agent.list_event_data("assistant_message.created") == [answer["question"]]

    @pytest.mark.usefixtures("answer")
    def test_model_does_not_receive_it(self, request, agent):
        language_model = request.getfixturevalue("language_model")
        language_model.replies = [build_completion("Não sei.")]

        ask_question(agent, "e quem era mesmo?")

        assert "Ana Souza" not in language_model.requests[0].model_dump_json()
