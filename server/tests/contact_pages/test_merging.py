import pytest

from tests.support.crm import create_company, create_contact, patch_record
from tests.support.spreadsheets import list_contact_fields
from trato.contact_imports import merging

HEADER = "nome;telefone;email;empresa;etiquetas\n"
PHONE = "+5521988887777"


def test_brazilian_excel_file_imported_twice_gives_one_contact(importer, manager):
    content = "nome;telefone\r\nConceição;(21) 98888-7777\r\n".encode("cp1252")

    importer.import_file(content)
    importer.import_file(content)

    assert list_contact_fields(manager, "name", "phone") == [("Conceição", PHONE)]


@pytest.mark.parametrize("row", ["Ana", ";;ana@example.com", f";{PHONE}", ";;;Ótica Sol"])
def test_row_with_one_cell_is_imported_once(importer, manager, row):
    importer.import_file(f"{HEADER}{row}\n{row}")
    importer.import_file(f"{HEADER}{row}")

    assert len(manager.list_items("/contacts")) == 1


@pytest.mark.parametrize(
    "row",
    ["ANA SOUZA", "Ana;;ANA@example.com", "Aninha;2188887777", f"Ana;11977776666 / {PHONE}"],
)
def test_row_matches_a_contact_that_the_team_created(importer, manager, row):
    contact = create_contact(manager, "Ana Souza", phone=PHONE, email="ana@example.com")

    importer.import_file(HEADER + row)

    assert manager.list_items("/contacts") == [contact]


@pytest.mark.parametrize(
    "rows",
    [
        "Ana;21988887777\nAna;21977776666",
        "Ana;;loja@example.com\nBia;;loja@example.com",
        "Ana;;;Ótica Sol\nAna;;;Padaria Lua",
        "Ana;2133334444\nBia;2133334444 / 21977776666",
    ],
)
def test_people_who_share_a_value_stay_separate(importer, manager, rows):
    importer.import_file(HEADER + rows)

    assert len(manager.list_items("/contacts")) == 2


def test_only_empty_fields_are_filled(importer, manager):
    create_contact(manager, "Ana Souza", phone=PHONE, tags=["VIP"])

    importer.import_file(f"{HEADER}Aninha;{PHONE};ana@example.com;;vip, feira")

    assert list_contact_fields(manager, "name", "email", "tags", "version") == [
        ("Ana Souza", "ana@example.com", ["VIP", "feira"], 2)
    ]


def test_contact_named_after_its_phone_gets_the_name(importer, manager):
    create_contact(manager, PHONE, phone=PHONE)

    importer.import_file(f"{HEADER}Ana;{PHONE}")

    assert list_contact_fields(manager, "name") == [("Ana",)]


def test_second_import_does_not_undo_an_edit(importer, manager):
    content = f"{HEADER}Ana;{PHONE};ana@example.com;Ótica Sol;vip"
    importer.import_file(content)
    [contact] = manager.list_items("/contacts")
    edit = {"name": "Bia", "phone": "11977776666", "email": None, "company_id": None, "tags": []}
    edited_contact = patch_record(manager, "/contacts", contact, **edit).json()

    importer.import_file(content)

    assert manager.list_items("/contacts") == [edited_contact]


def test_company_is_matched_in_any_letter_case(importer, manager):
    company = create_company(manager, "Ótica Visão")

    importer.import_file(f"{HEADER}Ana;;;ÓTICA VISÃO")

    assert list_contact_fields(manager, "company_id") == [(company["id"],)]


def test_new_company_is_created_once(importer, manager):
    importer.import_file(f"{HEADER}Ana;;;Padaria Lua\nBia;;;PADARIA LUA")

    assert [company["name"] for company in manager.list_items("/companies")] == ["Padaria Lua"]


def test_contact_of_another_organization_is_not_matched(importer, manager, other_manager):
    create_contact(other_manager, "Bia", phone=PHONE)

    importer.import_file(f"{HEADER}Ana;{PHONE}")

    assert list_contact_fields(manager, "name") == [("Ana",)]


def test_contact_created_during_a_batch_is_matched(importer, manager, monkeypatch):
    lock_candidates = merging.lock_candidates

    def lock_candidates_then_create_contact(*arguments):
        candidates = lock_candidates(*arguments)
        if not candidates:
            create_contact(manager, "Ana Souza", phone=PHONE)
        return candidates

    monkeypatch.setattr(merging, "lock_candidates", lock_candidates_then_create_contact)

    importer.import_file(f"{HEADER}Ana;{PHONE};ana@example.com")

    assert list_contact_fields(manager, "name", "email") == [("Ana Souza", "ana@example.com")]


def test_conversation_is_published_past_the_event_limit(importer, whatsapp, agent, monkeypatch):
    monkeypatch.setattr(merging, "MAX_PUBLISHED_COUNT", 0)
    whatsapp.receive_text(wa_id=PHONE[1:])

    importer.import_file(f"{HEADER}Ana;{PHONE};;;vip")

    assert agent.list_event_data("conversation.updated")[-1]["contact"]["tags"] == ["vip"]


def test_large_import_publishes_a_bounded_number_of_events(importer, console, agent):
    path = importer.import_file(HEADER + "\n".join(f"Pessoa {index}" for index in range(2500)))

    assert "Novos 2.500" in console.get_text(path)
    assert len(agent.list_event_data("contact.updated")) == merging.MAX_PUBLISHED_COUNT
