"""Turns a user's draft into a message, within the limits of its channel."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.limits import ChannelLimits
from trato.conversations.models import Conversation
from trato.core.errors import InvalidFieldError
from trato.media.models import Media
from trato.media.service import load_readable_media
from trato.message_templates.filling import fill_template, load_sendable_template
from trato.messages.details import MessageDetails
from trato.messages.models import Direction, MediaStatus, Message, MessageKind
from trato.messages.schemas import MessageCreate


def build_message(
    session: Session,
    actor: Actor,
    conversation: Conversation,
    limits: ChannelLimits,
    draft: MessageCreate,
) -> Message:
    media = load_readable_media(session, actor, draft.media_id) if draft.media_id else None
    message = Message(
        id=draft.id,
        org_id=actor.org_id,
        conversation_id=conversation.id,
        direction=Direction.OUT,
        body=draft.body,
        sender_user_id=actor.id,
        correlation_id=str(draft.id),
        media_id=draft.media_id,
        media_status=MediaStatus.READY if media else None,
        reply_to_message_id=_find_quoted_id(session, conversation, draft.reply_to_message_id),
    )
    if draft.is_note:
        message.kind = MessageKind.NOTE
    elif draft.template:
        template = load_sendable_template(
            session, actor.org_id, conversation.channel_id, draft.template.id
        )
        header_kind = _check_attachment(limits, media, caption=None) if media else None
        filled = fill_template(template, draft.template.values, header_kind)
        message.kind, message.body = MessageKind.TEMPLATE, filled.body
        message.details = MessageDetails(template=filled.details).dump_column_value()
        message.template_request = filled.request
    elif media:
        message.kind = _check_attachment(limits, media, draft.body)
    else:
        _check_text(limits, draft.body or "")
        message.kind = MessageKind.TEXT
    return message


def _find_quoted_id(
    session: Session, conversation: Conversation, message_id: UUID | None
) -> UUID | None:
    """A reply that waited offline is sent without its quote if that message was discarded."""
    if message_id is None:
        return None
    in_thread = Message.conversation_id == conversation.id
    return session.scalar(select(Message.id).where(Message.id == message_id, in_thread))


def _check_text(limits: ChannelLimits, body: str) -> None:
    length = limits.measure_text(body)
    if length > limits.max_text_length:
        raise InvalidFieldError(
            "body",
            f"must have at most {limits.max_text_length} {limits.text_length_unit}, got {length}",
            "text_too_long",
        )


def _check_attachment(limits: ChannelLimits, media: Media, caption: str | None) -> MessageKind:
    """Return the kind of message that the channel makes of `media`."""
    limit = limits.find_media_limit(media.mime)
    if limit is None:
        detail = f"the channel does not accept {media.mime}"
        raise InvalidFieldError("media_id", detail, "media_type_unsupported")
    if media.size > limit.max_size:
        detail = f"size must be at most {limit.max_size} bytes, got {media.size}"
        raise InvalidFieldError("media_id", detail, "media_too_large")
    if caption and len(caption) > limit.max_caption_length:
        detail = f"must have at most {limit.max_caption_length} characters, got {len(caption)}"
        raise InvalidFieldError("body", detail, "caption_too_long")
    return limit.kind
