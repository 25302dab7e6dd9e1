"""A server that speaks the OpenAI-compatible chat protocol and returns scripted replies."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, Literal
from uuid import uuid4

from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

BASE_PATH = "/language-model/v1"

JsonObject = dict[str, Any]

router = APIRouter(prefix=BASE_PATH)


class ChatMessage(BaseModel):
    role: Literal["system", "user", "assistant", "tool"]
    content: str
    tool_calls: list[JsonObject] = []
    tool_call_id: str | None = None


class CompletionRequest(BaseModel):
    model: str
    messages: list[ChatMessage] = Field(min_length=1)
    max_tokens: int
    tools: list[JsonObject] = []


@dataclass
class FakeLanguageModel:
    """A test assigns one to `app.state.language_model`."""

    # One for each request. A function runs while the request waits.
    replies: list[Response | Callable[[], Response]] = field(default_factory=list)
    requests: list[CompletionRequest] = field(default_factory=list)
    api_key: str | None = None


def build_completion(content: str | None, finish_reason: str = "stop", **fields: Any) -> Response:
    message = {"role": "assistant", "content": content, **fields}
    return JSONResponse({"choices": [{"message": message, "finish_reason": finish_reason}]})


def build_tool_completion(name: str, arguments: JsonObject | str) -> Response:
    text = arguments if isinstance(arguments, str) else json.dumps(arguments)
    call = {"id": uuid4().hex, "type": "function", "function": {"name": name, "arguments": text}}
    return build_completion(None, "tool_calls", tool_calls=[call])


@router.post("/chat/completions")
def create_completion(request: Request, body: CompletionRequest) -> Response:
    model: FakeLanguageModel = getattr(request.app.state, "language_model", FakeLanguageModel())
    if model.api_key and request.headers.get("Authorization") != f"Bearer {model.api_key}":
        raise HTTPException(401, "invalid API key")
    call_ids = [call["id"] for message in body.messages for call in message.tool_calls]
    if call_ids != [message.tool_call_id for message in body.messages if message.role == "tool"]:
        raise HTTPException(400, "each tool call must have one tool message")
    model.requests.append(body)
    if not model.replies:
        raise HTTPException(503, "no reply is scripted")
    reply = model.replies.pop(0)
    return reply if isinstance(reply, Response) else reply()
