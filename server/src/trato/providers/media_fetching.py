"""Downloads provider media, only from `settings.provider_media_origins`."""

import time
from fnmatch import fnmatchcase
from typing import IO

import httpx

from trato.core.runtime import Runtime
from trato.media.files import MAX_FILE_BYTES
from trato.providers.interface import MediaLocation, ProviderRequestError

DOWNLOAD_TIMEOUT_SECONDS = 240
MAX_REDIRECTS = 5


class ForbiddenMediaOriginError(Exception):
    pass


class MediaTooLargeError(Exception):
    pass


def fetch_media(runtime: Runtime, location: MediaLocation, output: IO[bytes]) -> str | None:
    """Stream the file to `output`, and return its Content-Type."""
    _check_size(location.expected_size or 0)
    try:
        content_type = _follow_redirects(runtime, location, output)
    except httpx.InvalidURL as error:
        raise ForbiddenMediaOriginError("the URL is invalid") from error
    except httpx.HTTPError as error:
        raise ProviderRequestError(type(error).__name__) from error
    if location.expected_size and output.tell() < location.expected_size:
        raise ProviderRequestError(f"expected {location.expected_size} bytes, got {output.tell()}")
    return content_type


def _follow_redirects(runtime: Runtime, location: MediaLocation, output: IO[bytes]) -> str | None:
    url = httpx.URL(location.url)
    first_origin = _get_origin(url)
    for _ in range(MAX_REDIRECTS + 1):
        origin = _get_origin(url)
        if not any(fnmatchcase(origin, item) for item in runtime.settings.provider_media_origins):
            raise ForbiddenMediaOriginError(f"origin {origin} is not in provider_media_origins")
        headers = {"Accept-Encoding": "identity"}
        if origin == first_origin:
            headers.update(location.headers)
        with runtime.http_client.stream("GET", url, headers=headers) as response:
            if response.next_request is None:
                _write_body(response, output)
                content_type: str | None = response.headers.get("Content-Type")
                return content_type
            url = response.next_request.url
    raise ProviderRequestError(f"more than {MAX_REDIRECTS} redirects")


def _write_body(response: httpx.Response, output: IO[bytes]) -> None:
    if response.status_code != httpx.codes.OK:
        raise ProviderRequestError(f"status {response.status_code}")
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    for chunk in response.iter_bytes():
        output.write(chunk)
        _check_size(output.tell())
        if time.monotonic() > deadline:
            raise ProviderRequestError(f"the download exceeded {DOWNLOAD_TIMEOUT_SECONDS} s")


def _check_size(size: int) -> None:
    if size > MAX_FILE_BYTES:
        raise MediaTooLargeError(f"size must be at most {MAX_FILE_BYTES} bytes, got {size}")


def _get_origin(url: httpx.URL) -> str:
    return f"{url.scheme}://{url.netloc.decode()}"
