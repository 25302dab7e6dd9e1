"""Sends a conversation's queued messages to its provider, in order and at most once."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.channels.limits import get_channel_limits
from trato.channels.models import Channel
from trato.contacts.identities import get_current_identities
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.conversations.window import is_sendable
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.messages.models import Message, MessageError, MessageStatus
from trato.messages.service import delete_message
from trato.messages.statuses import advance_status, enqueue_delivery
from trato.providers.interface import OutboundMessage, SendOutcomeUnknownError, SendRejectedError
from trato.providers.registry import get_provider

MAX_SEND_ATTEMPTS = 5
_TRANSIENT_ERRORS = {MessageError.RATE_LIMITED, MessageError.PROVIDER_UNAVAILABLE}

logger = structlog.get_logger()


def deliver_messages(runtime: Runtime, conversation_id: UUID) -> None:
    while outbound := _claim_next_message(runtime, conversation_id):
        provider = get_provider(outbound.channel.type)
        try:
            provider_message_id = provider.send_message(runtime, outbound)
        except SendRejectedError as rejection:
            _record_rejection(runtime, outbound.message, rejection.reason)
        except SendOutcomeUnknownError:
            # The claim stays, and blocks the queue until a status webhook or the timeout.
            logger.warning("send_outcome_unknown", message_id=str(outbound.message.id))
        else:
            _record_acceptance(runtime, outbound.message, provider_message_id)


def enqueue_pending_deliveries(runtime: Runtime) -> None:
    """Recover deliveries whose task was lost, and time out unconfirmed sends."""
    with runtime.sessions.begin() as session:
        for conversation_id in session.scalars(
            select(Message.conversation_id).where(Message.status == MessageStatus.QUEUED).distinct()
        ):
            enqueue_delivery(session, conversation_id)


def _claim_next_message(runtime: Runtime, conversation_id: UUID) -> OutboundMessage | None:
    """Commit `send_started_at` on the first queued message, if it can be sent now."""
    confirmation_timeout = timedelta(seconds=runtime.settings.unconfirmed_send_timeout_seconds)
    select_first_queued = (
        select(Message)
        .where(Message.conversation_id == conversation_id, Message.status == MessageStatus.QUEUED)
        .order_by(Message.sequence)
        .limit(1)
    )
    with runtime.sessions.begin() as session:
        conversation = lock_conversation(session, conversation_id)
        channel = session.get_one(Channel, conversation.channel_id)
        now = get_current_time()
        while message := session.scalar(select_first_queued):
            if message.send_started_at:
                if now - message.send_started_at < confirmation_timeout:
                    return None
                error = MessageError.UNCONFIRMED
            elif not is_sendable(message.kind, conversation, get_channel_limits(channel)):
                error = MessageError.WINDOW_CLOSED
            elif message.next_attempt_at and message.next_attempt_at > now:
                return None
            else:
                message.send_started_at = now
                message.send_attempt_count += 1
                return _build_outbound_message(session, channel, conversation, message)
            advance_status(session, conversation, message, MessageStatus.FAILED, error)
        return None


def _build_outbound_message(
    session: Session, channel: Channel, conversation: Conversation, message: Message
) -> OutboundMessage:
    return OutboundMessage(
        channel=channel,
        message=message,
        recipient_identities=get_current_identities(session, conversation.contact_id),
        recipient_phone=conversation.contact.phone,
        last_inbound_at=conversation.last_inbound_at,
    )


def _record_acceptance(runtime: Runtime, claimed: Message, provider_message_id: str) -> None:
    with _reload_claimed_message(runtime, claimed) as (session, conversation, message):
        if message is None:
            return
        # An early echo whose content the provider altered was stored as a separate message.
        for echo in session.scalars(
            select(Message).where(
                Message.org_id == message.org_id,
                Message.conversation_id == conversation.id,
                Message.provider_message_id == provider_message_id,
                Message.correlation_id.is_(None),
            )
        ).all():
            delete_message(session, conversation, echo)
        message.provider_message_id = provider_message_id
        advance_status(session, conversation, message, MessageStatus.SENT)


def _record_rejection(runtime: Runtime, claimed: Message, reason: MessageError) -> None:
    with _reload_claimed_message(runtime, claimed) as (session, conversation, message):
        if message is None:
            return
        if reason in _TRANSIENT_ERRORS and message.send_attempt_count < MAX_SEND_ATTEMPTS:
            delay_seconds = 4 ** (message.send_attempt_count - 1)
            message.send_started_at = None
            message.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
            enqueue_delivery(session, conversation.id, delay_seconds)
        else:
            advance_status(session, conversation, message, MessageStatus.FAILED, reason)


@contextmanager
def _reload_claimed_message(
    runtime: Runtime, claimed: Message
) -> Iterator[tuple[Session, Conversation, Message | None]]:
    """Yield None for a message that the user discarded or retried during the provider call."""
    with runtime.sessions.begin() as session:
        conversation = lock_conversation(session, claimed.conversation_id)
        message = session.scalar(
            select(Message).where(
                Message.id == claimed.id, Message.correlation_id == claimed.correlation_id
            )
        )
        yield session, conversation, message
