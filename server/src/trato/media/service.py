"""Who may read a stored file."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.errors import NotFoundError
from trato.media.models import Media


def load_readable_media(session: Session, actor: Actor, media_id: UUID) -> Media:
    """Return the media that `actor` may download or attach to a message."""
    media = session.scalar(
        select(Media).where(
            Media.id == media_id, Media.org_id == actor.org_id, Media.uploader_id == actor.id
        )
    )
    if media is None:
        raise NotFoundError("media", media_id)
    return media
