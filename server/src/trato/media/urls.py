"""Links to stored files."""

from datetime import timedelta
from uuid import UUID

import jwt

from trato.core.clock import get_current_time
from trato.core.errors import ForbiddenError
from trato.core.settings import Settings
from trato.media.models import Media

SIGNED_URL_LIFETIME = timedelta(hours=1)

_ALGORITHM = "HS256"


def build_media_url(media_id: UUID) -> str:
    """Return a path relative to the API's address. It needs a bearer token."""
    return f"/media/{media_id}"


def build_thumbnail_url(media: Media) -> str | None:
    return f"{build_media_url(media.id)}/thumbnail" if media.thumbnail_key else None


def build_signed_url(settings: Settings, media_id: UUID) -> str:
    """Return an absolute URL that anyone can read for SIGNED_URL_LIFETIME."""
    return f"{settings.public_url}{build_signed_path(settings, media_id)}"


def build_signed_path(settings: Settings, media_id: UUID) -> str:
    claims = {"sub": str(media_id), "exp": get_current_time() + SIGNED_URL_LIFETIME}
    # The token is in the query string, which request logs omit.
    return f"/signed-media?token={jwt.encode(claims, _load_key(settings), _ALGORITHM)}"


def decode_media_token(settings: Settings, token: str) -> UUID:
    """Return the id of the media that a signed URL's `token` grants."""
    try:
        return UUID(jwt.decode(token, _load_key(settings), [_ALGORITHM])["sub"])
    except jwt.InvalidTokenError as error:
        raise ForbiddenError("invalid_link", "token is invalid or expired") from error


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.derive_key("media_url"), _ALGORITHM)
