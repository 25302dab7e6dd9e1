"""Short transactions for a request that may wait for a language model between them."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool

from trato.assistant.context import Context
from trato.assistant.schemas import Language
from trato.auth.service import load_actor
from trato.core.errors import ForbiddenError
from trato.organizations.models import PlanFeature

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class UserDatabase:
    """The database as the signed-in user. It holds no connection or thread between calls."""

    request: Request
    device_session_id: UUID
    language: Language

    async def run_transaction(
        self, function: Callable[[Context, *ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Authorize the user again, call `function(context, *arguments)` and commit."""

        def call_function() -> ResultT:
            with self.request.app.state.runtime.sessions.begin() as session:
                # EventSequenceMiddleware reads the response's event sequence from it.
                self.request.state.session_info = session.info
                actor = load_actor(session, self.device_session_id)
                if not actor.is_active:
                    raise ForbiddenError("no_membership", f"user {actor.id} is not active")
                actor.require_plan_feature(PlanFeature.AI)
                return function(Context(session, actor, self.language), *arguments)

        async with self.request.app.state.connection_semaphore:
            return await run_in_threadpool(call_function)
