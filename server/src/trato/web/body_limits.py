"""Limits on the size of a request body."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from trato.core.problems import build_body_size_problem
from trato.web.errors import build_error_response

_MEBIBYTE = 1024**2

DEFAULT_MAX_BODY_SIZE = _MEBIBYTE // 4
# By path prefix: the content's limit, plus 1 MiB for its envelope.
_MAX_BODY_SIZES = {
    "/webhooks/meta": (3 + 1) * _MEBIBYTE,
    "/media": (100 + 1) * _MEBIBYTE,
    "/console/documents/new": (100 + 1) * _MEBIBYTE,
    "/console/contacts/import": (20 + 1) * _MEBIBYTE,
}


def get_max_body_size(path: str) -> int:
    sizes = (size for prefix, size in _MAX_BODY_SIZES.items() if path.startswith(prefix))
    return next(sizes, DEFAULT_MAX_BODY_SIZE)


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length before any route runs, and otherwise as it streams."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_body_size = get_max_body_size(scope["path"])
        # The HTTP server has already refused a Content-Length that is not a number.
        if int(Headers(scope=scope).get("Content-Length", 0)) > max_body_size:
            response = build_error_response(Request(scope), build_body_size_problem(max_body_size))
            return await response(scope, receive, send)
        return await RequestBodyLimitMiddleware(self._app, max_body_size)(scope, receive, send)
