import json
from typing import Any

from trato.channels.models import Channel, ChannelType
from trato.conversations.window import SERVICE_WINDOW, is_within_window
from trato.core.runtime import Runtime
from trato.media.models import Media
from trato.messages.models import MessageError
from trato.providers.graph_api import GraphApiClient, get_attachment_kind
from trato.providers.interface import OutboundMessage, ReadReceipt, SendRejectedError
from trato.providers.messenger.customers import IDENTITY_KINDS
from trato.providers.messenger.errors import classify_error


def send_message(runtime: Runtime, outbound: OutboundMessage) -> str:
    channel, message = outbound.channel, outbound.message
    recipient_id = outbound.recipient_identities.get(IDENTITY_KINDS[channel.type])
    if recipient_id is None:
        raise SendRejectedError(MessageError.RECIPIENT_UNAVAILABLE)
    client = GraphApiClient(runtime, channel)
    content: dict[str, Any] = {"text": message.body}
    if message.media:
        content = {"attachment": _upload_attachment(client, channel, message.media)}
    if channel.type == ChannelType.MESSENGER:
        content["metadata"] = message.correlation_id
    body = {"recipient": {"id": recipient_id}, "message": content, **_build_purpose(outbound)}
    return client.post_message(_get_page_node(channel), body, classify_error)


def send_read_receipt(runtime: Runtime, receipt: ReadReceipt) -> None:
    if recipient_id := receipt.recipient_identities.get(IDENTITY_KINDS[receipt.channel.type]):
        GraphApiClient(runtime, receipt.channel).send_request(
            "POST",
            [_get_page_node(receipt.channel), "messages"],
            json={"recipient": {"id": recipient_id}, "sender_action": "mark_seen"},
        )


def _get_page_node(channel: Channel) -> str:
    # Instagram messages are sent through the linked Page, which "me" resolves to for its token.
    return "me" if channel.type == ChannelType.INSTAGRAM else channel.external_id


def _build_purpose(outbound: OutboundMessage) -> dict[str, str]:
    is_late = not is_within_window(outbound.last_inbound_at, SERVICE_WINDOW)
    if is_late and outbound.channel.has_human_agent_approval:
        return {"messaging_type": "MESSAGE_TAG", "tag": "HUMAN_AGENT"}
    return {"messaging_type": "RESPONSE"}


def _upload_attachment(client: GraphApiClient, channel: Channel, media: Media) -> dict[str, Any]:
    attachment_type = get_attachment_kind(channel, media).value
    description = {"attachment": {"type": attachment_type, "payload": {"is_reusable": True}}}
    form = {"message": json.dumps(description)}
    if channel.type == ChannelType.INSTAGRAM:
        form["platform"] = "instagram"
    path = [_get_page_node(channel), "message_attachments"]
    attachment_id = client.upload_media(path, "filedata", media, form, classify_error)
    return {"type": attachment_type, "payload": {"attachment_id": attachment_id}}
