"""FastAPI dependencies that provide the runtime and the request's transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from anyio import CancelScope, CapacityLimiter, to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from trato.core.runtime import Runtime


async def _get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(_get_runtime)]


async def _begin_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    # Without this limit, every thread can wait for a connection that is held by a request
    # that waits for a thread.
    async with connection.app.state.connection_semaphore:
        # A session does no I/O until its first statement, so only its end needs a thread.
        session = connection.app.state.runtime.sessions()
        connection.state.session_info = session.info
        has_succeeded = False
        try:
            yield session
            has_succeeded = True
        finally:
            if session.in_transaction():
                # Neither cancellation nor a full thread pool may delay the release of row locks.
                with CancelScope(shield=True):
                    await to_thread.run_sync(
                        _end_transaction, session, has_succeeded, limiter=CapacityLimiter(1)
                    )


def _end_transaction(session: Session, has_succeeded: bool) -> None:
    with session:
        if has_succeeded:
            session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(_begin_transaction, scope="function")]
