"""Stores scripted conversations for the seed data."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import SEEDED_ACCOUNT_IDS, load_account_user
from dev.sample_media import SAMPLE_FILES
from trato.channels.models import Channel, ChannelType
from trato.contacts.identities import CustomerProfile
from trato.contacts.models import IdentityKind
from trato.conversations.models import Conversation, ConversationStatus
from trato.conversations.summary import refresh_summary
from trato.conversations.unread import reset_unread_count
from trato.conversations.visibility import load_viewer_ids
from trato.core.clock import get_current_time
from trato.core.runtime import get_session_runtime
from trato.media.files import store_file
from trato.messages.changes import apply_change
from trato.messages.details import MessageDetails
from trato.messages.inbound import lock_customer_conversation, store_inbound_message
from trato.messages.models import (
    ChangeKind,
    Direction,
    MediaStatus,
    Message,
    MessageError,
    MessageKind,
    MessageStatus,
)
from trato.providers.interface import InboundChange, InboundMessage
from trato.providers.messenger.customers import IDENTITY_KINDS

MESSAGE_INTERVAL = timedelta(minutes=4)
REPLY_PREFIX = "> "


@dataclass(frozen=True)
class SeedLine:
    # A text that starts with REPLY_PREFIX is the assignee's.
    text: str = ""
    # A media kind gets the sample file of that kind.
    kind: MessageKind = MessageKind.TEXT
    details: MessageDetails = field(default_factory=MessageDetails)
    quoted_line_index: int | None = None
    change: tuple[ChangeKind, str | None] | None = None
    error: MessageError | None = None
    is_echo: bool = False

    @property
    def body(self) -> str | None:
        return self.text.removeprefix(REPLY_PREFIX) or None


@dataclass(frozen=True)
class SeedThread:
    name: str
    customer_id: str
    assignee_account: str | None
    age_minutes: int
    lines: list[str | SeedLine]
    channel_type: ChannelType = ChannelType.WHATSAPP
    status: ConversationStatus = ConversationStatus.OPEN
    # Defaults to the entry of SEEDED_ACCOUNT_IDS for `channel_type`.
    channel_external_id: str | None = None


def add_thread(session: Session, thread: SeedThread) -> None:
    external_id = thread.channel_external_id or SEEDED_ACCOUNT_IDS[thread.channel_type]
    channel = session.scalars(select(Channel).filter_by(external_id=external_id)).one()
    ended_at = get_current_time().replace(microsecond=0) - timedelta(minutes=thread.age_minutes)
    customer = _build_customer(thread)
    conversation = lock_customer_conversation(session, channel, customer, ended_at)
    if thread.assignee_account:
        conversation.assignee_id = load_account_user(session, thread.assignee_account).id
    provider_ids = [f"seed.{uuid4().hex}" for _ in thread.lines]
    for index, item in enumerate(thread.lines):
        line = SeedLine(item) if isinstance(item, str) else item
        sent_at = ended_at - (len(thread.lines) - index - 1) * MESSAGE_INTERVAL
        quoted_index = line.quoted_line_index
        content = InboundMessage(
            provider_ids[index],
            customer,
            sent_at,
            line.kind,
            line.body,
            line.details,
            media_id=_store_sample_file(session, channel.org_id, line.kind),
            quoted_provider_message_id=None if quoted_index is None else provider_ids[quoted_index],
        )
        if line.text.startswith(REPLY_PREFIX):
            _add_reply(session, conversation, line, content, sent_at)
        else:
            store_inbound_message(session, channel, content, sent_at)
        if line.change:
            kind, value = line.change
            change = InboundChange(provider_ids[index], kind, sent_at, value)
            apply_change(session, channel, change, sent_at)
    conversation.status = thread.status
    refresh_summary(session, conversation)


def _build_customer(thread: SeedThread) -> CustomerProfile:
    if kind := IDENTITY_KINDS.get(thread.channel_type):
        return CustomerProfile({kind: thread.customer_id}, thread.name)
    identities = {IdentityKind.WA_ID: thread.customer_id}
    return CustomerProfile(identities, thread.name, f"+{thread.customer_id}")


def _store_sample_file(session: Session, org_id: UUID, kind: MessageKind) -> UUID | None:
    sample = SAMPLE_FILES.get("document" if kind == MessageKind.FILE else kind)
    if sample is None:
        return None
    settings = get_session_runtime(session).settings
    source = BytesIO(sample.build_content())
    media = store_file(settings, org_id, source, file_name=sample.file_name, mime=sample.mime)
    session.add(media)
    session.flush()
    return media.id


def _add_reply(
    session: Session,
    conversation: Conversation,
    line: SeedLine,
    content: InboundMessage,
    sent_at: datetime,
) -> None:
    message = Message(
        org_id=conversation.org_id,
        conversation_id=conversation.id,
        created_at=sent_at,
        direction=Direction.OUT,
        kind=line.kind,
        body=line.body,
        details=line.details.dump_column_value(),
        media_id=content.media_id,
        media_status=MediaStatus.READY if content.media_id else None,
        sender_user_id=None if line.is_echo else conversation.assignee_id,
        status=MessageStatus.FAILED if line.error else MessageStatus.SENT,
        error=line.error,
    )
    if not line.error and line.kind != MessageKind.NOTE:
        message.status = MessageStatus.READ
        message.provider_message_id = content.provider_message_id
    session.add(message)
    for user_id in load_viewer_ids(session, conversation.id):
        reset_unread_count(session, user_id, conversation, None)
