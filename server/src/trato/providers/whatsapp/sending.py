from trato.contacts.models import IdentityKind
from trato.core.runtime import Runtime
from trato.messages.models import MessageError
from trato.providers.graph_api import post_message
from trato.providers.interface import OutboundMessage, SendOutcomeUnknownError, SendRejectedError
from trato.providers.whatsapp.errors import classify_error_code


def send_message(runtime: Runtime, outbound: OutboundMessage) -> str:
    response = post_message(
        runtime,
        outbound.channel,
        {
            "messaging_product": "whatsapp",
            **_build_recipient(outbound),
            "type": "text",
            "text": {"body": outbound.message.body},
            "biz_opaque_callback_data": outbound.message.correlation_id,
        },
    )
    for accepted_message in response.get_items("messages"):
        if provider_message_id := accepted_message.get_text("id"):
            return provider_message_id
    error_code = response.get_integer("error", "code")
    if error_code is None:
        # The response came from a proxy, which does not know whether Meta took the message.
        raise SendOutcomeUnknownError
    raise SendRejectedError(classify_error_code(error_code))


def _build_recipient(outbound: OutboundMessage) -> dict[str, str]:
    if wa_id := outbound.recipient_identities.get(IdentityKind.WA_ID):
        # Without "+", Meta may prepend the business's country code.
        return {"to": f"+{wa_id}"}
    if user_id := outbound.recipient_identities.get(IdentityKind.WHATSAPP_USER_ID):
        return {"recipient": user_id}
    if outbound.recipient_phone:
        return {"to": outbound.recipient_phone}
    raise SendRejectedError(MessageError.RECIPIENT_UNAVAILABLE)
