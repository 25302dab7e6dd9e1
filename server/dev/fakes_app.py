"""One HTTP application with the `router` of every module in `dev.fakes`."""

from fastapi import FastAPI

from dev.fakes.graph_api.errors import GraphApiError, render_error
from dev.fakes.graph_api.state import FakeGraphApi
from dev.modules import import_submodules
from trato.core.runtime import Runtime


def create_fakes_app(runtime: Runtime, webhook_url: str | None) -> FastAPI:
    """With no `webhook_url`, the fake Graph API posts no webhook."""
    app = FastAPI(docs_url=None, redoc_url=None)
    app.state.runtime = runtime
    app.state.graph_api = FakeGraphApi(webhook_url)
    app.add_exception_handler(GraphApiError, render_error)
    for module in import_submodules("dev.fakes"):
        app.include_router(module.router)
    return app
