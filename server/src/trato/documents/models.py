from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key
from trato.media.models import Media


class Document(TenantModel):
    __tablename__ = "documents"
    __table_args__ = (
        build_tenant_foreign_key("media_id", "media"),
        Index("ix_documents_library", "org_id", "folder", "name", "id"),
    )

    folder: Mapped[str]
    name: Mapped[str]
    media_id: Mapped[UUID] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True, viewonly=True)
