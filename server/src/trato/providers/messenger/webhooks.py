from collections.abc import Iterator

from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile
from trato.messages.details import MessageDetails
from trato.messages.models import ChangeKind, MessageStatus
from trato.providers.interface import (
    InboundChange,
    InboundMessage,
    StatusUpdate,
    StatusWatermark,
    WebhookItem,
)
from trato.providers.messenger.attachments import parse_referral, split_into_parts
from trato.providers.messenger.customers import IDENTITY_KINDS
from trato.providers.payloads import PayloadNode

_MILLISECONDS_PER_SECOND = 1000


def parse_webhook(channel: Channel, envelope: PayloadNode) -> Iterator[WebhookItem]:
    for entry in envelope.get_items("entry"):
        if entry.get_text("id") == channel.external_id:
            for event in entry.get_items("messaging") + entry.get_items("standby"):
                yield from _parse_event(channel, event)


def _parse_event(channel: Channel, event: PayloadNode) -> Iterator[WebhookItem]:
    is_echo = (
        event.is_true("message", "is_echo") or event.get_id("sender", "id") == channel.external_id
    )
    if change := _parse_change(event, is_echo=is_echo):
        yield change
    elif customer_id := event.get_id("recipient" if is_echo else "sender", "id"):
        customer = CustomerProfile({IDENTITY_KINDS[channel.type]: customer_id})
        yield from _parse_messages(event, customer, is_echo=is_echo)
        yield from _parse_statuses(event, customer)


def _parse_change(event: PayloadNode, *, is_echo: bool) -> InboundChange | None:
    occurred_at = event.get_time("timestamp", units_per_second=_MILLISECONDS_PER_SECOND)
    if event.is_true("message", "is_deleted") and (target_id := event.get_id("message", "mid")):
        return InboundChange(target_id, ChangeKind.DELETION, occurred_at)
    edited_body = event.get_text("message_edit", "text")
    if edited_body and (target_id := event.get_id("message_edit", "mid")):
        return InboundChange(target_id, ChangeKind.EDIT, occurred_at, edited_body)
    reaction = event.get_child("reaction")
    if target_id := reaction.get_id("mid"):
        kind = ChangeKind.BUSINESS_REACTION if is_echo else ChangeKind.CUSTOMER_REACTION
        emoji = reaction.get_text("emoji") if reaction.get_text("action") == "react" else None
        return InboundChange(target_id, kind, occurred_at, emoji)
    return None


def _parse_messages(
    event: PayloadNode, customer: CustomerProfile, *, is_echo: bool
) -> list[InboundMessage]:
    sent_at = event.get_time("timestamp", units_per_second=_MILLISECONDS_PER_SECOND)
    message, postback = event.get_child("message"), event.get_child("postback")
    if message_id := message.get_id("mid"):
        correlation_id = message.get_text("metadata")
        inbound = InboundMessage(
            message_id, customer, sent_at, is_echo=is_echo, correlation_id=correlation_id
        )
        return split_into_parts(inbound, message)
    body = postback.get_text("title") or postback.get_text("payload")
    links = parse_referral((postback if postback.value else event).get_child("referral"))
    if not body and not links:
        return []
    details = MessageDetails(links=links, is_button_reply=body is not None)
    # A referral or an old postback has no mid. A redelivered event has the same digest.
    message_id = postback.get_id("mid") or event.compute_digest()
    return [InboundMessage(message_id, customer, sent_at, details.derive_kind(body), body, details)]


def _parse_statuses(event: PayloadNode, customer: CustomerProfile) -> Iterator[WebhookItem]:
    for item in event.get_items("delivery", "mids"):
        if message_id := item.get_id():
            yield StatusUpdate(message_id, MessageStatus.DELIVERED)
    if message_id := event.get_id("read", "mid"):
        yield StatusUpdate(message_id, MessageStatus.READ, includes_earlier_messages=True)
    for key, status in (("delivery", MessageStatus.DELIVERED), ("read", MessageStatus.READ)):
        if watermark := event.get_time(key, "watermark", units_per_second=_MILLISECONDS_PER_SECOND):
            yield StatusWatermark(customer.identities, status, watermark)
