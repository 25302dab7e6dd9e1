from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from trato.assistant.models import AssistantRole
from trato.core.schemas import InputSchema, InputText, OutputSchema

MAX_QUESTION_LENGTH = 500
# A summary of this length fits in an internal note, with the lines that the app adds.
MAX_ANSWER_LENGTH = 3600


class Language(StrEnum):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


class CitationType(StrEnum):
    LEAD = "lead"
    COMPANY = "company"
    CONTACT = "contact"
    CONVERSATION = "conversation"


class Citation(OutputSchema):
    record_type: CitationType
    id: UUID
    label: str


class AssistantMessageOut(OutputSchema):
    id: UUID
    user_id: UUID
    sequence: int = Field(description="The order of the history.")
    role: AssistantRole
    text: str
    cited_ids: list[UUID] = Field(
        description="Every record that the answer is based on, and the contact of each."
    )
    citations: list[Citation] = Field(description="The cited records that are shown as chips.")
    query_names: list[str] = Field(description="Empty when the assistant declined to answer.")
    suggested_questions: list[str]
    is_redacted: bool = Field(
        default=False,
        description="The answer cites a conversation that the user no longer sees, so it is empty.",
    )
    created_at: datetime


class ChatRequest(InputSchema):
    id: UUID = Field(description="The id of the question.")
    text: InputText = Field(min_length=1, max_length=MAX_QUESTION_LENGTH)
    language: Language = Language.PORTUGUESE


class ChatAnswer(AssistantMessageOut):
    question: AssistantMessageOut


class ConversationRequest(InputSchema):
    conversation_id: UUID
    language: Language = Language.PORTUGUESE


class SummaryOut(OutputSchema):
    text: str
    message_count: int = Field(description="How many of the newest messages were read.")
    skipped_audio_count: int = Field(description="Of those, the audio messages, which it omits.")


class SuggestionOut(OutputSchema):
    text: str | None = Field(description="Null when no reply fits the conversation.")
