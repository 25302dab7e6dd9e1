"""Short transactions for a request that may wait for a language model between them."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Request
from sqlalchemy.orm import Session

from trato.assistant.context import Context
from trato.assistant.schemas import Language
from trato.auth.service import load_member
from trato.core.transactions import run_transaction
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

        def call_function(session: Session) -> ResultT:
            actor = load_member(session, self.device_session_id)
            actor.require_plan_feature(PlanFeature.AI)
            return function(Context(session, actor, self.language), *arguments)

        return await run_transaction(self.request, call_function)
