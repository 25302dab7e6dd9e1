import pytest

from tests.support.console import ConsoleClient
from tests.support.crm import create_company, create_contact


@pytest.mark.parametrize("query", ["conceicao", "(21) 98888-7777"])
def test_search_lists_only_matching_contacts(console, manager, query):
    create_contact(manager, "Conceição", phone="21988887777")
    create_contact(manager, "Beatriz")

    text = console.get_text("/console/contacts", q=query)

    assert "Conceição" in text
    assert "Beatriz" not in text


def test_query_of_one_character_gets_advice(console):
    assert "pelo menos duas letras" in console.get_text("/console/contacts", q="a")


def test_contact_page_shows_its_fields(console, manager):
    company = create_company(manager, "Ótica Sol")
    create_contact(manager, "Ana", phone="2133334444", company_id=company["id"], tags=["vip"])

    text = console.get_text(console.find_row_path("/console/contacts", "Ana"))

    assert "Telefone (21) 3333-4444 E-mail — Empresa Ótica Sol Etiquetas vip" in text


def test_contact_is_not_found_for_another_organization(client, manager, other_tenant):
    path = f"/console/contacts/{create_contact(manager)['id']}"
    other_console = ConsoleClient(client, other_tenant.manager)

    responses = [
        *map(other_console.get, [path, f"{path}/archive", f"{path}/erase"]),
        other_console.submit_form(f"{path}/erase", confirmation="APAGAR"),
    ]

    assert {response.status_code for response in responses} == {404}
