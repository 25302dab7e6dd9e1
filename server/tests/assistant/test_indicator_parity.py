"""The assistant and My Day give the same counts."""

from tests.support.assistant import list_cited_labels
from tests.support.crm import create_follow_up, patch_record
from tests.support.times import get_past_time
from trato.indicators.schemas import ConversationIndicator


def test_won_cards_match(agent, add_deal):
    add_deal(agent, "Helena", "Ganho")
    add_deal(agent, "Otávio", "Ganho", days_in_stage=40)
    add_deal(agent, "Renata", "Proposta")

    labels = list_cited_labels(agent, "quanto vendi este mês")

    assert len(labels) == agent.get_json("/indicators")["won_this_month"] == 1


def test_overdue_follow_ups_match(agent, add_deal):
    create_follow_up(agent, add_deal(agent, "Helena"), due_in_hours=-1)
    create_follow_up(agent, add_deal(agent, "Otávio"), due_in_hours=1)
    completed = create_follow_up(agent, add_deal(agent, "Renata"), due_in_hours=-1)
    patch_record(agent, "/follow-ups", completed, done_at=get_past_time().isoformat())

    labels = list_cited_labels(agent, "meus follow-ups atrasados")

    assert len(labels) == agent.get_json("/indicators")["overdue_follow_ups"] == 1


def test_unanswered_conversations_match(manager, whatsapp):
    whatsapp.receive_text(wa_id="5511988880001")
    whatsapp.receive_text(wa_id="5511988880002", sent_at=get_past_time(hours=2))
    manager.send_text(whatsapp.receive_text(wa_id="5511988880003", sent_at=get_past_time(hours=2)))

    labels = list_cited_labels(manager, "sem resposta há mais de 1 hora")

    indicators = manager.get_json("/indicators", scope="team")
    assert len(labels) == indicators[ConversationIndicator.UNANSWERED] == 1
