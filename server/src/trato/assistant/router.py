from typing import Annotated

from fastapi import APIRouter, Query

from trato.assistant.schemas import (
    AssistantMessageOut,
    ChatAnswer,
    ChatRequest,
    ConversationRequest,
    SuggestionOut,
    SummaryOut,
)
from trato.auth.dependencies import CurrentActor
from trato.core.errors import ServiceUnavailableError
from trato.core.pagination import Page, PageQuery

router = APIRouter(prefix="/assistant", tags=["assistant"])


@router.get("/messages")
def list_assistant_messages(
    actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[AssistantMessageOut]:
    """The caller's questions and their answers, newest first."""
    raise ServiceUnavailableError("assistant_unavailable", "no engine is installed")


@router.post("/chat")
def answer_question(actor: CurrentActor, request: ChatRequest) -> ChatAnswer:
    raise ServiceUnavailableError("assistant_unavailable", "no engine is installed")


@router.post("/summarize")
def summarize_conversation(actor: CurrentActor, request: ConversationRequest) -> SummaryOut:
    raise ServiceUnavailableError("assistant_unavailable", "no engine is installed")


@router.post("/suggest")
def suggest_reply(actor: CurrentActor, request: ConversationRequest) -> SuggestionOut:
    raise ServiceUnavailableError("assistant_unavailable", "no engine is installed")
