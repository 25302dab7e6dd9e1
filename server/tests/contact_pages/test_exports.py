from datetime import datetime

import pytest

from tests.support.console import ConsoleClient
from tests.support.crm import create_company, create_contact, create_lead
from tests.support.spreadsheets import ImportDriver, list_contact_fields, load_sheet

CONTACTS_PATH = "/console/contacts/export/contacts"
CARDS_PATH = "/console/contacts/export/cards"


@pytest.fixture
def exported_file(console, manager):
    company = create_company(manager, "Silva; Souza & Cia")
    create_contact(manager, "=1+1", phone="21988887777", tags=["vip", "-10%"])
    create_contact(manager, 'Zé "Açaí" 🌸', email="ze@example.com", company_id=company["id"])
    create_contact(manager, "-", phone="+351912345678", tags=["R$ 1,50", "a;b"])
    create_contact(manager, "007", phone="11990000000")
    create_contact(manager, "Total Pneus")
    return console.get(CONTACTS_PATH).content


@pytest.mark.parametrize("name", ["=1+1", "+5511987654321", "-2+3", "@SUM(A1)", "#N/A", "007"])
def test_name_stays_text(console, manager, name):
    create_contact(manager, name)

    cell = load_sheet(console.get(CONTACTS_PATH))["A2"]

    assert (cell.value, cell.data_type, cell.number_format) == (name, "s", "@")


def test_control_character_does_not_break_the_file(console, manager):
    create_contact(manager, "Ana\x01Souza")

    assert load_sheet(console.get(CONTACTS_PATH))["A2"].value == "Ana Souza"


def test_importing_the_export_changes_nothing(exported_file, importer, console):
    text = console.get_text(importer.import_file(exported_file))

    assert "Novos 0 Completados 0 Já existiam 5 Recusados 0" in text


def test_export_recreates_the_contacts_in_another_organization(
    exported_file, client, worker, manager, other_tenant, other_manager
):
    ImportDriver(ConsoleClient(client, other_tenant.manager), worker).import_file(exported_file)

    fields = ["name", "phone", "email", "tags"]
    assert list_contact_fields(other_manager, *fields) == list_contact_fields(manager, *fields)
    assert other_manager.list_items("/companies")[0]["name"] == "Silva; Souza & Cia"


def test_card_has_its_value_contact_and_local_time(console, board, agent):
    lead = create_lead(agent, "Cozinha", contact_id=create_contact(agent, phone="2133334444")["id"])
    board.add_card(agent, lead, value_cents=123456, created_at="2026-02-01T00:49:00Z")

    card = dict(zip(*load_sheet(console.get(CARDS_PATH)).values, strict=True))

    assert [card[title] for title in ("Cartão", "Valor", "Responsável", "Telefone")] == [
        "Cozinha",
        1234.56,
        "Bruno Lima",
        "+552133334444",
    ]
    assert card["Criado em"] == datetime.fromisoformat("2026-01-31T21:49")


def test_card_of_a_company_has_its_name(console, board, agent):
    board.add_card(agent, create_company(agent, "Ótica Sol"))

    assert load_sheet(console.get(CARDS_PATH))["A2"].value == "Ótica Sol"


@pytest.mark.parametrize("path", [CONTACTS_PATH, CARDS_PATH])
def test_export_omits_other_organizations(client, board, agent, other_tenant, path):
    create_contact(agent)
    board.add_card(agent)

    assert load_sheet(ConsoleClient(client, other_tenant.manager).get(path)).max_row == 1
