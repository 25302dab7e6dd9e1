"""The decorator of the API's authenticated endpoints."""

from collections.abc import Awaitable, Callable
from functools import update_wrapper
from inspect import signature
from typing import Any, Concatenate, TypeVar

from fastapi import Request
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.dependencies import BearerClaims
from trato.auth.service import load_member
from trato.core.transactions import run_transaction

ResultT = TypeVar("ResultT")


def run_as_member(
    endpoint: Callable[Concatenate[Session, Actor, ...], ResultT],
) -> Callable[..., Awaitable[ResultT]]:
    """Call `endpoint` with a session and the authenticated member, and commit before responding.

    FastAPI provides the endpoint's other parameters. Providing the first two as dependencies
    would take three more thread switches, each about a tenth of a short request.
    """

    async def handle_request(request: Request, claims: BearerClaims, **arguments: Any) -> ResultT:
        def call_endpoint(session: Session) -> ResultT:
            if request.method == "GET":
                # A read needs no BEGIN and COMMIT: each statement has its own snapshot anyway.
                session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            return endpoint(session, load_member(session, claims.sid), **arguments)

        return await run_transaction(request, call_endpoint)

    # FastAPI sees the signature of `endpoint`, with `request` and `claims` as the first two.
    request, claims, _arguments = signature(handle_request).parameters.values()
    _session, _actor, *parameters = signature(endpoint).parameters.values()
    handle_request.__signature__ = signature(endpoint).replace(  # type: ignore[attr-defined]
        parameters=[request, claims, *parameters]
    )
    return update_wrapper(handle_request, endpoint)
