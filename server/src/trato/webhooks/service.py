"""Verifies and stores Meta's webhooks. A worker processes them afterwards."""

import hmac

from sqlalchemy import Text, any_, bindparam, insert, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from trato.channels.credentials import decrypt_credentials
from trato.channels.models import Channel
from trato.core.errors import ForbiddenError
from trato.core.settings import Settings
from trato.providers.payloads import PayloadNode, parse_payload
from trato.webhooks.models import Webhook
from trato.webhooks.processing import enqueue_processing

_ANY_ID = any_(bindparam("ids", type_=ARRAY(Text)))
_SELECT_ADDRESSED_CHANNELS = select(Channel).where(
    Channel.encrypted_credentials.is_not(None),
    or_(Channel.external_id == _ANY_ID, Channel.business_account_id == _ANY_ID),
)
_INSERT_WEBHOOK = insert(Webhook).execution_options(prepare=True)


def get_verify_token(settings: Settings) -> str:
    """Return the token that a Meta app presents in the subscription handshake."""
    return settings.derive_key("meta_verify_token").hex()[:32]


def check_verify_token(settings: Settings, verify_token: str) -> None:
    if not hmac.compare_digest(verify_token.encode(), get_verify_token(settings).encode()):
        raise ForbiddenError("invalid_verify_token", "hub.verify_token does not match")


def compute_signature(app_secret: str, body: bytes) -> str:
    return "sha256=" + hmac.digest(app_secret.encode(), body, "sha256").hex()


def store_webhook(session: Session, settings: Settings, body: bytes, signature: str) -> None:
    """Store `body` for each addressed channel whose own app secret signed it."""
    verified_channels = [
        channel
        for channel in _find_addressed_channels(session, parse_payload(body))
        if hmac.compare_digest(
            signature.encode(),
            compute_signature(decrypt_credentials(settings, channel).app_secret, body).encode(),
        )
    ]
    if not verified_channels:
        raise ForbiddenError(
            "invalid_signature", "X-Hub-Signature-256 matches no channel that the body addresses"
        )
    for channel in verified_channels:
        fields = {"org_id": channel.org_id, "channel_id": channel.id, "body": body}
        session.connection().execute(_INSERT_WEBHOOK, fields)
        enqueue_processing(session, channel.id)


def _find_addressed_channels(session: Session, envelope: PayloadNode) -> list[Channel]:
    addressed_ids: set[str | None] = set()
    for entry in envelope.get_items("entry"):
        addressed_ids.add(entry.get_text("id"))
        for change in entry.get_items("changes"):
            addressed_ids.add(change.get_text("value", "metadata", "phone_number_id"))
    return list(session.scalars(_SELECT_ADDRESSED_CHANNELS, {"ids": list(addressed_ids)}))
