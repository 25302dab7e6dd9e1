"""The interface of the two engines."""

from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from trato.assistant.context import Context
from trato.assistant.schemas import Citation
from trato.assistant.threads import ReplyOption, Thread
from trato.assistant.transactions import UserDatabase


@dataclass(frozen=True)
class Answer:
    text: str
    query_names: list[str] = field(default_factory=list)
    citations: list[Citation] = field(default_factory=list)
    # Every record that a query returned, whether or not `citations` has it.
    source_ids: list[UUID] = field(default_factory=list)
    suggested_questions: list[str] = field(default_factory=list)


class Engine(Protocol):
    async def answer_question(self, database: UserDatabase, question: str) -> Answer: ...

    async def summarize_thread(self, thread: Thread) -> str: ...

    async def draft_reply(self, thread: Thread, options: list[ReplyOption]) -> str | None: ...


def decline_question(context: Context, reason: str | None = None) -> Answer:
    return Answer(
        reason or context.locale.format_text("declines.not_understood"),
        suggested_questions=context.locale.list_suggested_questions(),
    )
