from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key
from trato.search.columns import build_search_column


class AssistantRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class AssistantMessage(TenantModel):
    """A question or its answer. Only `user_id` can read it."""

    __tablename__ = "assistant_messages"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("user_id", "users", "CASCADE"),
        build_tenant_foreign_key("question_id", "assistant_messages", "CASCADE"),
        Index("ix_assistant_messages_history", "user_id", "sequence"),
        Index("ix_assistant_messages_cited_ids", "cited_ids", postgresql_using="gin"),
    )

    user_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[AssistantRole]
    text: Mapped[str]
    search_text: Mapped[str] = build_search_column("text")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Only an answer has values in these columns.
    question_id: Mapped[UUID | None] = mapped_column(unique=True)
    query_names: Mapped[list[str]] = mapped_column(default=list)
    suggested_questions: Mapped[list[str]] = mapped_column(default=list)
    # Each item is a `schemas.Citation`.
    citations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    cited_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The conversations among `cited_ids`.
    conversation_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
