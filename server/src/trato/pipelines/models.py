from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key


class StageKind(StrEnum):
    OPEN = "open"
    WON = "won"
    LOST = "lost"


class Stage(TenantModel):
    __tablename__ = "stages"
    __table_args__ = (
        build_tenant_key(),
        build_tenant_foreign_key("pipeline_id", "pipelines", "CASCADE"),
    )

    pipeline_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    position: Mapped[int]
    kind: Mapped[StageKind]


class Pipeline(TenantModel):
    """Always has a stage of kind `open`."""

    __tablename__ = "pipelines"
    __table_args__ = (build_tenant_key(),)

    name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    stages: Mapped[list[Stage]] = relationship(
        lazy="selectin",
        order_by=Stage.position,
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
    )

    def find_stage(self, stage_id: UUID | None) -> Stage | None:
        return next((stage for stage in self.stages if stage.id == stage_id), None)

    def get_first_open_stage(self) -> Stage:
        return next(stage for stage in self.stages if stage.kind == StageKind.OPEN)
