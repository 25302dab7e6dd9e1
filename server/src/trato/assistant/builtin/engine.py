from fastapi.concurrency import run_in_threadpool

from trato.assistant.builtin.drafts import rank_reply_options
from trato.assistant.builtin.questions import build_lexicons, interpret_question
from trato.assistant.builtin.summary import build_summary
from trato.assistant.context import Context
from trato.assistant.engine import Answer, decline_question
from trato.assistant.queries.registry import run_query
from trato.assistant.queries.results import QueryDeclinedError
from trato.assistant.threads import ReplyOption, Thread
from trato.assistant.transactions import UserDatabase


class BuiltinEngine:
    async def answer_question(self, database: UserDatabase, question: str) -> Answer:
        return await database.run_transaction(build_answer, question)

    async def summarize_thread(self, thread: Thread) -> str:
        return await run_in_threadpool(build_summary, thread)

    async def draft_reply(self, thread: Thread, options: list[ReplyOption]) -> str | None:
        fitting_options = await run_in_threadpool(rank_reply_options, thread, options)
        return fitting_options[0].body if fitting_options else None


def build_answer(context: Context, question: str) -> Answer:
    call = interpret_question(context, build_lexicons(context), question)
    if call is None:
        return decline_question(context)
    try:
        result = run_query(context, call)
    except QueryDeclinedError as error:
        return decline_question(context, str(error))
    citations = result.list_citations()
    return Answer(
        result.format_text(),
        query_names=[call.name],
        citations=citations,
        source_ids=[citation.id for citation in citations],
    )
