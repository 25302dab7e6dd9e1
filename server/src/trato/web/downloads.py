"""Responses that send a generated file."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack
from io import SEEK_END
from tempfile import TemporaryFile
from typing import IO

from fastapi import Response
from fastapi.responses import StreamingResponse

from trato.media.files import READ_CHUNK_BYTES
from trato.media.naming import normalize_mime


def build_download_response(file_name: str, write_file: Callable[[IO[bytes]], None]) -> Response:
    """Call `write_file` now, so that a slow download holds no transaction. `file_name` is ASCII."""
    with ExitStack() as stack:
        file = stack.enter_context(TemporaryFile())
        write_file(file)
        stack.pop_all()
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Content-Length": str(file.seek(0, SEEK_END)),
        "Content-Type": normalize_mime(None, file_name),
        "Cache-Control": "no-store",
    }
    return StreamingResponse(_read_and_close(file), headers=headers)


def _read_and_close(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(READ_CHUNK_BYTES):
            yield chunk
