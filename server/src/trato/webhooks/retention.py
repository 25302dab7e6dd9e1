from datetime import timedelta

from sqlalchemy import delete, exists, update
from sqlalchemy.orm import aliased

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.webhooks.models import Webhook

WEBHOOK_RETENTION = timedelta(days=30)


def delete_expired_webhooks(runtime: Runtime) -> None:
    """Each channel's newest row is kept without its body, because the console shows its time."""
    cutoff_time = get_current_time() - WEBHOOK_RETENTION
    is_expired = Webhook.next_attempt_at.is_(None) & (Webhook.received_at < cutoff_time)
    newer = aliased(Webhook)
    has_newer_webhook = exists().where(
        newer.channel_id == Webhook.channel_id, newer.received_at > Webhook.received_at
    )
    with runtime.engine.begin() as connection:
        connection.execute(delete(Webhook).where(is_expired, has_newer_webhook))
        connection.execute(update(Webhook).where(is_expired, Webhook.body != b"").values(body=b""))
