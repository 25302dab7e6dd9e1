"""Stores a customer's message."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.contacts.identities import resolve_contact
from trato.conversations.models import ConversationStatus
from trato.conversations.service import lock_or_create_conversation
from trato.conversations.summary import refresh_summary
from trato.conversations.unread import increment_unread_counts
from trato.messages.events import publish_message
from trato.messages.models import Direction, Message, MessageStatus
from trato.providers.interface import InboundMessage


def store_inbound_message(
    session: Session, channel: Channel, inbound: InboundMessage, received_at: datetime
) -> None:
    """Store `inbound` unless its `provider_message_id` is already stored."""
    duplicate_id = session.scalar(
        select(Message.id).where(
            Message.org_id == channel.org_id,
            Message.provider_message_id == inbound.provider_message_id,
        )
    )
    if duplicate_id:
        return
    # A timestamp in the future would extend the service window and pin the message last.
    created_at = min(inbound.sent_at or received_at, received_at)
    contact = resolve_contact(session, channel.org_id, inbound.customer)
    conversation = lock_or_create_conversation(session, channel, contact.id, created_at)
    message = Message(
        org_id=channel.org_id,
        conversation_id=conversation.id,
        created_at=created_at,
        direction=Direction.IN,
        kind=inbound.kind,
        body=inbound.body,
        status=MessageStatus.DELIVERED,
        provider_message_id=inbound.provider_message_id,
    )
    session.add(message)
    conversation.status = ConversationStatus.OPEN
    publish_message(session, message, "message.created")
    increment_unread_counts(session, conversation.id)
    refresh_summary(session, conversation)
