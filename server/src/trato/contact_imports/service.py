"""What a manager does with an import: upload, preview, start, and read its report."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import IO
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.contact_imports.columns import ContactField
from trato.contact_imports.models import ContactImport, ImportRow, ImportStatus
from trato.contact_imports.outcomes import RowOutcome, evaluate_row
from trato.contact_imports.processing import BATCH_SIZE, BATCH_TASK
from trato.contact_imports.spreadsheets import validate_file
from trato.contact_imports.staging import STAGING_TASK
from trato.contact_imports.uploaded_files import store_uploaded_file
from trato.core.errors import InvalidFieldError
from trato.core.task_queue import enqueue_task
from trato.exports.workbooks import write_workbook
from trato.media.naming import DEFAULT_MIME, normalize_file_name

_SAMPLED_ROW_COUNT = 200
_SAMPLE_VALUE_COUNT = 2
_PREVIEW_ROW_COUNT = 5
_LISTED_ROW_COUNT = 20
_IDENTIFYING_FIELDS = {
    ContactField.NAME,
    ContactField.FIRST_NAME,
    ContactField.PHONE,
    ContactField.EMAIL,
}


@dataclass(frozen=True)
class ImportPreview:
    # The first values of each column that is not empty, by column index.
    column_samples: dict[int, list[str]]
    rows: list[RowOutcome]


def create_import(
    session: Session, actor: Actor, file: IO[bytes], file_name: str | None
) -> ContactImport:
    """Store `file` for a worker to parse. Raise UnreadableFileError for its size or format."""
    validate_file(file)
    contact_import = ContactImport(
        org_id=actor.org_id, file_name=normalize_file_name(file_name, DEFAULT_MIME)
    )
    session.add(contact_import)
    session.flush()
    store_uploaded_file(session, contact_import, file)
    enqueue_task(session, STAGING_TASK, contact_import.id)
    return contact_import


def list_imports(session: Session, actor: Actor) -> Sequence[ContactImport]:
    statement = select(ContactImport).filter_by(org_id=actor.org_id)
    return session.scalars(statement.order_by(ContactImport.created_at.desc())).all()


def build_preview(session: Session, contact_import: ContactImport) -> ImportPreview:
    rows = session.scalars(_select_rows(contact_import.id).limit(_SAMPLED_ROW_COUNT)).all()
    column_samples = {}
    for index in contact_import.nonempty_column_indexes:
        cells = (row.cells[index] for row in rows if index < len(row.cells))
        column_samples[index] = list(dict.fromkeys(filter(None, cells)))[:_SAMPLE_VALUE_COUNT]
    fields = contact_import.column_fields
    outcomes = [evaluate_row(fields, row.number, row.cells) for row in rows[:_PREVIEW_ROW_COUNT]]
    return ImportPreview(column_samples, outcomes)


def start_import(session: Session, contact_import: ContactImport) -> None:
    """Enqueue the locked `contact_import`, whose status is PREVIEW."""
    if _IDENTIFYING_FIELDS.isdisjoint(contact_import.column_fields):
        message = "must include name, first_name, phone or email"
        raise InvalidFieldError("column_fields", message, "identifying_field_required")
    contact_import.status = ImportStatus.RUNNING
    enqueue_task(session, BATCH_TASK, contact_import.id)


def list_first_reported_rows(
    session: Session, import_id: UUID, *, is_rejected: bool
) -> Sequence[ImportRow]:
    statement = _select_reported_rows(import_id).filter_by(is_rejected=is_rejected)
    return session.scalars(statement.limit(_LISTED_ROW_COUNT)).all()


def write_report(session: Session, contact_import: ContactImport, file: IO[bytes]) -> None:
    """Write the reported rows with their cells, so that the corrected report can be imported."""
    statement = _select_reported_rows(contact_import.id).execution_options(yield_per=BATCH_SIZE)
    rows = (
        [row.number, "Recusada" if row.is_rejected else "Importada", row.message, *row.cells]
        for row in session.scalars(statement)
    )
    original_columns = [(title, 24) for title in contact_import.column_titles]
    columns = [("Linha", 8), ("Situação", 12), ("Motivo", 70), *original_columns]
    write_workbook(file, "Relatório", columns, rows)


def _select_rows(import_id: UUID) -> Select[ImportRow]:
    return select(ImportRow).filter_by(import_id=import_id).order_by(ImportRow.number)


def _select_reported_rows(import_id: UUID) -> Select[ImportRow]:
    return _select_rows(import_id).where(ImportRow.message.is_not(None))
