"""What an anonymous visitor does: send messages, read the thread and report receipts."""

import hashlib
import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile
from trato.contacts.models import ContactIdentity, IdentityKind
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.core.clock import get_current_time
from trato.core.errors import UnauthorizedError
from trato.core.rate_limits import enforce_rate_limit
from trato.core.records import acquire_advisory_lock
from trato.core.rows import fetch_rows
from trato.core.runtime import get_session_runtime
from trato.core.settings import Settings
from trato.media.urls import build_signed_path
from trato.messages.inbound import store_inbound_message
from trato.messages.models import Direction, Message, MessageKind, MessageStatus
from trato.messages.statuses import advance_status
from trato.providers.interface import InboundMessage
from trato.webchat.schemas import (
    MAX_THREAD_LENGTH,
    VisitorAttachment,
    VisitorMessage,
    VisitorMessageCreate,
    VisitorReceipt,
)
from trato.webchat.service import load_web_chat

REQUESTS_PER_ADDRESS = "240/minute"
CONVERSATIONS_PER_ADDRESS = "20/hour"
MESSAGES_PER_VISITOR = "20/minute"

_TOKEN_PATTERN = re.compile(r"[0-9a-f]{64}")
# Allowlists, so that a new kind or status stays private.
_VISIBLE_KINDS = (
    MessageKind.TEXT,
    MessageKind.IMAGE,
    MessageKind.AUDIO,
    MessageKind.VIDEO,
    MessageKind.FILE,
)
_VISIBLE_STATUSES = (MessageStatus.SENT, MessageStatus.DELIVERED, MessageStatus.READ)
_SELECT_CONVERSATION_ID = (
    select(Conversation.id)
    .join(ContactIdentity, ContactIdentity.contact_id == Conversation.contact_id)
    .where(
        Conversation.channel_id == bindparam("channel_id"),
        ContactIdentity.org_id == bindparam("org_id"),
        ContactIdentity.kind == IdentityKind.VISITOR_ID,
        ContactIdentity.value == bindparam("visitor_id"),
    )
    .execution_options(prepare=True)
)

ThreadVersion = list[tuple[UUID, MessageStatus]]


@dataclass(frozen=True)
class Visitor:
    # A hash of the visitor's token, which is never stored.
    id: str
    channel: Channel
    address: str


def authenticate_visitor(session: Session, widget_key: str, token: str, address: str) -> Visitor:
    """`token` is a secret that the visitor's browser generated."""
    if not _TOKEN_PATTERN.fullmatch(token):
        raise UnauthorizedError("the visitor token must be 64 hexadecimal digits")
    settings = get_session_runtime(session).settings
    enforce_rate_limit(settings, REQUESTS_PER_ADDRESS, "webchat_request", widget_key, address)
    channel = load_web_chat(session, widget_key).channel
    return Visitor(hashlib.sha256(f"{channel.id}:{token}".encode()).hexdigest(), channel, address)


def find_conversation_id(session: Session, visitor: Visitor) -> UUID | None:
    channel = visitor.channel
    parameters = {"channel_id": channel.id, "org_id": channel.org_id, "visitor_id": visitor.id}
    return fetch_rows(session, _SELECT_CONVERSATION_ID, parameters).scalar()


def send_visitor_message(session: Session, visitor: Visitor, draft: VisitorMessageCreate) -> None:
    """Store `draft`, unless the visitor has already sent its id."""
    settings = get_session_runtime(session).settings
    enforce_rate_limit(settings, MESSAGES_PER_VISITOR, "webchat_message", visitor.id)
    acquire_advisory_lock(session, visitor.id)
    if find_conversation_id(session, visitor) is None:
        key_parts = ("webchat_conversation", visitor.channel.external_id, visitor.address)
        enforce_rate_limit(settings, CONVERSATIONS_PER_ADDRESS, *key_parts)
    name = draft.name or f"Visitante {visitor.id[:4].upper()}"
    inbound = InboundMessage(
        provider_message_id=f"webchat.{visitor.id}.{draft.id}",
        customer=CustomerProfile({IdentityKind.VISITOR_ID: visitor.id}, name),
        sent_at=None,
        kind=MessageKind.TEXT,
        body=draft.body,
    )
    store_inbound_message(session, visitor.channel, inbound, get_current_time())


def apply_receipt(session: Session, visitor: Visitor, receipt: VisitorReceipt) -> None:
    """Ids that are not replies in the visitor's own thread are ignored."""
    conversation_id = find_conversation_id(session, visitor)
    if conversation_id is None:
        return
    conversation = lock_conversation(session, conversation_id)
    replies = _select_thread(conversation_id).where(
        Message.direction == Direction.OUT, Message.id.in_(receipt.message_ids)
    )
    for message in session.scalars(replies).all():
        advance_status(session, conversation, message, MessageStatus(receipt.status))


def get_thread_version(session: Session, conversation_id: UUID) -> ThreadVersion:
    """Return a value that changes whenever the result of `list_thread` does."""
    statement = _select_thread(conversation_id).with_only_columns(Message.id, Message.status)
    return [(row.id, row.status) for row in session.execute(statement)]


def list_thread(session: Session, conversation_id: UUID) -> list[VisitorMessage]:
    settings = get_session_runtime(session).settings
    newest_first = session.scalars(_select_thread(conversation_id)).all()
    return [_serialize_message(settings, message) for message in reversed(newest_first)]


def _select_thread(conversation_id: UUID) -> Select[Message]:
    return (
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.kind.in_(_VISIBLE_KINDS),
            Message.status.in_(_VISIBLE_STATUSES),
        )
        .order_by(Message.created_at.desc(), Message.sequence.desc())
        .limit(MAX_THREAD_LENGTH)
    )


def _serialize_message(settings: Settings, message: Message) -> VisitorMessage:
    is_from_visitor = message.direction == Direction.IN
    attachment = None
    if media := message.media:
        attachment = VisitorAttachment(
            url=build_signed_path(settings, media.id),
            file_name=media.file_name,
            size=media.size,
            width=media.width,
            height=media.height,
        )
    return VisitorMessage(
        # The widget knows its own messages by the ids that it gave them.
        id=str(message.provider_message_id).split(".")[-1] if is_from_visitor else message.id,
        is_from_visitor=is_from_visitor,
        kind=message.kind,
        body=message.body,
        attachment=attachment,
        status=message.status,
        created_at=message.created_at,
    )
