from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import build_tenant_foreign_key
from trato.core.records import Versioned
from trato.follow_ups.models import FollowUp
from trato.subjects.models import NamedSubjectRecord, build_subject_foreign_keys


class Card(Versioned, NamedSubjectRecord):
    __tablename__ = "cards"
    __table_args__ = (
        *build_subject_foreign_keys(),
        build_tenant_foreign_key("pipeline_id", "pipelines"),
        build_tenant_foreign_key("stage_id", "stages"),
        build_tenant_foreign_key("owner_id", "users"),
        UniqueConstraint("subject_id", "subject_type", "pipeline_id"),
        # Covers the board totals and the won indicator.
        Index(
            "ix_cards_stage",
            "stage_id",
            "stage_entered_at",
            "id",
            postgresql_include=["value_cents", "owner_id"],
        ),
        Index("ix_cards_organization", "org_id", "stage_entered_at", "id"),
    )

    pipeline_id: Mapped[UUID]
    stage_id: Mapped[UUID]
    value_cents: Mapped[int] = mapped_column(BigInteger)
    owner_id: Mapped[UUID]
    stage_entered_at: Mapped[datetime]
    lost_reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def next_follow_up_at(cls) -> Mapped[datetime | None]:
        return column_property(
            select(func.min(FollowUp.due_at))
            .filter_by(subject_type=cls.subject_type, subject_id=cls.subject_id, done_at=None)
            .correlate_except(FollowUp)
            .scalar_subquery(),
            expire_on_flush=False,
        )
