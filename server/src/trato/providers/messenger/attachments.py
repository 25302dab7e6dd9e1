"""The content of an inbound Messenger or Instagram message."""

from collections.abc import Iterator
from dataclasses import replace
from urllib.parse import unquote

from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.core.text import sanitize_text
from trato.messages.details import LinkKind, MessageDetails, MessageLink, MessageLocation
from trato.messages.models import MessageKind
from trato.providers.interface import InboundMessage, MediaLocation, RemoteMedia
from trato.providers.payloads import PayloadNode

_MEDIA_KINDS = {
    "image": MessageKind.IMAGE,
    "audio": MessageKind.AUDIO,
    "video": MessageKind.VIDEO,
    "file": MessageKind.FILE,
    "sticker": MessageKind.STICKER,
}


def locate_media(runtime: Runtime, channel: Channel, reference: str) -> MediaLocation:
    """An attachment's URL is signed, so the request carries no access token."""
    return MediaLocation(reference)


def split_into_parts(inbound: InboundMessage, message: PayloadNode) -> list[InboundMessage]:
    """Return one part for each file of `message`. The first part also has the other content."""
    body = message.get_text("text")
    details = _parse_details(message)
    parts = [
        replace(inbound, kind=kind, remote_media=media, part_index=index)
        for index, (media, kind) in enumerate(_parse_media(message).items())
    ] or [replace(inbound, kind=details.derive_kind(body))]
    quoted_id = message.get_id("reply_to", "mid")
    parts[0] = replace(parts[0], body=body, details=details, quoted_provider_message_id=quoted_id)
    return parts


def parse_referral(referral: PayloadNode) -> list[MessageLink]:
    if referral.get_text("source") == "ADS":
        ad = referral.get_child("ads_context_data")
        url = ad.get_url("photo_url") or ad.get_url("video_url")
        return [MessageLink(kind=LinkKind.AD, title=ad.get_text("ad_title"), url=url)]
    if product_id := referral.get_text("product", "id"):
        return [MessageLink(kind=LinkKind.PRODUCT, title=product_id)]
    return []


def _parse_media(message: PayloadNode) -> dict[RemoteMedia, MessageKind]:
    # A sticker can be listed twice, as a sticker and as an image with the same URL.
    kinds_by_media = {}
    for attachment in message.get_items("attachments"):
        kind = _MEDIA_KINDS.get(attachment.get_text("type") or "")
        url = attachment.get_text("payload", "url")
        if kind and url:
            file_name = _parse_file_name(url) if kind == MessageKind.FILE else None
            if attachment.get_text("payload", "sticker_id"):
                kind = MessageKind.STICKER
            kinds_by_media[RemoteMedia(url, file_name=file_name)] = kind
    return kinds_by_media


def _parse_file_name(url: str) -> str:
    return sanitize_text(unquote(url.partition("?")[0].rpartition("/")[2]))


def _parse_details(message: PayloadNode) -> MessageDetails:
    details = MessageDetails(
        links=parse_referral(message.get_child("referral")),
        is_button_reply=bool(message.get_child("quick_reply").value),
    )
    story = message.get_child("reply_to", "story")
    if story.value:
        details.links.append(MessageLink(kind=LinkKind.STORY_REPLY, url=story.get_url("url")))
    for attachment in message.get_items("attachments"):
        coordinates = attachment.get_child("payload", "coordinates")
        latitude, longitude = coordinates.get_number("lat"), coordinates.get_number("long")
        if latitude is not None and longitude is not None:
            details.location = MessageLocation(latitude=latitude, longitude=longitude)
        elif attachment.get_text("type") not in _MEDIA_KINDS:
            details.links.extend(_parse_links(attachment))
    return details


def _parse_links(attachment: PayloadNode) -> Iterator[MessageLink]:
    payload = attachment.get_child("payload")
    if attachment.get_text("type") == "story_mention":
        # Meta forbids storing the story's media.
        yield MessageLink(kind=LinkKind.STORY_MENTION, url=payload.get_url("url"))
        return
    products = payload.get_items("product", "elements")
    cards = products or payload.get_items("elements") or payload.get_items("buttons")
    # A legacy `fallback` attachment has its title and URL beside `payload`.
    for card in cards or [payload if isinstance(payload.value, dict) else attachment]:
        link = MessageLink(
            kind=LinkKind.PRODUCT if products else LinkKind.SHARE,
            title=card.get_text("title"),
            description=card.get_text("subtitle"),
            url=card.get_url("url"),
        )
        if link.title or link.url:
            yield link
