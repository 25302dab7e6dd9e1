"""Tells the customer that their messages were read. A lost receipt is not repeated."""

from uuid import UUID

import structlog

from trato.channels.models import Channel
from trato.contacts.identities import get_current_identities
from trato.conversations.models import Conversation
from trato.core.runtime import Runtime
from trato.messages.models import Message
from trato.providers.interface import ProviderRequestError, ReadReceipt
from trato.providers.registry import get_provider

logger = structlog.get_logger()


def send_read_receipt(runtime: Runtime, message_id: UUID) -> None:
    with runtime.sessions.begin() as session:
        message = session.get(Message, message_id)
        if message is None or message.provider_message_id is None:
            return
        conversation = session.get_one(Conversation, message.conversation_id)
        receipt = ReadReceipt(
            channel=session.get_one(Channel, conversation.channel_id),
            provider_message_id=message.provider_message_id,
            recipient_identities=get_current_identities(session, conversation.contact_id),
        )
    try:
        get_provider(receipt.channel.type).send_read_receipt(runtime, receipt)
    except ProviderRequestError as error:
        logger.info("read_receipt_failed", message_id=str(message_id), reason=str(error))
