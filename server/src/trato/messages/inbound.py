"""Stores the messages that a provider reports: a customer's, echoes and number changes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.contacts.identities import (
    CustomerProfile,
    add_customer_contact,
    find_contact,
    match_contact,
    replace_identities,
)
from trato.conversations.models import Conversation, ConversationStatus
from trato.conversations.profiles import enqueue_profile_fetch
from trato.conversations.service import (
    add_first_conversation,
    lock_contact_conversation,
    lock_or_create_conversation,
)
from trato.conversations.summary import refresh_summary
from trato.conversations.unread import increment_unread_counts
from trato.core.records import insert_record
from trato.core.rows import fetch_rows
from trato.messages.changes import apply_earlier_changes
from trato.messages.details import MessageDetails, NumberChange
from trato.messages.downloads import schedule_download
from trato.messages.echoes import reconcile_echo
from trato.messages.events import publish_message
from trato.messages.models import Direction, MediaStatus, Message, MessageKind, MessageStatus
from trato.notifications.service import notify_inbound_message
from trato.providers.interface import IdentityChange, InboundMessage

_SELECT_MESSAGE_ID = (
    select(Message.id)
    .filter_by(
        org_id=bindparam("org_id"),
        provider_message_id=bindparam("provider_message_id"),
        part_index=bindparam("part_index"),
    )
    .execution_options(prepare=True)
)


def store_inbound_message(
    session: Session, channel: Channel, inbound: InboundMessage, received_at: datetime
) -> None:
    """Store `inbound` unless its `provider_message_id` is already stored."""
    if _find_message_id(session, channel.org_id, inbound.provider_message_id, inbound.part_index):
        return
    # A timestamp in the future would extend the service window and pin the message last.
    created_at = min(inbound.sent_at or received_at, received_at)
    conversation = lock_customer_conversation(session, channel, inbound.customer, created_at)
    enqueue_profile_fetch(session, channel, conversation.contact, inbound.customer)
    if not inbound.is_echo:
        message = _add_message(session, conversation, inbound, created_at, ConversationStatus.OPEN)
        increment_unread_counts(session, conversation.id)
        notify_inbound_message(session, message)
    elif not reconcile_echo(session, conversation, inbound):
        _add_message(session, conversation, inbound, created_at)


def lock_customer_conversation(
    session: Session, channel: Channel, customer: CustomerProfile, seen_at: datetime
) -> Conversation:
    """Lock the customer's conversation, after creating it and its contact if they are missing."""
    if contact := match_contact(session, channel.org_id, customer, seen_at):
        return lock_or_create_conversation(session, channel, contact.id, seen_at)
    contact = add_customer_contact(session, channel.org_id, customer, seen_at)
    return add_first_conversation(session, channel, contact, seen_at)


def apply_identity_change(
    session: Session, channel: Channel, change: IdentityChange, received_at: datetime
) -> None:
    """Keep a known customer's contact and conversation when their number or user id changes."""
    notice_id = change.provider_message_id
    contact = find_contact(session, channel.org_id, change.previous_identities)
    if contact is None or _find_message_id(session, channel.org_id, notice_id):
        return
    changed_at = min(change.occurred_at or received_at, received_at)
    replace_identities(session, contact, change.customer, changed_at)
    conversation = lock_contact_conversation(session, channel.id, contact.id)
    if conversation and notice_id:
        details = MessageDetails(number_change=NumberChange(new_phone=change.customer.phone))
        notice = InboundMessage(
            notice_id, change.customer, changed_at, MessageKind.SYSTEM, details=details
        )
        _add_message(session, conversation, notice, changed_at)


def _add_message(
    session: Session,
    conversation: Conversation,
    inbound: InboundMessage,
    created_at: datetime,
    new_status: ConversationStatus | None = None,
) -> Message:
    org_id = conversation.org_id
    message = Message(
        org_id=org_id,
        conversation_id=conversation.id,
        created_at=created_at,
        direction=Direction.OUT if inbound.is_echo else Direction.IN,
        status=MessageStatus.SENT if inbound.is_echo else MessageStatus.DELIVERED,
        kind=inbound.kind,
        body=inbound.body,
        details=inbound.details.dump_column_value(),
        media_id=inbound.media_id,
        media_status=_get_media_status(inbound),
        reply_to_message_id=_find_message_id(session, org_id, inbound.quoted_provider_message_id),
        provider_message_id=inbound.provider_message_id,
        part_index=inbound.part_index,
    )
    apply_earlier_changes(session, message)
    insert_record(session, message)
    publish_message(session, message, "message.created")
    if inbound.remote_media and message.kind != MessageKind.DELETED:
        schedule_download(session, message, inbound.remote_media)
    refresh_summary(session, conversation, new_status)
    return message


def _get_media_status(inbound: InboundMessage) -> MediaStatus | None:
    if inbound.is_media_too_large:
        return MediaStatus.TOO_LARGE
    if inbound.remote_media:
        return MediaStatus.PENDING
    return MediaStatus.READY if inbound.media_id else None


def _find_message_id(
    session: Session, org_id: UUID, provider_message_id: str | None, part_index: int = 0
) -> UUID | None:
    if provider_message_id is None:
        return None
    key = {"org_id": org_id, "provider_message_id": provider_message_id, "part_index": part_index}
    return fetch_rows(session, _SELECT_MESSAGE_ID, key).scalar()
