from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import Base

DEFAULT_TIMEZONE = "America/Sao_Paulo"


class PlanFeature(StrEnum):
    AI = "ai"
    INSTAGRAM = "instagram"
    MESSENGER = "messenger"
    DOCUMENTS = "documents"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    plan_features: Mapped[list[str]]
    timezone: Mapped[str] = mapped_column(default=DEFAULT_TIMEZONE)
