import pytest

from tests.support.crm import create_company, create_contact, create_lead, list_invalid_fields
from tests.support.times import get_past_time
from tests.support.validation_cases import VALIDATION_CASES


def list_hits(user, query, list_name, field_name="name", **params):
    return [item[field_name] for item in user.get_json("/search", q=query, **params)[list_name]]


@pytest.mark.parametrize(("query", "text", "expected"), VALIDATION_CASES["searches"])
def test_every_list_matches_by_shared_rules(agent, whatsapp, query, text, expected):
    whatsapp.receive_text(text, wa_id="5568933330000", name="Cliente")
    for create_record in [create_lead, create_company, create_contact]:
        create_record(agent, text)

    results = agent.get_json("/search", q=query)

    assert [len(hits) for hits in results.values()] == [int(expected)] * 4


@pytest.mark.parametrize("query", ["sant'ana", "sant\u2019ana"])
def test_either_apostrophe_matches_both(agent, query):
    names = {"Rita Sant'Ana", "Caio Sant\u2019Ana"}
    for name in names:
        create_lead(agent, name)

    assert set(list_hits(agent, query, "leads")) == names


@pytest.mark.parametrize(
    "query", ["11.222.333/0001-81", "3333-4444", "compras@", "d'agua", "sp", "sorriso saude"]
)
def test_company_is_found_by_each_field(agent, query):
    create_company(agent, "Outra")
    create_company(
        agent,
        tax_id="11222333000181",
        phone="1133334444",
        email="compras@example.com",
        tags=["Caixa d'água", "SP", "Saúde"],
    )

    assert list_hits(agent, query, "companies") == ["Clínica Sorriso"]


@pytest.mark.parametrize("query", ["(21) 98888", "ana@example", "ana"])
def test_lead_is_found_once_through_its_contact(agent, query):
    contact = create_contact(agent, phone="21988887777", email="ana@example.com")
    create_lead(agent, "Cozinha da Ana", contact_id=contact["id"])

    assert list_hits(agent, query, "leads") == ["Cozinha da Ana"]


def test_names_that_start_with_query_come_first(agent):
    for name in ["Adriana", "Mariana", "Juliana", "Anabela", "Ana Souza", "Ana"]:
        create_contact(agent, name, tags=["vip"])

    assert list_hits(agent, "ana", "contacts", limit=3) == ["Ana", "Ana Souza", "Anabela"]


def test_message_hit_identifies_its_thread(agent, whatsapp):
    conversation = agent.get_conversation(whatsapp.receive_text("Quero um orçamento"))

    [hit] = agent.get_json("/search", q="orcamento")["messages"]

    assert hit == agent.list_messages(conversation["id"])[0] | {
        "channel_type": "whatsapp",
        "contact_id": conversation["contact_id"],
        "contact_name": conversation["contact"]["name"],
    }


@pytest.mark.parametrize("recent_message_count", [1, 100])
def test_message_hits_are_newest_visible_ones(
    monkeypatch, agent, second_agent, whatsapp, recent_message_count
):
    monkeypatch.setattr("trato.search.messages.RECENT_MESSAGE_COUNT", recent_message_count)
    for age_minutes in [2, 3, 1]:
        whatsapp.receive_text(f"pix {age_minutes}", sent_at=get_past_time(minutes=age_minutes))
    second_agent.claim_conversation(whatsapp.receive_text("pix 0", wa_id="5521988887777"))

    assert list_hits(agent, "pix", "messages", "body", limit=2) == ["pix 1", "pix 2"]


@pytest.mark.parametrize(
    ("scope", "expected"), [("records", ["leads"]), ("messages", ["messages"])]
)
def test_scope_limits_lists(agent, whatsapp, scope, expected):
    whatsapp.receive_text("cozinha")
    create_lead(agent, "Cozinha")

    results = agent.get_json("/search", q="cozinha", scope=scope)

    assert [name for name, hits in results.items() if hits] == expected


def test_other_organization_finds_nothing(agent, other_manager, whatsapp):
    whatsapp.receive_text("cozinha")
    create_lead(agent, "Cozinha", contact_id=create_contact(agent, "Cozinha")["id"])
    create_company(agent, "Cozinha")

    assert not any(other_manager.get_json("/search", q="cozinha").values())


@pytest.mark.parametrize("query", ["a", "a" * 201, "a\x00b"])
def test_query_outside_limits_is_invalid(agent, query):
    assert list_invalid_fields(agent.get("/search", params={"q": query})) == ["q"]
