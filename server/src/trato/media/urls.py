"""Links to stored files."""

from datetime import timedelta
from uuid import UUID

from trato.core.clock import get_current_time
from trato.core.settings import Settings
from trato.core.signing import decode_token, encode_token
from trato.media.models import Media

SIGNED_URL_LIFETIME = timedelta(hours=1)

_TOKEN_KIND = "media_token"


def build_media_url(media_id: UUID) -> str:
    """Return a path relative to the API's address. It needs a bearer token."""
    return f"/media/{media_id}"


def build_thumbnail_url(media: Media) -> str | None:
    return f"{build_media_url(media.id)}/thumbnail" if media.thumbnail_key else None


def build_signed_path(settings: Settings, media_id: UUID) -> str:
    """Return a path that anyone can read for SIGNED_URL_LIFETIME."""
    claims = {"sub": str(media_id), "exp": get_current_time() + SIGNED_URL_LIFETIME}
    return f"/signed-media?token={encode_token(settings, claims, _TOKEN_KIND)}"


def decode_media_token(settings: Settings, token: str) -> UUID:
    """Return the id of the media that a signed URL's `token` grants."""
    return UUID(decode_token(settings, token, _TOKEN_KIND)["sub"])
