from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, FastAPI, Query, Request
from sqlalchemy.orm import Session

from trato.assistant import operations, service
from trato.assistant.builtin.engine import BuiltinEngine
from trato.assistant.engine import Engine
from trato.assistant.language_model.client import ChatClient
from trato.assistant.language_model.engine import LanguageModelEngine
from trato.assistant.schemas import (
    AssistantMessageOut,
    ChatAnswer,
    ChatRequest,
    ConversationRequest,
    SuggestionOut,
    SummaryOut,
)
from trato.assistant.transactions import UserDatabase
from trato.auth.actor import Actor
from trato.auth.dependencies import BearerClaims
from trato.auth.endpoints import run_as_member
from trato.core.dependencies import CurrentRuntime
from trato.core.pagination import Page, PageQuery


@asynccontextmanager
async def _open_http_client(app: FastAPI) -> AsyncIterator[None]:
    # ChatClient sets one deadline for all the requests of an operation.
    async with httpx.AsyncClient(timeout=None) as app.state.assistant_http_client:
        yield


async def _select_engine(request: Request, runtime: CurrentRuntime) -> Engine:
    settings = runtime.settings
    if settings.assistant_base_url and settings.assistant_model:
        return LanguageModelEngine(ChatClient(request.app.state.assistant_http_client, settings))
    return BuiltinEngine()


CurrentEngine = Annotated[Engine, Depends(_select_engine)]

router = APIRouter(prefix="/assistant", tags=["assistant"], lifespan=_open_http_client)


@router.get("/messages")
@run_as_member
def list_assistant_messages(
    session: Session, actor: Actor, query: Annotated[PageQuery, Query()]
) -> Page[AssistantMessageOut]:
    """The caller's questions and their answers, newest first."""
    return service.list_assistant_messages(session, actor, query)


@router.post("/chat")
async def answer_question(
    request: Request, claims: BearerClaims, engine: CurrentEngine, body: ChatRequest
) -> ChatAnswer:
    """A repeated `id` returns the stored answer. A failed request stores nothing."""
    database = UserDatabase(request, claims.sid, body.language)
    return await operations.answer_question(engine, database, body)


@router.post("/summarize")
async def summarize_conversation(
    request: Request, claims: BearerClaims, engine: CurrentEngine, body: ConversationRequest
) -> SummaryOut:
    database = UserDatabase(request, claims.sid, body.language)
    return await operations.summarize_conversation(engine, database, body.conversation_id)


@router.post("/suggest")
async def suggest_reply(
    request: Request, claims: BearerClaims, engine: CurrentEngine, body: ConversationRequest
) -> SuggestionOut:
    """Returns a draft, and sends nothing."""
    database = UserDatabase(request, claims.sid, body.language)
    return await operations.suggest_reply(engine, database, body.conversation_id)
