"""Holds an uploaded file until a worker has read it.

The file is in PostgreSQL, not in the media store, so that staging, discarding and erasure each
delete it in their own transaction.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from trato.contact_imports.models import ContactImport, FileChunk
from trato.core.runtime import Runtime

CHUNK_BYTES = 1024**2


def store_uploaded_file(session: Session, contact_import: ContactImport, file: IO[bytes]) -> None:
    statement = insert(FileChunk).values(org_id=contact_import.org_id, import_id=contact_import.id)
    file.seek(0)
    for index, content in enumerate(iter(partial(file.read, CHUNK_BYTES), b"")):
        session.execute(statement.values(index=index, content=content))


@contextmanager
def open_uploaded_file(runtime: Runtime, import_id: UUID) -> Iterator[IO[bytes]]:
    statement = select(FileChunk.content).filter_by(import_id=import_id).order_by(FileChunk.index)
    with TemporaryFile() as file:
        with runtime.sessions() as session:
            file.writelines(session.scalars(statement.execution_options(yield_per=1)))
        yield file


def delete_uploaded_file(session: Session, import_id: UUID) -> None:
    session.execute(delete(FileChunk).filter_by(import_id=import_id))
