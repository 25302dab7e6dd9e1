import pytest

from tests.support.assistant import ask_question, list_answer_lines, list_cited_labels
from tests.support.crm import complete_follow_up, create_company, create_follow_up


def test_stalled_answer_restates_the_question_and_lists_open_cards(agent, add_deal):
    add_deal(agent, "Ana Souza", "Proposta", reais=1500, days_in_stage=15)
    add_deal(agent, "Recente", "Proposta", days_in_stage=13)
    add_deal(agent, "Vendido", "Ganho", days_in_stage=30)

    assert list_answer_lines(agent, "Quais leads estão parados há mais de 14 dias?") == [
        "Leads parados há mais de 14 dias (toda a equipe): 1",
        "• Ana Souza · R$ 1.500,00 · Proposta há 15 dias · Bruno Lima",
    ]


def test_answer_is_in_the_language_of_the_app(agent):
    lines = list_answer_lines(agent, "meus leads parados faz uma semana", language="en")

    assert lines == ["Leads stalled over 7 days (Bruno Lima): 0"]


def test_count_and_total_include_the_cards_that_are_not_listed(agent, add_deal):
    for index in range(12):
        add_deal(agent, f"Cliente {index}", "Ganho", reais=1000)

    lines = list_answer_lines(agent, "quanto vendi nos últimos 7 dias")

    assert (lines[0], lines[-1]) == (
        "Negócios ganhos (últimos 7 dias, Bruno Lima): 12 · R$ 12.000,00",
        "• e mais 2",
    )


def test_pipeline_totals_add_up_each_open_stage(agent, add_deal):
    for stage, reais in [("Proposta", 200), ("Proposta", 300), ("Novo", 50), ("Perdido", 999)]:
        add_deal(agent, "Ana Souza", stage, reais)

    assert list_answer_lines(agent, "como está o funil?") == [
        "Negócios em aberto (toda a equipe): 3 · R$ 550,00",
        "• Novo: 1 · R$ 50,00",
        "• Proposta: 2 · R$ 500,00",
    ]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("top 2 negócios", ["Clínica Sorriso", "Otávio"]),
        ("meus maiores negócios", ["Clínica Sorriso", "Helena"]),
        ("maiores negócios da Carla", ["Otávio"]),
        ("maiores negócios em proposta", ["Helena"]),
        ("maiores negócios com a tag vip", ["Otávio", "Helena"]),
        ("maiores empresas do funil", ["Clínica Sorriso"]),
    ],
)
def test_card_filters(agent, second_agent, add_deal, question, expected):
    add_deal(agent, "Helena", "Proposta", reais=1, tags=["VIP"])
    add_deal(second_agent, "Otávio", reais=2, tags=["vip"])
    add_deal(agent, None, reais=3, subject=create_company(agent))

    assert list_cited_labels(agent, question) == expected


@pytest.mark.parametrize(
    ("question", "expected"),
    [("vendas dos últimos 7 dias", ["Helena"]), ("perdas dos últimos 7 dias", ["Gustavo"])],
)
def test_closed_cards_are_selected_by_outcome_and_period(agent, add_deal, question, expected):
    add_deal(agent, "Helena", "Ganho", days_in_stage=6)
    add_deal(agent, "Otávio", "Ganho", days_in_stage=8)
    add_deal(agent, "Gustavo", "Perdido", days_in_stage=6)

    assert list_cited_labels(agent, question) == expected


def test_sales_in_a_future_period_are_declined(agent):
    assert ask_question(agent, "vendas do mês que vem")["query_names"] == []


def test_new_leads_of_one_owner(agent, second_agent, add_deal):
    add_deal(agent, "Helena")
    add_deal(second_agent, "Otávio")

    assert list_cited_labels(agent, "leads novos da Carla") == ["Otávio"]


def test_card_whose_follow_up_is_completed_has_no_follow_up(agent, add_deal):
    create_follow_up(agent, add_deal(agent, "Helena"))
    complete_follow_up(agent, create_follow_up(agent, add_deal(agent, "Otávio")))

    assert list_cited_labels(agent, "leads sem follow-up") == ["Otávio"]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("follow-ups", ["Helena", "Otávio"]),
        ("follow-ups atrasados", ["Helena"]),
        ("follow-ups atrasados da equipe", ["Gustavo", "Helena"]),
        ("follow-ups dos próximos 3 dias", ["Otávio"]),
        ("follow-ups concluídos", ["Renata"]),
    ],
)
def test_follow_up_filters(agent, second_agent, add_deal, question, expected):
    create_follow_up(agent, add_deal(agent, "Helena"), due_in_hours=-1)
    create_follow_up(agent, add_deal(agent, "Otávio"), due_in_hours=48)
    create_follow_up(second_agent, add_deal(agent, "Gustavo"), due_in_hours=-2)
    complete_follow_up(agent, create_follow_up(agent, add_deal(agent, "Renata")))

    assert list_cited_labels(agent, question) == expected


def test_ranking_orders_users_by_value_won(manager, agent, second_agent, add_deal):
    for user, reais in [(agent, 100), (agent, 100), (second_agent, 300)]:
        add_deal(user, "Ana Souza", "Ganho", reais)

    assert list_answer_lines(manager, "quem vendeu mais nos últimos 7 dias?")[1:] == [
        "• Carla Dias: 1 · R$ 300,00",
        "• Bruno Lima: 2 · R$ 200,00",
    ]


def test_ranking_is_declined_for_an_agent(agent):
    answer = ask_question(agent, "quem vendeu mais?")

    assert answer["query_names"] == []
    assert answer["text"].startswith("Só gerentes")
