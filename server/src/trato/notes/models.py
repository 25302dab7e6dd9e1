from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from trato.core.orm import build_tenant_foreign_key
from trato.core.records import Versioned
from trato.subjects.models import SubjectRecord, build_subject_foreign_keys


class Note(Versioned, SubjectRecord):
    __tablename__ = "notes"
    __table_args__ = (
        *build_subject_foreign_keys(),
        build_tenant_foreign_key("author_id", "users"),
        Index("ix_notes_subject", "subject_id", "created_at"),
    )

    author_id: Mapped[UUID]
    body: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
