from typing import Self
from uuid import UUID

from pydantic import Field

from trato.core.schemas import OutputSchema
from trato.media.models import Media
from trato.media.urls import build_media_url, build_thumbnail_url


class MediaOut(OutputSchema):
    id: UUID
    file_name: str
    mime: str
    size: int
    duration_s: int | None
    width: int | None
    height: int | None
    url: str = Field(description="A path relative to the API's address.")
    thumbnail_url: str | None

    @classmethod
    def from_media(cls, media: Media) -> Self:
        return cls(
            id=media.id,
            file_name=media.file_name,
            mime=media.mime,
            size=media.size,
            duration_s=media.duration_s,
            width=media.width,
            height=media.height,
            url=build_media_url(media.id),
            thumbnail_url=build_thumbnail_url(media),
        )
