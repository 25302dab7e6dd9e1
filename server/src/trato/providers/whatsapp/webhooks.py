from collections.abc import Iterator
from datetime import UTC, datetime

from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile
from trato.contacts.models import IdentityKind
from trato.contacts.phone_numbers import normalize_phone_number
from trato.messages.models import MessageKind, MessageStatus
from trato.providers.interface import InboundMessage, StatusUpdate, WebhookItem
from trato.providers.payloads import PayloadNode
from trato.providers.whatsapp.errors import classify_error_code

_STATUSES = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}


def parse_webhook(channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
    for entry in envelope.get_items("entry"):
        for change in entry.get_items("changes"):
            value = change.get_child("value")
            if value.get_text("metadata", "phone_number_id") != channel.external_id:
                continue
            for message in value.get_items("messages"):
                if inbound_message := _parse_message(message, value.get_items("contacts")):
                    yield inbound_message
            for status in value.get_items("statuses"):
                if status_update := _parse_status(status):
                    yield status_update


def _parse_message(message: PayloadNode, contacts: list[PayloadNode]) -> InboundMessage | None:
    provider_message_id = message.get_text("id")
    customer = _parse_customer(message, contacts)
    if not provider_message_id or not customer.identities or message.get_text("group_id"):
        return None
    body = message.get_text("text", "body")
    return InboundMessage(
        provider_message_id=provider_message_id,
        customer=customer,
        sent_at=_parse_timestamp(message),
        kind=MessageKind.TEXT if body else MessageKind.UNSUPPORTED,
        body=body,
    )


def _parse_customer(message: PayloadNode, contacts: list[PayloadNode]) -> CustomerProfile:
    sender_ids = {message.get_text("from"), message.get_text("from_user_id")} - {None}
    contact = next(
        (
            contact
            for contact in contacts
            if sender_ids & {contact.get_text("wa_id"), contact.get_text("user_id")}
        ),
        PayloadNode(None),
    )
    wa_id = message.get_text("from") or contact.get_text("wa_id")
    user_id = message.get_text("from_user_id") or contact.get_text("user_id")
    identities = {IdentityKind.WHATSAPP_USER_ID: user_id, IdentityKind.WA_ID: wa_id}
    return CustomerProfile(
        identities={kind: value for kind, value in identities.items() if value},
        name=contact.get_text("profile", "name") or contact.get_text("profile", "username"),
        phone=normalize_phone_number(f"+{wa_id}") if wa_id else None,
    )


def _parse_timestamp(message: PayloadNode) -> datetime | None:
    seconds = message.get_integer("timestamp")
    try:
        return datetime.fromtimestamp(seconds, UTC) if seconds else None
    except (OverflowError, OSError, ValueError):
        return None


def _parse_status(status: PayloadNode) -> StatusUpdate | None:
    provider_message_id = status.get_text("id")
    message_status = _STATUSES.get(status.get_text("status") or "")
    if not provider_message_id or not message_status:
        return None
    error_code = next((error.get_integer("code") for error in status.get_items("errors")), None)
    return StatusUpdate(
        provider_message_id=provider_message_id,
        status=message_status,
        error=classify_error_code(error_code) if message_status == MessageStatus.FAILED else None,
        correlation_id=status.get_text("biz_opaque_callback_data"),
    )
