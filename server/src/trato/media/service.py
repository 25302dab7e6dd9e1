"""Who may read a stored file."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.errors import NotFoundError
from trato.core.runtime import get_session_runtime
from trato.documents.models import Document
from trato.media.models import Media
from trato.media.urls import decode_media_token
from trato.messages.models import Message
from trato.organizations.models import PlanFeature


def load_readable_media(session: Session, actor: Actor, media_id: UUID) -> Media:
    """Return the media that `actor` may download or attach to a message."""
    is_in_visible_message = exists().where(
        Message.media_id == media_id,
        Message.conversation_id == Conversation.id,
        build_visibility_filter(actor),
    )
    grants = [Media.uploader_id == actor.id, is_in_visible_message]
    if PlanFeature.DOCUMENTS in actor.plan_features:
        grants.append(exists().where(Document.media_id == media_id))
    media = session.scalar(
        select(Media).where(Media.id == media_id, Media.org_id == actor.org_id, or_(*grants))
    )
    if media is None:
        raise NotFoundError("media", media_id)
    return media


def load_signed_media(session: Session, token: str) -> Media:
    media_id = decode_media_token(get_session_runtime(session).settings, token)
    media = session.get(Media, media_id)
    if media is None:
        raise NotFoundError("media", media_id)
    return media
