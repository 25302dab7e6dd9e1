import re
from dataclasses import dataclass, field
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter, ValidationError

from trato.assistant.builtin.drafts import rank_reply_options
from trato.assistant.engine import Answer, decline_question
from trato.assistant.language_model import prompts
from trato.assistant.language_model.client import ChatClient, FunctionCall, JsonObject, ModelError
from trato.assistant.localization import truncate_text
from trato.assistant.queries.registry import QUERIES, build_query_call, run_query
from trato.assistant.queries.results import QueryDeclinedError
from trato.assistant.schemas import MAX_ANSWER_LENGTH, Citation
from trato.assistant.threads import ReplyOption, Thread
from trato.assistant.transactions import UserDatabase

MAX_TOOL_ROUNDS = 3
MAX_TOOL_CALLS = 6
MAX_TOOL_RESULT_LENGTH = 2500

_ID_MARKER = re.compile(r" ?\[*[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\]*")
_JSON_OBJECT = TypeAdapter(JsonObject)


@dataclass(frozen=True)
class LanguageModelEngine:
    client: ChatClient

    async def answer_question(self, database: UserDatabase, question: str) -> Answer:
        async with self.client.begin_operation():
            messages = await database.run_transaction(prompts.build_chat_messages, question)
            tools = _ToolRunner(database)
            for _ in range(MAX_TOOL_ROUNDS + 1):
                reply = await self.client.request_completion(messages, prompts.build_tools())
                if not reply.tool_calls:
                    return await tools.build_answer(reply.get_text())
                tool_calls = [call.model_dump() for call in reply.tool_calls]
                messages.append({"role": "assistant", "content": "", "tool_calls": tool_calls})
                for call in reply.tool_calls:
                    content = prompts.format_json(await tools.run_tool(call.function))
                    messages.append({"role": "tool", "tool_call_id": call.id, "content": content})
            raise ModelError(f"no answer after {MAX_TOOL_ROUNDS} tool rounds")

    async def summarize_thread(self, thread: Thread) -> str:
        return await self._generate_text(prompts.build_summary_messages(thread))

    async def draft_reply(self, thread: Thread, options: list[ReplyOption]) -> str:
        fitting_options = await run_in_threadpool(rank_reply_options, thread, options)
        return await self._generate_text(prompts.build_draft_messages(thread, fitting_options))

    async def _generate_text(self, messages: list[JsonObject]) -> str:
        async with self.client.begin_operation():
            reply = await self.client.request_completion(messages)
            return truncate_text(reply.get_text(), MAX_ANSWER_LENGTH)


@dataclass
class _ToolRunner:
    """Runs the tool calls for one question, and records what they returned."""

    database: UserDatabase
    call_count: int = 0
    query_names: list[str] = field(default_factory=list)
    sources: dict[UUID, Citation] = field(default_factory=dict)

    async def run_tool(self, function: FunctionCall) -> JsonObject:
        """Return the result, or an error that the model can correct in its next round."""
        self.call_count += 1
        if self.call_count > MAX_TOOL_CALLS:
            raise ModelError(f"more than {MAX_TOOL_CALLS} tool calls")
        if function.name not in QUERIES:
            return {"error": "no tool has this name"}
        try:
            values = _JSON_OBJECT.validate_json(function.arguments or "{}")
            call = build_query_call(function.name, values)
            result = await self.database.run_transaction(run_query, call)
        except (ValidationError, QueryDeclinedError) as error:
            return {"error": truncate_text(str(error), MAX_TOOL_RESULT_LENGTH)}
        citations = result.list_citations()
        self.query_names.append(call.name)
        self.sources.update({citation.id: citation for citation in citations})
        text = truncate_text(result.format_text(), MAX_TOOL_RESULT_LENGTH)
        return {"result": text, "records": citations}

    async def build_answer(self, text: str) -> Answer:
        # Without a query, nothing in the text is known to come from the database.
        if not self.query_names:
            return await self.database.run_transaction(decline_question)
        return Answer(
            _ID_MARKER.sub("", text),
            query_names=list(dict.fromkeys(self.query_names)),
            citations=[
                item for item in self.sources.values() if str(item.id) in text or item.label in text
            ],
            source_ids=list(self.sources),
        )
