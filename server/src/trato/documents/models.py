from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.ext.associationproxy import association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key
from trato.core.records import Versioned
from trato.media.models import Media
from trato.media.urls import build_media_url


class Document(Versioned, TenantModel):
    __tablename__ = "documents"
    __table_args__ = (
        build_tenant_foreign_key("media_id", "media"),
        Index("ix_documents_library", "org_id", "folder", "name", "id"),
    )

    folder: Mapped[str]
    name: Mapped[str]
    media_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True, viewonly=True)
    mime = association_proxy("media", "mime")
    size = association_proxy("media", "size")

    @property
    def blob_url(self) -> str:
        return build_media_url(self.media_id)
