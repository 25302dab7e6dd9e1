import re
from uuid import UUID

from tests.support.assistant import add_internal_note, get_summary
from tests.support.times import get_past_time
from trato.messages.models import Direction, Message, MessageKind, MessageStatus


def add_customer_messages(runtime, tenant, conversation_id, count, **fields):
    defaults = {
        "org_id": tenant.organization.id,
        "conversation_id": UUID(str(conversation_id)),
        "created_at": get_past_time(),
        "direction": Direction.IN,
        "kind": MessageKind.TEXT,
        "status": MessageStatus.DELIVERED,
    }
    with runtime.sessions.begin() as session:
        session.add_all(Message(**defaults | fields) for _ in range(count))


def list_lines_without_dates(summary):
    return [re.sub(r" \([^()]*\d\)$", "", line) for line in summary["text"].splitlines() if line]


def test_summary_has_requests_promises_figures_and_open_questions(agent, whatsapp):
    conversation_id = whatsapp.receive_text(
        "Bom dia! Queria um orçamento de cozinha.", sent_at=get_past_time(minutes=5)
    )
    agent.send_text(conversation_id, "Fica em *R$ 14.900,00*, Sra. Ana. Te mando o projeto sexta.")
    whatsapp.receive_text("Perfeito! Inclui a montagem?", sent_at=get_past_time(seconds=-1))

    assert list_lines_without_dates(get_summary(agent, conversation_id)) == [
        "O que o cliente quer",
        "• Queria um orçamento de cozinha.",
        "O que foi prometido",
        "• Te mando o projeto sexta.",
        "Valores e datas",
        "• Fica em R$ 14.900,00, Sra. Ana.",
        "Ainda sem resposta",
        "• Inclui a montagem?",
    ]


def test_unanswered_request_is_quoted_once(agent, whatsapp):
    summary = get_summary(agent, whatsapp.receive_text("Queria para sábado"))

    assert list_lines_without_dates(summary) == ["Ainda sem resposta", "• Queria para sábado"]


def test_summary_headings_are_in_the_language_of_the_app(agent, whatsapp):
    summary = get_summary(agent, whatsapp.receive_text("Oi"), language="en")

    assert list_lines_without_dates(summary) == ["Still unanswered", "• Oi"]


def test_summary_covers_the_last_200_messages(runtime, tenant, agent, whatsapp):
    conversation_id = whatsapp.receive_text("Queria um sofá", sent_at=get_past_time(hours=1))
    add_customer_messages(runtime, tenant, conversation_id, 1, body="Queria uma mesa")
    add_customer_messages(runtime, tenant, conversation_id, 199, body="Certo")

    summary = get_summary(agent, conversation_id)

    assert summary["message_count"] == 200
    assert "mesa" in summary["text"]
    assert "sofá" not in summary["text"]


def test_summary_counts_the_audio_that_it_omits(runtime, tenant, agent, whatsapp):
    conversation_id = whatsapp.receive_text()
    add_customer_messages(runtime, tenant, conversation_id, 2, kind=MessageKind.AUDIO)

    assert get_summary(agent, conversation_id)["skipped_audio_count"] == 2


def test_internal_note_is_not_a_promise(agent, whatsapp):
    conversation_id = whatsapp.receive_text()
    add_internal_note(agent, conversation_id, "Vou oferecer 8% amanhã")

    assert "8%" not in get_summary(agent, conversation_id)["text"]
