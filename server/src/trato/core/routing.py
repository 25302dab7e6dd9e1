from collections.abc import Callable
from functools import wraps
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute


class TransactionRoute(APIRoute):
    """Runs a synchronous endpoint and commits its `session` argument in one thread.

    A plain route behaves the same, but switches threads twice more: to validate the response and
    to commit. Each switch takes about a tenth of a short request.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        def call_and_commit(arguments: dict[str, Any]) -> Any:
            result = endpoint(**arguments)
            if session := arguments.get("session"):
                session.commit()
            return result

        @wraps(endpoint)
        async def call_in_thread(**arguments: Any) -> Any:
            return await run_in_threadpool(call_and_commit, arguments)

        super().__init__(path, call_in_thread, **options)
