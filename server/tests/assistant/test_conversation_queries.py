import pytest

from tests.support.assistant import list_answer_lines, list_cited_labels
from tests.support.times import get_past_time

HOURS_SINCE_MESSAGE = {"Helena": 0, "Otávio": 21, "Renata": 23, "Gustavo": 25}


@pytest.fixture
def conversation_ids(whatsapp):
    return {
        name: whatsapp.receive_text(
            wa_id=f"551198888000{index}", name=name, sent_at=get_past_time(hours=hours)
        )
        for index, (name, hours) in enumerate(HOURS_SINCE_MESSAGE.items())
    }


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("quem está esperando resposta?", ["Gustavo", "Renata", "Helena"]),
        ("sem resposta há mais de um dia", ["Gustavo"]),
        ("sem resposta no instagram", []),
        ("janelas que vão fechar", ["Renata"]),
        ("janelas que fecham nas próximas 4 horas", ["Renata", "Otávio"]),
    ],
)
def test_conversation_filters(agent, conversation_ids, question, expected):
    agent.send_text(conversation_ids["Otávio"])

    assert list_cited_labels(agent, question) == expected


def test_counts_cover_the_conversations_that_the_agent_sees(agent, second_agent, conversation_ids):
    second_agent.claim_conversation(conversation_ids["Helena"])
    agent.claim_conversation(conversation_ids["Otávio"])
    agent.send_text(conversation_ids["Otávio"])
    agent.post(f"/conversations/{conversation_ids['Otávio']}/read", json={})
    agent.post(f"/conversations/{conversation_ids['Renata']}/read", json={})

    assert list_answer_lines(agent, "quantas conversas abertas?") == [
        "Conversas abertas (suas e sem responsável): 3",
        "• Não lidas por você: 1",
        "• Esperando resposta: 2",
        "• Aguardando o cliente: 0",
        "• Sem responsável: 2",
    ]
