from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from trato.core.orm import build_tenant_foreign_key, build_tenant_key
from trato.core.records import Versioned
from trato.subjects.models import NamedSubjectRecord, build_subject_foreign_keys

_IS_OPEN = text("done_at IS NULL")


class FollowUp(Versioned, NamedSubjectRecord):
    __tablename__ = "follow_ups"
    __table_args__ = (
        build_tenant_key(),
        *build_subject_foreign_keys(),
        build_tenant_foreign_key("owner_id", "users"),
        Index("ix_follow_ups_subject", "subject_id", "due_at"),
        Index("ix_follow_ups_open", "org_id", "due_at", "id", postgresql_where=_IS_OPEN),
        Index(
            "ix_follow_ups_open_by_owner",
            "org_id",
            "owner_id",
            "due_at",
            "id",
            postgresql_where=_IS_OPEN,
        ),
    )

    owner_id: Mapped[UUID]
    title: Mapped[str]
    due_at: Mapped[datetime]
    done_at: Mapped[datetime | None]
