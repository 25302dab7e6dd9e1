"""The content of each type of inbound WhatsApp message."""

from dataclasses import replace

from trato.messages.details import (
    ContactCard,
    LinkKind,
    MessageDetails,
    MessageLink,
    MessageLocation,
    OrderItem,
)
from trato.messages.models import MessageKind
from trato.providers.interface import InboundMessage, RemoteMedia
from trato.providers.payloads import PayloadNode

_MEDIA_KINDS = {
    "image": MessageKind.IMAGE,
    "audio": MessageKind.AUDIO,
    "video": MessageKind.VIDEO,
    "document": MessageKind.FILE,
    "sticker": MessageKind.STICKER,
}
_MEDIA_TOO_LARGE_CODE = 131052


def add_content(inbound: InboundMessage, message: PayloadNode) -> InboundMessage:
    """Return `inbound` with the content of `message`. Unknown content leaves it unsupported."""
    message_type = message.get_text("type") or ""
    content = message.get_child(message_type)
    inbound = replace(
        inbound,
        body=parse_body(message),
        details=_parse_details(message),
        quoted_provider_message_id=message.get_id("context", "id"),
    )
    if message.get_first_item("errors").get_integer("code") == _MEDIA_TOO_LARGE_CODE:
        kind = _MEDIA_KINDS.get(message_type, MessageKind.FILE)
        return replace(inbound, kind=kind, is_media_too_large=True)
    if message_type in _MEDIA_KINDS and (media_id := content.get_text("id")):
        media = RemoteMedia(media_id, content.get_text("mime_type"), content.get_text("filename"))
        return replace(inbound, kind=_MEDIA_KINDS[message_type], remote_media=media)
    return replace(inbound, kind=inbound.details.derive_kind(inbound.body))


def parse_body(message: PayloadNode) -> str | None:
    message_type = message.get_text("type") or ""
    content = message.get_child(message_type)
    if message_type == "interactive":
        reply = content.get_child(content.get_text("type") or "")
        lines = (reply.get_text(key) for key in ("title", "description", "body"))
        return "\n".join(filter(None, lines)) or None
    return content.get_text("body") or content.get_text("caption") or content.get_text("text")


def _parse_details(message: PayloadNode) -> MessageDetails:
    context = message.get_child("context")
    return MessageDetails(
        location=_parse_location(message.get_child("location")),
        contact_cards=[_parse_contact_card(card) for card in message.get_items("contacts")],
        order_items=[
            _parse_order_item(item) for item in message.get_items("order", "product_items")
        ],
        links=_parse_links(message),
        is_forwarded=context.is_true("forwarded") or context.is_true("frequently_forwarded"),
        is_voice_note=message.is_true("audio", "voice"),
        is_button_reply=message.get_text("type") in ("button", "interactive"),
    )


def _parse_location(location: PayloadNode) -> MessageLocation | None:
    latitude, longitude = location.get_number("latitude"), location.get_number("longitude")
    if latitude is None or longitude is None:
        return None
    return MessageLocation(
        latitude=latitude,
        longitude=longitude,
        name=location.get_text("name"),
        address=location.get_text("address"),
    )


def _parse_contact_card(card: PayloadNode) -> ContactCard:
    phones = (item.get_text("phone") for item in card.get_items("phones"))
    emails = (item.get_text("email") for item in card.get_items("emails"))
    return ContactCard(
        name=card.get_text("name", "formatted_name") or card.get_text("name", "first_name"),
        phones=list(filter(None, phones)),
        emails=list(filter(None, emails)),
    )


def _parse_order_item(item: PayloadNode) -> OrderItem:
    price = item.get_number("item_price")
    return OrderItem(
        product_id=item.get_text("product_retailer_id"),
        quantity=item.get_integer("quantity") or 1,
        unit_price_cents=None if price is None else round(price * 100),
        currency=item.get_text("currency"),
    )


def _parse_links(message: PayloadNode) -> list[MessageLink]:
    links = []
    referral = message.get_child("referral")
    if referral.value:
        links.append(
            MessageLink(
                kind=LinkKind.AD,
                title=referral.get_text("headline"),
                description=referral.get_text("body"),
                url=referral.get_url("source_url"),
            )
        )
    if product_id := message.get_text("context", "referred_product", "product_retailer_id"):
        links.append(MessageLink(kind=LinkKind.PRODUCT, title=product_id))
    return links
