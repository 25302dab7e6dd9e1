import pytest

from dev.accounts import create_dev_user
from dev.evaluate_assistant import (
    DEVELOPMENT_SET_PATH,
    Outcome,
    evaluate_questions,
    format_report,
    load_questions,
)
from dev.seeds import seed_database
from tests.support.assistant import ask_question
from trato.assistant.builtin.intents import load_intents
from trato.assistant.data_files import load_data_file
from trato.assistant.queries.registry import build_query_call
from trato.assistant.schemas import Language
from trato.users.models import Role


def test_development_set_has_few_misses_and_fewer_wrong_answers(runtime):
    seed_database(runtime)

    outcomes = list(evaluate_questions(runtime, load_questions(DEVELOPMENT_SET_PATH)))

    misses = [outcome for outcome in outcomes if outcome.actual != outcome.expected]
    wrong_answers = [miss for miss in misses if miss.actual]
    assert len(misses) <= 0.02 * len(outcomes), format_report(outcomes)
    assert len(wrong_answers) <= 0.003 * len(outcomes), format_report(outcomes)


def test_report_counts_a_decline_as_a_miss_but_not_as_a_wrong_answer():
    default, week = (build_query_call("list_stalled_cards", {"days": days}) for days in (None, 7))
    pairs = [(default, default), (default, None), (default, week), (None, week), (None, None)]

    report = format_report([Outcome("pergunta", *pair) for pair in pairs])

    assert report.splitlines()[-2:] == [
        "In-scope accuracy: 1/3 (33.3%)",
        "Wrong-answer rate: 2/5 (40.0%)",
    ]


@pytest.mark.parametrize("language", Language)
def test_decline_offers_questions_that_are_answered(agent, language):
    decline = ask_question(agent, "apaga os leads perdidos", language=language)

    answers = [ask_question(agent, question) for question in decline["suggested_questions"]]

    assert decline["query_names"] == []
    assert [len(answer["query_names"]) for answer in answers] == [1, 1, 1, 1]


@pytest.mark.parametrize(
    ("colleague_name", "question"),
    [("Carla Nunes", "vendas da Carla"), ("Renato Alves", "vendas da Renata")],
)
def test_uncertain_colleague_name_is_declined(runtime, tenant, agent, colleague_name, question):
    with runtime.sessions.begin() as session:
        create_dev_user(session, tenant.organization.id, "colleague", colleague_name, Role.AGENT)

    assert ask_question(agent, question)["query_names"] == []


def test_question_about_a_customers_reply_gives_the_record_summary(agent, add_deal):
    add_deal(agent, "Marcos Oliveira")

    assert ask_question(agent, "o marcos ja respondeu?")["query_names"] == ["get_record_summary"]


def test_example_phrasings_use_only_supported_vocabulary():
    examples = [example for intent in load_intents() for example in intent.examples]

    assert [item for item in examples if not item or item & {"unknown", "unsupported"}] == []


def test_both_languages_have_the_same_texts():
    def list_keys(language):
        tables = load_data_file(f"texts/{language}").items()
        return {name: set(table) for name, table in tables if isinstance(table, dict)}

    assert list_keys("en") == list_keys("pt-BR")
