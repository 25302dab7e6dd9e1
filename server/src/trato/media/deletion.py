"""Deletes media that no record refers to."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.media.files import delete_objects
from trato.media.models import Media

DELETION_TASK = "media.delete"
# The message that attaches an upload can wait this long in a phone's outbox.
UNREFERENCED_RETENTION = timedelta(days=7)

_BATCH_SIZE = 100


def release_media(session: Session, media_id: UUID) -> None:
    """After `session` commits, delete the row and its objects unless a record refers to it."""
    enqueue_task(session, DELETION_TASK, media_id)


def delete_released_media(runtime: Runtime, media_id: UUID) -> None:
    _delete_unreferenced_batch(runtime, Media.id == media_id)


def delete_expired_media(runtime: Runtime) -> None:
    is_expired = Media.created_at < get_current_time() - UNREFERENCED_RETENTION
    while _delete_unreferenced_batch(runtime, is_expired) == _BATCH_SIZE:
        pass


def _delete_unreferenced_batch(runtime: Runtime, condition: ColumnElement[bool]) -> int:
    """Return the number of deleted rows."""
    has_no_references = [
        ~exists().where(foreign_key.parent == Media.id)
        for table in Media.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "media.id"
    ]
    statement = select(Media).where(condition, *has_no_references).limit(_BATCH_SIZE)
    with runtime.sessions.begin() as session:
        batch = session.scalars(statement.with_for_update(skip_locked=True)).all()
        for media in batch:
            session.delete(media)
        # A reference that was added concurrently fails here, before any object is deleted.
        session.flush()
        for media in batch:
            delete_objects(runtime.settings, media)
    return len(batch)
