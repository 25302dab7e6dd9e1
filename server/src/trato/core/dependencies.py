"""FastAPI dependencies that provide the runtime and the request's transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from trato.core.runtime import Runtime


async def _get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(_get_runtime)]


async def _reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    # Without this limit, every thread can wait for a connection that is held by a request
    # that waits for a thread.
    async with connection.app.state.connection_semaphore:
        yield


def _begin_transaction(
    connection: HTTPConnection,
    runtime: CurrentRuntime,
    _reservation: Annotated[None, Depends(_reserve_connection, scope="function")],
) -> Iterator[Session]:
    with runtime.sessions.begin() as session:
        connection.state.session_info = session.info
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(_begin_transaction, scope="function")]
