from collections.abc import Iterator

from trato.channels.models import Channel
from trato.messages.models import ChangeKind, MessageStatus
from trato.providers.interface import (
    InboundChange,
    InboundMessage,
    StatusUpdate,
    TemplateListChange,
    WebhookItem,
)
from trato.providers.payloads import PayloadNode
from trato.providers.whatsapp.content import add_content, parse_body
from trato.providers.whatsapp.customers import (
    parse_customer,
    parse_system_message,
    parse_user_id_update,
)
from trato.providers.whatsapp.errors import classify_error

_STATUSES = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}
_TEMPLATE_FIELDS = {
    "message_template_status_update",
    "message_template_components_update",
    "template_category_update",
}


def parse_webhook(channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
    for entry in envelope.get_items("entry"):
        is_own_account = entry.get_text("id") == channel.business_account_id
        for change in entry.get_items("changes"):
            value = change.get_child("value")
            if value.get_text("metadata", "phone_number_id") == channel.external_id:
                yield from filter(None, _parse_value(value))
            elif is_own_account and change.get_text("field") in _TEMPLATE_FIELDS:
                yield TemplateListChange()


def _parse_value(value: PayloadNode) -> Iterator[WebhookItem | None]:
    contacts = value.get_items("contacts")
    for message in value.get_items("messages"):
        yield _parse_message(message, contacts, is_echo=False)
    for message in value.get_items("message_echoes"):
        yield _parse_message(message, contacts, is_echo=True)
    yield from map(_parse_status, value.get_items("statuses"))
    yield from map(parse_user_id_update, value.get_items("user_id_update"))


def _parse_message(
    message: PayloadNode, contacts: list[PayloadNode], *, is_echo: bool
) -> WebhookItem | None:
    if message.get_text("group_id"):
        return None
    if message.get_text("type") == "system":
        return parse_system_message(message)
    if change := _parse_change(message, is_echo=is_echo):
        return change
    party = "to" if is_echo else "from"
    customer = parse_customer(message.get_id(party), message.get_id(f"{party}_user_id"), contacts)
    provider_message_id = message.get_id("id")
    if not provider_message_id or not customer.identities:
        return None
    sent_at = message.get_time("timestamp")
    return add_content(
        InboundMessage(provider_message_id, customer, sent_at, is_echo=is_echo), message
    )


def _parse_change(message: PayloadNode, *, is_echo: bool) -> InboundChange | None:
    occurred_at = message.get_time("timestamp")
    if target_id := message.get_id("reaction", "message_id"):
        kind = ChangeKind.BUSINESS_REACTION if is_echo else ChangeKind.CUSTOMER_REACTION
        return InboundChange(target_id, kind, occurred_at, message.get_text("reaction", "emoji"))
    if target_id := message.get_id("edit", "original_message_id"):
        body = parse_body(message.get_child("edit", "message"))
        return InboundChange(target_id, ChangeKind.EDIT, occurred_at, body)
    if target_id := message.get_id("revoke", "original_message_id"):
        return InboundChange(target_id, ChangeKind.DELETION, occurred_at)
    return None


def _parse_status(status: PayloadNode) -> StatusUpdate | None:
    provider_message_id = status.get_id("id")
    message_status = _STATUSES.get(status.get_text("status") or "")
    if not provider_message_id or not message_status:
        return None
    has_failed = message_status == MessageStatus.FAILED
    return StatusUpdate(
        provider_message_id=provider_message_id,
        status=message_status,
        error=classify_error(status.get_first_item("errors")) if has_failed else None,
        correlation_id=status.get_text("biz_opaque_callback_data"),
    )
