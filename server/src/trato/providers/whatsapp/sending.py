from typing import Any

from trato.channels.models import Channel
from trato.contacts.models import IdentityKind
from trato.core.runtime import Runtime
from trato.media.models import Media
from trato.messages.models import MessageError, MessageKind
from trato.providers.graph_api import GraphApiClient, get_attachment_kind
from trato.providers.interface import OutboundMessage, ReadReceipt, SendRejectedError
from trato.providers.whatsapp.errors import classify_error

_PRODUCT = {"messaging_product": "whatsapp"}


def send_message(runtime: Runtime, outbound: OutboundMessage) -> str:
    client = GraphApiClient(runtime, outbound.channel)
    body = {
        **_PRODUCT,
        **_build_recipient(outbound),
        **_build_content(client, outbound),
        "biz_opaque_callback_data": outbound.message.correlation_id,
    }
    quoted_message = outbound.message.reply_to
    if quoted_message and quoted_message.provider_message_id:
        body["context"] = {"message_id": quoted_message.provider_message_id}
    return client.post_message(outbound.channel.external_id, body, classify_error)


def send_read_receipt(runtime: Runtime, receipt: ReadReceipt) -> None:
    GraphApiClient(runtime, receipt.channel).send_request(
        "POST",
        [receipt.channel.external_id, "messages"],
        json={**_PRODUCT, "status": "read", "message_id": receipt.provider_message_id},
    )


def _build_recipient(outbound: OutboundMessage) -> dict[str, str]:
    if wa_id := outbound.recipient_identities.get(IdentityKind.WA_ID):
        # Without "+", Meta may prepend the business's country code.
        return {"to": f"+{wa_id}"}
    if user_id := outbound.recipient_identities.get(IdentityKind.WHATSAPP_USER_ID):
        return {"recipient": user_id}
    if outbound.recipient_phone:
        return {"to": outbound.recipient_phone}
    raise SendRejectedError(MessageError.RECIPIENT_UNAVAILABLE)


def _build_content(client: GraphApiClient, outbound: OutboundMessage) -> dict[str, Any]:
    message = outbound.message
    if template := message.template_request:
        components = template["components"]
        if message.media:
            attachment = _upload_attachment(client, outbound.channel, message.media, caption=None)
            components = [{"type": "header", "parameters": [attachment]}, *components]
        return {"type": "template", "template": {**template, "components": components}}
    if message.media:
        return _upload_attachment(client, outbound.channel, message.media, message.body)
    return {"type": "text", "text": {"body": message.body}}


def _upload_attachment(
    client: GraphApiClient, channel: Channel, media: Media, caption: str | None
) -> dict[str, Any]:
    kind = get_attachment_kind(channel, media)
    form = {**_PRODUCT, "type": media.mime}
    path = [channel.external_id, "media"]
    attachment = {"id": client.upload_media(path, "file", media, form, classify_error)}
    if caption:
        attachment["caption"] = caption
    if kind == MessageKind.FILE:
        return {"type": "document", "document": {**attachment, "filename": media.file_name}}
    return {"type": kind.value, kind.value: attachment}
