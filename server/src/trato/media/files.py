"""Writes, reads and deletes the objects of a Media row. These calls block and use no database."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import SEEK_END
from tempfile import NamedTemporaryFile, TemporaryFile
from typing import IO
from uuid import UUID, uuid4

from obstore import open_writer

from trato.core.errors import ApiError
from trato.core.settings import Settings
from trato.media.images import inspect_image
from trato.media.models import JPEG_KEY_EXTENSION, Media
from trato.media.naming import normalize_file_name, normalize_mime, split_extension
from trato.media.object_store import use_object_store
from trato.media.recordings import M4A_MIME, process_recording

MAX_FILE_BYTES = 100 * 1024 * 1024
READ_CHUNK_BYTES = 256 * 1024

_MIN_S3_PART_BYTES = 5 * 1024 * 1024


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self, size: int) -> None:
        super().__init__(
            "content_too_large", f"file must have at most {MAX_FILE_BYTES} bytes, got {size}"
        )


def store_file(
    settings: Settings,
    org_id: UUID,
    source: IO[bytes],
    *,
    file_name: str | None,
    mime: str | None,
    uploader_id: UUID | None = None,
) -> Media:
    """Store the seekable `source` and return its row, which the caller adds to a session.

    Call it outside a transaction: it can take seconds. An image gets a thumbnail, and audio that
    iOS cannot play becomes M4A. Any other file, or an undecodable one, is stored unchanged.
    """
    if (size := source.seek(0, SEEK_END)) > MAX_FILE_BYTES:
        raise FileTooLargeError(size)
    media = Media(
        id=uuid4(), org_id=org_id, uploader_id=uploader_id, object_key=f"{org_id}/{uuid4()}"
    )
    image = inspect_image(source)
    media.mime = image.mime if image else normalize_mime(mime, file_name)
    media.file_name = normalize_file_name(file_name, media.mime)
    with use_object_store(settings) as store, NamedTemporaryFile() as transcoded:
        if image:
            media.width, media.height = image.width, image.height
            extension = JPEG_KEY_EXTENSION if image.thumbnail.is_jpeg else ""
            media.thumbnail_key = f"{media.object_key}.thumbnail{extension}"
            store.put(media.thumbnail_key, image.thumbnail.content)
        elif recording := process_recording(source, media.mime, transcoded.name):
            media.duration_s = recording.duration_s
            if recording.is_transcoded:
                source, media.mime = transcoded, M4A_MIME
                media.file_name = f"{split_extension(media.file_name)[0]}.m4a"
        media.size = source.seek(0, SEEK_END)
        source.seek(0)
        # One part at a time, of the smallest size, bounds the memory of a large file.
        with open_writer(
            store, media.object_key, buffer_size=_MIN_S3_PART_BYTES, max_concurrency=1
        ) as writer:
            shutil.copyfileobj(source, writer)
    return media


@contextmanager
def open_file(settings: Settings, media: Media) -> Iterator[IO[bytes]]:
    """Yield a seekable temporary copy of the stored file, such as httpx needs for an upload."""
    with TemporaryFile() as copy:
        with use_object_store(settings) as store:
            copy.writelines(store.get(media.object_key).stream(READ_CHUNK_BYTES))
        copy.seek(0)
        yield copy


def delete_objects(settings: Settings, media: Media) -> None:
    for key in filter(None, (media.object_key, media.thumbnail_key)):
        with use_object_store(settings) as store, suppress(FileNotFoundError):
            store.delete(key)
