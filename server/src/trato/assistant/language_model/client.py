"""The OpenAI-compatible chat protocol."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

import httpx
import structlog
from pydantic import BaseModel, Field, ValidationError

from trato.core.errors import ServiceUnavailableError
from trato.core.settings import Settings
from trato.core.text import sanitize_text

MAX_OUTPUT_TOKENS = 1000

_FAILED_FINISH_REASONS = {"length", "content_filter", "abort", "error", "repetition"}

logger = structlog.get_logger()

JsonObject = dict[str, Any]


class ModelError(Exception):
    """The model gave no usable reply. The message is logged, so it quotes no content."""


class FunctionCall(BaseModel):
    name: str
    # A JSON object.
    arguments: str


class ToolCall(BaseModel):
    id: str
    type: str = "function"
    function: FunctionCall


class ModelMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None
    tool_calls: list[ToolCall] | None = None

    def get_text(self) -> str:
        """Return `content` without the reasoning that some servers leave in it."""
        text = (self.content or "").rpartition("</think>")[2].strip()
        if not text or text.startswith("<think>"):
            raise ModelError("content is empty")
        return sanitize_text(text)


class _Choice(BaseModel):
    message: ModelMessage
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True)
class ChatClient:
    http_client: httpx.AsyncClient
    settings: Settings

    @asynccontextmanager
    async def begin_operation(self) -> AsyncIterator[None]:
        """Apply the timeout to the whole block, and convert a failure of the model to a 503."""
        try:
            async with asyncio.timeout(self.settings.assistant_timeout_seconds):
                yield
        except (TimeoutError, httpx.HTTPError, ModelError) as error:
            reason = str(error) if isinstance(error, ModelError) else type(error).__name__
            logger.warning("assistant_unavailable", reason=reason)
            detail = f"the language model failed: {reason}"
            raise ServiceUnavailableError("assistant_unavailable", detail) from error

    async def request_completion(
        self, messages: list[JsonObject], tools: list[JsonObject] | None = None
    ) -> ModelMessage:
        api_key = self.settings.assistant_api_key
        response = await self.http_client.post(
            f"{self.settings.assistant_base_url}/chat/completions",
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            json={
                "model": self.settings.assistant_model,
                "messages": messages,
                "max_tokens": MAX_OUTPUT_TOKENS,
                **({"tools": tools} if tools else {}),
            },
        )
        if not response.is_success:
            raise ModelError(f"status code is {response.status_code}")
        try:
            choice = _Completion.model_validate_json(response.content).choices[0]
        except ValidationError:
            raise ModelError("response body is not a chat completion") from None
        if choice.message.refusal:
            raise ModelError("refusal is set")
        if choice.finish_reason in _FAILED_FINISH_REASONS:
            raise ModelError(f"finish_reason is {choice.finish_reason}")
        return choice.message
