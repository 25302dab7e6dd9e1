"""Runs an import, one batch per task and transaction, so that it resumes after any failure."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, text, update
from sqlalchemy.orm import Session

from trato.contact_imports.merging import merge_drafts
from trato.contact_imports.models import ContactImport, ImportRow, ImportStatus
from trato.contact_imports.outcomes import RowOutcome, evaluate_row
from trato.contact_imports.staging import STAGING_TASK
from trato.core.clock import get_current_time
from trato.core.records import acquire_advisory_lock
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task

BATCH_TASK = "contact_imports.process_batch"
BATCH_SIZE = 1000
MAX_BATCH_ATTEMPTS = 5
STALL_TIMEOUT = timedelta(seconds=30)
IMPORT_RETENTION = timedelta(days=7)

logger = structlog.get_logger()


def lock_imports(session: Session, org_id: UUID) -> None:
    """Serialize an organization's batches: no constraint covers a contact without a phone."""
    acquire_advisory_lock(session, f"contact_imports:{org_id}")


def process_batch(runtime: Runtime, import_id: UUID) -> None:
    try:
        with runtime.sessions.begin() as session:
            if contact_import := _lock_running_import(session, import_id):
                _process_next_rows(session, contact_import)
    # Such as the unique violation when a webhook creates a contact of the batch concurrently.
    except Exception as error:
        # The exception's message is not logged, because that of COPY quotes the row.
        logger.error("contact_import_batch_failed", error_type=type(error).__name__)
        _schedule_retry(runtime, import_id)


def enqueue_stalled_imports(runtime: Runtime) -> None:
    """Recover imports whose task was lost with Redis or a worker."""
    tasks_by_status = {ImportStatus.STAGING: STAGING_TASK, ImportStatus.RUNNING: BATCH_TASK}
    statement = select(ContactImport.id, ContactImport.status).where(
        ContactImport.status.in_(tasks_by_status),
        ContactImport.updated_at < get_current_time() - STALL_TIMEOUT,
    )
    with runtime.sessions.begin() as session:
        for import_id, status in session.execute(statement):
            enqueue_task(session, tasks_by_status[status], import_id)


def delete_expired_imports(runtime: Runtime) -> None:
    is_expired = ContactImport.updated_at < get_current_time() - IMPORT_RETENTION
    with runtime.sessions.begin() as session:
        session.execute(delete(ContactImport).where(is_expired))


def _lock_running_import(session: Session, import_id: UUID) -> ContactImport | None:
    # SKIP LOCKED ends a duplicate task: the one that holds the lock enqueues the next batch.
    return session.scalar(
        select(ContactImport)
        .filter_by(id=import_id, status=ImportStatus.RUNNING)
        .with_for_update(key_share=True, skip_locked=True)
    )


def _process_next_rows(session: Session, contact_import: ContactImport) -> None:
    lock_imports(session, contact_import.org_id)
    _refresh_statistics(session, contact_import)
    is_pending = (ImportRow.import_id == contact_import.id) & (
        ImportRow.number > contact_import.last_row_number
    )
    rows = session.execute(
        select(ImportRow.number, ImportRow.cells)
        .where(is_pending)
        .order_by(ImportRow.number)
        .limit(BATCH_SIZE)
    ).all()
    if not rows:
        contact_import.status = ImportStatus.FINISHED
        return
    outcomes = [evaluate_row(contact_import.column_fields, number, cells) for number, cells in rows]
    merge_drafts(session, contact_import, [item.draft for item in outcomes if item.draft])
    _add_to_report(session, contact_import, [item for item in outcomes if item.message])
    is_unreported = (ImportRow.number <= rows[-1].number) & ImportRow.message.is_(None)
    session.execute(delete(ImportRow).where(is_pending, is_unreported))
    contact_import.last_row_number = rows[-1].number
    contact_import.failure_count = 0
    enqueue_task(session, BATCH_TASK, contact_import.id)


def _add_to_report(
    session: Session, contact_import: ContactImport, outcomes: list[RowOutcome]
) -> None:
    rows = [
        {
            "import_id": contact_import.id,
            "number": outcome.number,
            "is_rejected": outcome.draft is None,
            "message": outcome.message,
        }
        for outcome in outcomes
    ]
    session.execute(update(ImportRow), rows)
    rejected_count = sum(outcome.draft is None for outcome in outcomes)
    contact_import.rejected_count += rejected_count
    contact_import.warning_count += len(outcomes) - rejected_count


def _refresh_statistics(session: Session, contact_import: ContactImport) -> None:
    """Run ANALYZE whenever the number of processed batches doubles.

    Tables grow faster than autovacuum analyzes them. With stale statistics, each batch scans all
    of the organization's contacts, and the import takes quadratic time.
    """
    batch_count = contact_import.processed_count // BATCH_SIZE
    if batch_count.bit_count() == 1:
        session.execute(text("ANALYZE (SKIP_LOCKED) contacts, companies, contact_import_rows"))


def _schedule_retry(runtime: Runtime, import_id: UUID) -> None:
    with runtime.sessions.begin() as session:
        if contact_import := _lock_running_import(session, import_id):
            contact_import.failure_count += 1
            if contact_import.failure_count < MAX_BATCH_ATTEMPTS:
                delay_seconds = 2**contact_import.failure_count
                enqueue_task(session, BATCH_TASK, import_id, delay_seconds=delay_seconds)
            else:
                contact_import.status = ImportStatus.FAILED
