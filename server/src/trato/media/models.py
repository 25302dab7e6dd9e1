from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.clock import get_current_time
from trato.core.orm import TenantModel, build_tenant_foreign_key, build_tenant_key

# A thumbnail whose key lacks this extension is WebP.
JPEG_KEY_EXTENSION = ".jpg"


class Media(TenantModel):
    """A stored file, whose content never changes. It is kept while a foreign key refers to it."""

    __tablename__ = "media"
    __table_args__ = (build_tenant_key(), build_tenant_foreign_key("uploader_id", "users"))

    file_name: Mapped[str]
    mime: Mapped[str]
    size: Mapped[int] = mapped_column(BigInteger)
    duration_s: Mapped[int | None]
    # An image's dimensions as displayed, after its EXIF orientation.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Keys are random, so that a client-chosen id cannot overwrite another row's object.
    object_key: Mapped[str]
    thumbnail_key: Mapped[str | None]
    # None for a file that came from a provider.
    uploader_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
