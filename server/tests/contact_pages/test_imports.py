from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.support.console import ConsoleClient, extract_text
from tests.support.spreadsheets import build_xlsx, list_contact_fields, load_sheet
from trato.contact_imports import processing

THREE_ROWS = "nome\nAna\nBia\nCris"
WITH_REJECTED_ROW = "Clientes\n\nnome;telefone\nAna;21988887777\n\nBia;5,51199E+12"
WITH_TWO_PHONES = "nome;telefone;celular\nAna;2133334444;21988887777"


def test_preview_shows_contacts_without_creating_them(importer, manager):
    page = importer.stage_file("nome;telefone\nAna;21988887777")

    assert "Ana (21) 98888-7777" in extract_text(page)
    assert manager.list_items("/contacts") == []


def test_edited_mapping_is_used(importer, manager):
    importer.import_file("nome;apelido\nAna;Aninha", **{"column-0": "ignored", "column-1": "name"})

    assert list_contact_fields(manager, "name") == [("Aninha",)]


def test_preview_follows_the_edited_mapping(importer, console):
    path = importer.stage_file("nome;família\nAna;Souza").url.path

    page = console.submit_form(path, action="preview", **{"column-1": "last_name"})

    assert "Ana Souza" in extract_text(page)


def test_mapping_requires_an_identifying_column(importer, console):
    path = importer.stage_file(THREE_ROWS).url.path

    page = console.submit_form(path, **{"column-0": "tags"})

    assert "Indique a coluna do nome" in page.text


def test_rejected_row_is_listed_by_its_spreadsheet_number(importer, console):
    text = console.get_text(importer.import_file(WITH_REJECTED_ROW))

    assert "Novos 1 Completados 0 Já existiam 0 Recusados 1" in text
    assert "Linha 6 O Excel cortou o telefone para “5,51199E+12”" in text


def test_row_with_a_second_phone_is_listed_as_imported(importer, console):
    text = console.get_text(importer.import_file(WITH_TWO_PHONES))

    assert "Novos 1 Completados 0 Já existiam 0 Recusados 0" in text
    assert "Linha 2 Tem mais de um telefone" in text


def test_report_has_the_phone_that_was_not_stored(importer, console):
    path = importer.import_file(WITH_TWO_PHONES)

    _, row = load_sheet(console.get(f"{path}/report")).values

    assert "2133334444" in row


def test_corrected_report_can_be_imported(importer, console, manager):
    path = importer.import_file(WITH_REJECTED_ROW)
    header, (*cells, _) = load_sheet(console.get(f"{path}/report")).values

    importer.import_file(build_xlsx(Plan1=[header, [*cells, "11991234567"]]))

    assert list_contact_fields(manager, "name", "phone") == [
        ("Ana", "+5521988887777"),
        ("Bia", "+5511991234567"),
    ]


@pytest.fixture
def interrupted_import_path(importer, runtime, worker, monkeypatch):
    """An import of THREE_ROWS whose task was lost after the first two rows."""
    monkeypatch.setattr(processing, "BATCH_SIZE", 2)
    path = importer.start_import(THREE_ROWS)
    processing.process_batch(runtime, path.split("/")[-1])
    worker.discard_queued_tasks()
    return path


def test_page_shows_progress(interrupted_import_path, console):
    assert "2 de 3 linhas" in console.get_text(interrupted_import_path)


def test_periodic_task_resumes_an_import(interrupted_import_path, console, worker, monkeypatch):
    monkeypatch.setattr(processing, "STALL_TIMEOUT", timedelta())

    worker.run_periodic_task("contact_imports.recover")

    assert "Novos 3 Completados 0 Já existiam 0" in console.get_text(interrupted_import_path)


def test_discarded_import_creates_no_contact(importer, console, worker, manager):
    console.submit_form(f"{importer.start_import(THREE_ROWS)}/delete").raise_for_status()

    worker.run_queued_tasks()

    assert manager.list_items("/contacts") == []


def test_import_fails_visibly_after_its_last_attempt(importer, console, monkeypatch):
    monkeypatch.setattr(processing, "merge_drafts", Mock(side_effect=RuntimeError))

    assert "Importação interrompida" in console.get_text(importer.import_file(THREE_ROWS))


def test_expired_import_is_deleted(importer, console, worker, monkeypatch):
    path = importer.import_file(WITH_REJECTED_ROW)
    monkeypatch.setattr(processing, "IMPORT_RETENTION", timedelta())

    worker.run_periodic_task("contact_imports.delete_expired")

    assert console.get(path).status_code == 404


def test_cells_are_escaped_in_the_preview(importer):
    page = importer.stage_file("nome;email;empresa;<i>\n<i>;a@example.com;<i>;<i>\nAna;<i>")

    assert "<i>" not in page.text


def test_import_is_not_found_for_another_organization(importer, client, other_tenant):
    path = importer.import_file(WITH_REJECTED_ROW)
    other_console = ConsoleClient(client, other_tenant.manager)

    responses = [
        *map(other_console.get, [path, f"{path}/report"]),
        *map(other_console.submit_form, [path, f"{path}/delete"]),
    ]

    assert {response.status_code for response in responses} == {404}
