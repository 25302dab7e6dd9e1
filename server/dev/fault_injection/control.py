"""Serves the fakes, with the endpoints through which the clients restart and observe the stack."""

import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from fastapi import APIRouter
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from dev.fakes_app import create_fakes_app
from dev.fault_injection.provider import UnreliableGraphApi
from dev.fault_injection.stack import Stack
from dev.storage import open_runtime
from trato.core.runtime import Runtime
from trato.messages.models import Message, MessageStatus
from trato.webhooks.models import Webhook

# Longer than any client's, so that the server never closes a connection that is being reused.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


@contextmanager
def serve_fakes(stack: Stack, seed: int) -> Iterator[None]:
    graph_api = UnreliableGraphApi(stack.api_urls, seed)
    with (
        open_runtime(stack.environment) as runtime,
        graph_api.run_webhook_senders(),
        socket.create_server(("127.0.0.1", stack.environment.fakes_port)) as listener,
    ):
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        app = create_fakes_app(runtime, webhook_url=None)
        app.state.graph_api = graph_api
        app.include_router(_build_control_router(stack, runtime, graph_api))
        server = uvicorn.Server(
            uvicorn.Config(app, log_level="error", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS)
        )
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield
        finally:
            # Waits for a restart in progress, which would otherwise outlive the stack.
            server.should_exit = True
            thread.join()


def _build_control_router(
    stack: Stack, runtime: Runtime, graph_api: UnreliableGraphApi
) -> APIRouter:
    router = APIRouter(prefix="/faults")

    @router.post("/services/{name}/restart", status_code=204)
    def restart_service(name: str) -> None:
        stack.services[name].restart_process()

    @router.get("/crashed-services")
    def list_crashed_services() -> list[str]:
        return [name for name, service in stack.services.items() if service.has_crashed()]

    @router.get("/provider-counts")
    def count_provider_faults() -> dict[str, int]:
        return graph_api.count_faults()

    @router.get("/backlog")
    def count_pending_work() -> dict[str, int] | None:
        """Returns null while PostgreSQL is down."""
        count_webhooks = select(func.count()).where(Webhook.next_attempt_at.is_not(None))
        count_messages = select(func.count()).where(Message.status == MessageStatus.QUEUED)
        try:
            # Work moves through these stages in this order, so none is missed between two counts.
            with runtime.sessions() as session:
                return {
                    "queuedMessages": session.execute(count_messages).scalar_one(),
                    "unacknowledgedWebhooks": graph_api.count_unacknowledged_webhooks(),
                    "unprocessedWebhooks": session.execute(count_webhooks).scalar_one(),
                }
        except OperationalError:
            return None

    return router
