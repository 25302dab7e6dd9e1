"""Assembles the HTTP and WebSocket application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from trato.core.domains import import_domain_modules
from trato.core.problems import PROBLEM_MEDIA_TYPE, Problem, register_problem_handlers
from trato.core.rate_limits import RequestRateLimiter
from trato.core.request_ids import RequestLogMiddleware
from trato.core.runtime import create_runtime
from trato.core.settings import Settings
from trato.events.feed import EventHub
from trato.events.middleware import EVENT_SEQUENCE_HEADER, EventSequenceMiddleware
from trato.web.body_limits import BodyLimitMiddleware
from trato.web.errors import build_error_response
from trato.web.pages import STATIC_DIRECTORY

_UNCOMPRESSED_TYPES = (
    # A file keeps its Content-Length, from which the app shows a download's progress.
    "application/octet-stream",
    "application/pdf",
    "audio/*",
    "image/*",
    "video/*",
    # A page holds a CSRF token beside reflected input, which compression would leak (BREACH).
    "text/html",
)
_PROBLEM_RESPONSE = {
    "model": Problem,
    "description": "An error, identified by `code`.",
    "content": {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
}


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        runtime = create_runtime(settings)
        app.state.runtime = runtime
        app.state.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)
        app.state.request_rate_limiter = RequestRateLimiter(settings)
        app.state.event_hub = EventHub(runtime)
        listener = asyncio.create_task(app.state.event_hub.listen_for_notifications())
        yield
        listener.cancel()
        runtime.close()

    app = FastAPI(
        title="Trato",
        version=version("trato"),
        lifespan=lifespan,
        responses={"default": _PROBLEM_RESPONSE},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_problem_handlers(app, build_error_response)
    # The last middleware added is the outermost.
    app.add_middleware(EventSequenceMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1, exclude_content_types=_UNCOMPRESSED_TYPES)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[EVENT_SEQUENCE_HEADER, "Date"],
    )
    app.add_middleware(RequestLogMiddleware)
    routers = [module.router for module in import_domain_modules("router")]
    # Routes are tried in order, so those of the API precede those of the pages.
    for router in sorted(routers, key=lambda item: not item.include_in_schema):
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
