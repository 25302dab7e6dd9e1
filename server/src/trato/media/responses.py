"""HTTP responses that stream a stored object."""

import re
from typing import Annotated
from urllib.parse import quote

from fastapi import Header, Response
from fastapi.responses import StreamingResponse
from starlette.exceptions import HTTPException
from starlette.types import Receive, Scope, Send

from trato.core.errors import NotFoundError
from trato.core.settings import Settings
from trato.media.files import READ_CHUNK_BYTES
from trato.media.models import JPEG_KEY_EXTENSION, Media
from trato.media.naming import DEFAULT_MIME
from trato.media.object_store import use_object_store

RangeHeader = Annotated[str | None, Header(alias="Range")]

# Types that a browser displays without running their content. Any other type is a download.
_PASSIVE_MIME_PATTERN = re.compile(r"image/(jpeg|png|webp|gif)|(audio|video)/[a-z0-9.-]+")
_PDF_MIME = "application/pdf"
_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
_COMMON_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
    # Access can end at any time. The app keeps its own copy, by media id.
    "Cache-Control": "private, no-store",
}


class _ObjectResponse(Response):
    """Opens the object when the response is sent, after the request's transaction has ended."""

    def __init__(
        self, settings: Settings, key: str, headers: dict[str, str], byte_range: range | None = None
    ) -> None:
        super().__init__(status_code=206 if byte_range else 200, headers=_COMMON_HEADERS | headers)
        self._settings = settings
        self._key = key
        self._byte_range = byte_range

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_range = self._byte_range
        with use_object_store(self._settings) as store:
            result = await store.get_async(
                self._key,
                options={"range": (byte_range.start, byte_range.stop)} if byte_range else None,
            )
        self.headers["Content-Length"] = str(len(range(*result.range)))
        chunks = (memoryview(chunk) async for chunk in result.stream(READ_CHUNK_BYTES))
        await StreamingResponse(chunks, self.status_code, self.headers)(scope, receive, send)


def build_file_response(settings: Settings, media: Media, range_header: str | None) -> Response:
    is_passive = _PASSIVE_MIME_PATTERN.fullmatch(media.mime)
    disposition = "inline" if is_passive else "attachment"
    headers = {
        # With nosniff, a generic type also keeps our own pages from loading a file as a script.
        "Content-Type": media.mime if is_passive or media.mime == _PDF_MIME else DEFAULT_MIME,
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(media.file_name, safe='')}",
        "Accept-Ranges": "bytes",
    }
    if byte_range := _parse_range(range_header, media.size):
        headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{media.size}"
    return _ObjectResponse(settings, media.object_key, headers, byte_range)


def build_thumbnail_response(settings: Settings, media: Media) -> Response:
    if media.thumbnail_key is None:
        raise NotFoundError("thumbnail of media", media.id)
    mime = "image/jpeg" if media.thumbnail_key.endswith(JPEG_KEY_EXTENSION) else "image/webp"
    return _ObjectResponse(settings, media.thumbnail_key, {"Content-Type": mime})


def _parse_range(range_header: str | None, size: int) -> range | None:
    """Return None for the whole file: RFC 9110 lets a server ignore invalid or multiple ranges."""
    match = _RANGE_PATTERN.fullmatch(range_header or "")
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        byte_range = range(int(first), min(int(last) + 1, size) if last else size)
    else:
        byte_range = range(max(0, size - int(last)), size)
    if not byte_range:
        detail = f"Range {range_header} is outside the file's {size} bytes"
        raise HTTPException(416, detail, {"Content-Range": f"bytes */{size}"})
    return byte_range
