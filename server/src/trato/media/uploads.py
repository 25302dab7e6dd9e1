"""Stores a user's upload, at most once for each id."""

from typing import IO
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from trato.auth.actor import Actor
from trato.core.errors import ConflictError
from trato.core.records import insert_record
from trato.core.runtime import Runtime
from trato.media.files import delete_objects, store_file
from trato.media.models import Media


def store_upload(
    runtime: Runtime,
    actor: Actor,
    media_id: UUID,
    source: IO[bytes],
    file_name: str | None,
    mime: str | None,
) -> Media:
    """Store `source` and commit its row. No connection is held while the file is processed."""
    media = store_file(
        runtime.settings, actor.org_id, source, file_name=file_name, mime=mime, uploader_id=actor.id
    )
    media.id = media_id
    try:
        with runtime.sessions.begin() as session:
            insert_record(session, media)
    except IntegrityError:
        delete_objects(runtime.settings, media)
        if first_upload := _find_upload(runtime, actor, media_id):
            return first_upload
        raise
    return media


def _find_upload(runtime: Runtime, actor: Actor, media_id: UUID) -> Media | None:
    with runtime.sessions.begin() as session:
        media = session.get(Media, media_id)
    if media and media.uploader_id != actor.id:
        raise ConflictError("id_conflict", f"id {media_id} belongs to another record")
    return media
