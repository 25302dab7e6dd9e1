from uuid import uuid4

import pytest

from dev.seeds.seed_30_quick_replies import REPLIES
from tests.support.assistant import get_draft
from tests.support.services import call_service
from tests.support.times import get_past_time
from trato.quick_replies.schemas import QuickReplyCreate
from trato.quick_replies.service import add_starter_quick_replies, create_quick_reply


@pytest.fixture(autouse=True)
def _add_quick_replies(runtime, tenant):
    with runtime.sessions.begin() as session:
        add_starter_quick_replies(session, tenant.organization.id)
    for shortcut, title, body in REPLIES:
        draft = QuickReplyCreate(id=uuid4(), shortcut=shortcut, title=title, body=body)
        call_service(runtime, tenant.manager, create_quick_reply, draft)


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("da pra parcelar no cartao?", "Você pode pagar no *Pix"),
        ("Boa tarde, quanto tempo demora?", "Entregamos e montamos"),
        ("vcs abrem sábado?", "O showroom da Loja de Teste"),
        ("Quanto fica um closet?", "Ana, para montar o orçamento"),
        ("Bom dia", "Oi, Ana! Aqui é Bruno Lima"),
        ("Oi, tudo bem??", "Oi, Ana! Aqui é Bruno Lima"),
        ("Oi! Atendem em Osasco?", "Só um momento, Ana."),
        ("Obrigada!", "Agradecemos o contato, Ana!"),
        ("O MDF é de qual marca?", "Só um momento, Ana."),
    ],
)
def test_draft_is_the_quick_reply_that_fits(agent, whatsapp, text, expected_start):
    draft = get_draft(agent, whatsapp.receive_text(text, name="Ana Souza"))

    assert draft.startswith(expected_start)


def test_answered_question_gets_no_draft(agent, whatsapp):
    conversation_id = whatsapp.receive_text("O montador vem?", sent_at=get_past_time(minutes=1))
    agent.send_text(conversation_id, "Vem, sim")

    assert get_draft(agent, conversation_id) is None


def test_placeholder_name_is_not_used_in_a_greeting(agent, whatsapp):
    draft = get_draft(agent, whatsapp.receive_text("Bom dia", name="Visitante 4F2A"))

    assert draft.startswith("Oi, {contact.first_name}!")


def test_variable_without_a_value_stays_for_the_user_to_edit(agent, whatsapp):
    assert "{company.name}" in get_draft(agent, whatsapp.receive_text("Consegue faturar?"))


def test_draft_never_comes_from_another_conversation(agent, whatsapp):
    text = "Agora a varanda também"
    agent.send_text(whatsapp.receive_text(text, wa_id="5511988880001"), "Fica R$ 9.000, Thiago")

    assert get_draft(agent, whatsapp.receive_text(text)) is None


def test_suggest_sends_nothing(agent, whatsapp):
    conversation_id = whatsapp.receive_text("Bom dia")

    get_draft(agent, conversation_id)

    assert [item["direction"] for item in agent.list_messages(conversation_id)] == ["in"]
