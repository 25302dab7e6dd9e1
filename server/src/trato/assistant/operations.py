"""The three operations, for either engine."""

from uuid import UUID

from trato.assistant.engine import Engine
from trato.assistant.localization import truncate_text
from trato.assistant.schemas import (
    MAX_ANSWER_LENGTH,
    ChatAnswer,
    ChatRequest,
    SuggestionOut,
    SummaryOut,
)
from trato.assistant.service import find_stored_answer, store_answer
from trato.assistant.threads import (
    DRAFT_MESSAGE_COUNT,
    SUMMARY_MESSAGE_COUNT,
    list_reply_options,
    load_thread,
)
from trato.assistant.transactions import UserDatabase
from trato.messages.models import MessageKind


async def answer_question(
    engine: Engine, database: UserDatabase, request: ChatRequest
) -> ChatAnswer:
    if stored_answer := await database.run_transaction(find_stored_answer, request.id):
        return stored_answer
    answer = await engine.answer_question(database, request.text)
    return await database.run_transaction(store_answer, request, answer)


async def summarize_conversation(
    engine: Engine, database: UserDatabase, conversation_id: UUID
) -> SummaryOut:
    thread = await database.run_transaction(load_thread, conversation_id, SUMMARY_MESSAGE_COUNT)
    if any(message.body for message in thread.messages):
        text = await engine.summarize_thread(thread)
    else:
        text = thread.locale.format_text("summary.no_text" if thread.messages else "summary.empty")
    return SummaryOut(
        text=truncate_text(text, MAX_ANSWER_LENGTH),
        message_count=len(thread.messages),
        skipped_audio_count=sum(message.kind == MessageKind.AUDIO for message in thread.messages),
    )


async def suggest_reply(
    engine: Engine, database: UserDatabase, conversation_id: UUID
) -> SuggestionOut:
    thread = await database.run_transaction(load_thread, conversation_id, DRAFT_MESSAGE_COUNT)
    options = await database.run_transaction(list_reply_options, thread.conversation.contact)
    return SuggestionOut(text=await engine.draft_reply(thread, options))
