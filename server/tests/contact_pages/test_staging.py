from itertools import islice
from unittest.mock import Mock

import pytest

from tests.support.console import extract_text
from tests.support.database import backdate_rows, count_rows
from tests.support.spreadsheets import build_xlsx
from trato.contact_imports import spreadsheets, staging, uploaded_files
from trato.contact_imports.models import ContactImport, FileChunk, ImportRow

THREE_ROWS = "nome\nAna\nBia\nCris"


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr(staging, "STAGING_BATCH_SIZE", 2)


@pytest.fixture
def recover_imports(runtime, worker):
    def recover_imports():
        backdate_rows(runtime, ContactImport.updated_at, minutes=1)
        worker.run_periodic_task("contact_imports.recover")

    return recover_imports


@pytest.fixture
def interrupted_path(importer, monkeypatch):
    """An import of THREE_ROWS whose staging failed after the first two rows."""

    def fail_after_two_rows(rows):
        yield from islice(rows, 2)
        raise MemoryError

    with monkeypatch.context() as patch:
        patch.setattr(spreadsheets, "_limit_row_count", fail_after_two_rows)
        return importer.stage_file(THREE_ROWS).url.path


@pytest.mark.parametrize(
    ("content", "expected_message"), [(b"", "não esteja vazio"), (b"%PDF-1.7", "é um PDF")]
)
def test_request_refuses_what_is_not_a_spreadsheet(importer, runtime, content, expected_message):
    assert expected_message in importer.upload_file(content).text
    assert count_rows(runtime, ContactImport) == 0


def test_request_parses_no_row(importer, runtime):
    assert "Lendo a planilha" in importer.upload_file(THREE_ROWS).text
    assert count_rows(runtime, ImportRow) == 0


def test_rows_replace_the_file(importer, runtime):
    importer.stage_file(THREE_ROWS)

    assert (count_rows(runtime, FileChunk), count_rows(runtime, ImportRow)) == (0, 3)


def test_workbook_of_several_chunks_is_staged(importer, monkeypatch):
    monkeypatch.setattr(uploaded_files, "CHUNK_BYTES", 1000)

    page = importer.stage_file(build_xlsx(Plan1=[["nome"], ["Ana"], ["Bia"]]))

    assert "Importar 2 linhas" in extract_text(page)


def test_page_shows_the_cause_of_a_refusal(importer):
    assert "A linha 3 tem aspas" in importer.stage_file('nome\nAna\n"Bia\nCris').text


def test_file_past_the_row_limit_leaves_no_content(importer, runtime, monkeypatch):
    monkeypatch.setattr(spreadsheets, "MAX_ROW_COUNT", 2)

    assert "passa de 2 linhas" in importer.stage_file(THREE_ROWS).text
    assert (count_rows(runtime, FileChunk), count_rows(runtime, ImportRow)) == (0, 0)


def test_page_shows_progress(interrupted_path, console):
    assert "2 linhas lidas" in console.get_text(interrupted_path)


def test_periodic_task_resumes_staging(interrupted_path, console, recover_imports):
    recover_imports()

    assert "Importar 3 linhas" in console.get_text(interrupted_path)


def test_staging_fails_visibly_after_its_last_attempt(
    importer, console, recover_imports, monkeypatch
):
    monkeypatch.setattr(staging, "read_spreadsheet", Mock(side_effect=MemoryError))
    path = importer.stage_file(THREE_ROWS).url.path

    for _ in range(staging.MAX_STAGING_ATTEMPTS):
        recover_imports()

    assert "Um erro no servidor impediu a leitura" in console.get_text(path)


def test_file_waits_while_the_process_parses_another(importer, runtime, worker):
    path = importer.upload_file(THREE_ROWS).url.path
    worker.discard_queued_tasks()
    with staging.parser_lock:
        staging.stage_file(runtime, path.split("/")[-1])
    assert count_rows(runtime, ImportRow) == 0

    worker.run_queued_tasks()

    assert count_rows(runtime, ImportRow) == 3


def test_discarded_file_is_not_staged(importer, console, runtime, worker):
    console.submit_form(f"{importer.upload_file(THREE_ROWS).url.path}/delete").raise_for_status()

    worker.run_queued_tasks()

    assert (count_rows(runtime, FileChunk), count_rows(runtime, ImportRow)) == (0, 0)
