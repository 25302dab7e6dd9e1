import pytest

from tests.support.assistant import ask_question, list_answer_lines, list_cited_labels
from tests.support.crm import create_company, create_contact, create_lead, create_note


def test_lead_summary_has_its_card_note_and_contact(agent, add_deal):
    contact = create_contact(agent, phone="11 98765-4321")
    lead = add_deal(agent, "Ana Souza", "Proposta", days_in_stage=2, contact_id=contact["id"])
    create_note(agent, lead)

    assert list_answer_lines(agent, "como tá a ana sousa?") == [
        "Ana Souza (lead)",
        "• Vendas · R$ 100,00 · Proposta há 2 dias · Bruno Lima",
        "• Nenhum follow-up agendado",
        "• Última nota: Prefere MDF branco",
        "• (11) 98765-4321",
    ]


def test_company_summary_cites_its_contacts(agent):
    create_contact(agent, "Sérgio Matos", company_id=create_company(agent)["id"])

    assert list_cited_labels(agent, "resumo da Sorriso") == ["Clínica Sorriso", "Sérgio Matos"]


def test_company_summary_formats_the_cnpj(agent):
    create_company(agent, tax_id="12ABC34501DE35")

    assert "• 12.ABC.345/01DE-35" in list_answer_lines(agent, "resumo da Sorriso")


def test_ambiguous_name_lists_the_matches(agent):
    for name in ["Ana Souza", "Ana Prado", "Mariana Costa"]:
        create_lead(agent, name)

    assert list_answer_lines(agent, "resumo da Ana")[1:] == [
        "• Ana Prado (lead)",
        "• Ana Souza (lead)",
    ]


@pytest.mark.parametrize(
    "name", ["Bruno Carvalho", "Casa Nova", "D'Ávila & Filhos S/A", "Carla Lima"]
)
def test_name_may_contain_vocabulary_or_a_colleagues_name(agent, name):
    create_lead(agent, name)

    assert list_cited_labels(agent, f"resumo de {name}") == [name]


@pytest.mark.parametrize("name", ["Ana Pereira", "Renato Siqueira"])
def test_similar_name_of_another_person_is_declined(agent, name):
    create_lead(agent, "Ana Souza")
    create_lead(agent, "Renata Siqueira")

    assert ask_question(agent, f"resumo de {name}")["query_names"] == []
