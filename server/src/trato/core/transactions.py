"""Runs a whole transaction in one thread, from asynchronous code."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


async def run_transaction(
    connection: HTTPConnection,
    function: Callable[[Session, *ArgumentsT], ResultT],
    *arguments: *ArgumentsT,
) -> ResultT:
    """Call `function(session, *arguments)` and commit, or roll back if it raises."""

    def call_function() -> ResultT:
        with connection.app.state.runtime.sessions.begin() as session:
            # EventSequenceMiddleware reads the response's event sequence from it.
            connection.state.session_info = session.info
            return function(session, *arguments)

    async with connection.app.state.connection_semaphore:
        return await run_in_threadpool(call_function)
