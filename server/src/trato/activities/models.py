from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from trato.subjects.models import SubjectRecord, build_subject_foreign_keys


class Activity(SubjectRecord):
    """An origin or a stage move. History reads its other kinds from their own tables."""

    __tablename__ = "activities"
    __table_args__ = (
        *build_subject_foreign_keys(),
        Index("ix_activities_subject", "subject_id", "at"),
    )

    kind: Mapped[str]
    payload: Mapped[dict[str, Any]]
    at: Mapped[datetime]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
