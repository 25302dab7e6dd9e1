"""Parses an uploaded file in a worker, and replaces it with rows for the preview."""

from itertools import islice
from threading import Lock
from uuid import UUID

import structlog
from openpyxl.utils import get_column_letter
from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from trato.contact_imports.columns import ContactField, SheetRow
from trato.contact_imports.errors import UnreadableFileError
from trato.contact_imports.models import ContactImport, ImportRow, ImportStatus
from trato.contact_imports.spreadsheets import Spreadsheet, read_spreadsheet
from trato.contact_imports.uploaded_files import delete_uploaded_file, open_uploaded_file
from trato.core.bulk_insert import copy_batch
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task

STAGING_TASK = "contact_imports.stage_file"
STAGING_BATCH_SIZE = 1000
MAX_STAGING_ATTEMPTS = 3

_BUSY_DELAY_SECONDS = 2
_FAILURE_MESSAGE = "Um erro no servidor impediu a leitura da planilha. Envie o arquivo de novo."

# One file can take over 100 MB to parse, so a worker process parses one at a time.
parser_lock = Lock()
logger = structlog.get_logger()


def stage_file(runtime: Runtime, import_id: UUID) -> None:
    # Waiting for the lock would occupy a thread that delivers messages.
    if not parser_lock.acquire(blocking=False):
        with runtime.sessions.begin() as session:
            enqueue_task(session, STAGING_TASK, import_id, delay_seconds=_BUSY_DELAY_SECONDS)
        return
    try:
        _attempt_staging(runtime, import_id)
    except UnreadableFileError as error:
        with runtime.sessions.begin() as session:
            if contact_import := session.scalar(_select_for_staging(id=import_id)):
                _refuse_file(session, contact_import, str(error))
    # The periodic task retries. The message is not logged, because that of COPY quotes the row.
    except Exception as error:
        logger.error("contact_import_staging_failed", error_type=type(error).__name__)
    finally:
        parser_lock.release()


def cancel_staging(session: Session, org_id: UUID, message: str) -> None:
    """Delete the organization's files that are not staged yet. Their pages show `message`."""
    for contact_import in session.scalars(_select_for_staging(org_id=org_id)).all():
        _refuse_file(session, contact_import, message)


def _select_for_staging(**filters: UUID) -> Select[ContactImport]:
    statement = select(ContactImport).filter_by(status=ImportStatus.STAGING, **filters)
    return statement.order_by(ContactImport.id).with_for_update(key_share=True)


def _attempt_staging(runtime: Runtime, import_id: UUID) -> None:
    with runtime.sessions.begin() as session:
        contact_import = session.scalar(_select_for_staging(id=import_id))
        if contact_import is None:
            return
        if contact_import.failure_count >= MAX_STAGING_ATTEMPTS:
            raise UnreadableFileError(_FAILURE_MESSAGE)
        # Counted in advance, so that an attempt that kills the process counts too.
        contact_import.failure_count += 1
    with open_uploaded_file(runtime, import_id) as file:
        _stage_spreadsheet(runtime, import_id, read_spreadsheet(file))


def _stage_spreadsheet(runtime: Runtime, import_id: UUID, spreadsheet: Spreadsheet) -> None:
    """Commit each batch, so that the page shows progress and a discarded import stops."""
    parsed_count = 0
    while True:
        rows = list(islice(spreadsheet.rows, STAGING_BATCH_SIZE))
        with runtime.sessions.begin() as session:
            contact_import = session.scalar(_select_for_staging(id=import_id))
            if contact_import is None:
                return
            if not rows:
                _finish_staging(session, contact_import, spreadsheet)
                return
            # An earlier or concurrent attempt has already stored the first `row_count` rows.
            _store_rows(session, contact_import, rows[contact_import.row_count - parsed_count :])
        parsed_count += len(rows)


def _store_rows(session: Session, contact_import: ContactImport, rows: list[SheetRow]) -> None:
    foreign_key = {"org_id": contact_import.org_id, "import_id": contact_import.id}
    copy_batch(session, ImportRow, [foreign_key | row._asdict() for row in rows])
    contact_import.row_count += len(rows)
    indexes = {index for row in rows for index, cell in enumerate(row.cells) if cell}
    indexes.update(contact_import.nonempty_column_indexes)
    contact_import.nonempty_column_indexes = sorted(indexes)


def _finish_staging(
    session: Session, contact_import: ContactImport, spreadsheet: Spreadsheet
) -> None:
    titles, fields = dict(enumerate(spreadsheet.titles)), dict(enumerate(spreadsheet.fields))
    indexes = range(max(contact_import.nonempty_column_indexes, default=0) + 1)
    contact_import.column_titles = [
        titles.get(index) or f"Coluna {get_column_letter(index + 1)}" for index in indexes
    ]
    contact_import.column_fields = [
        fields.get(index, ContactField.IGNORED).value for index in indexes
    ]
    contact_import.sheet_name = spreadsheet.sheet_name
    contact_import.failure_count = 0
    contact_import.status = ImportStatus.PREVIEW
    delete_uploaded_file(session, contact_import.id)


def _refuse_file(session: Session, contact_import: ContactImport, message: str) -> None:
    contact_import.status = ImportStatus.REFUSED
    contact_import.refusal_message = message
    contact_import.row_count = 0
    session.execute(delete(ImportRow).filter_by(import_id=contact_import.id))
    delete_uploaded_file(session, contact_import.id)
