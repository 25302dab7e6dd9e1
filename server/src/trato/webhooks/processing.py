"""Applies stored webhooks, in arrival order for each channel."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, func, literal_column, select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.message_templates.syncing import request_template_sync
from trato.messages.changes import apply_change
from trato.messages.inbound import apply_identity_change, store_inbound_message
from trato.messages.statuses import apply_status_update, apply_status_watermark
from trato.providers.interface import (
    IdentityChange,
    InboundChange,
    InboundMessage,
    StatusUpdate,
    StatusWatermark,
    TemplateListChange,
    WebhookItem,
)
from trato.providers.payloads import parse_payload
from trato.providers.registry import get_provider
from trato.webhooks.models import Webhook

PROCESSING_TASK = "webhooks.process"
# With exponential backoff, the attempts span about three days.
MAX_PROCESSING_ATTEMPTS = 18

_IS_PENDING = (Webhook.channel_id == bindparam("channel_id")) & (
    Webhook.next_attempt_at <= func.now()
)
_SELECT_OLDEST_ID = (
    select(Webhook.id)
    .where(_IS_PENDING)
    .order_by(Webhook.sequence)
    .limit(literal_column("1"))
    .correlate()
)
_LOCK_OLDEST = (
    select(Webhook, Channel)
    .join(Channel, Channel.id == Webhook.channel_id)
    .where(Webhook.id == _SELECT_OLDEST_ID.scalar_subquery(), _IS_PENDING)
    .with_for_update(of=Webhook, skip_locked=True)
    .execution_options(prepare=True)
)

logger = structlog.get_logger()


def enqueue_processing(session: Session, channel_id: UUID) -> None:
    enqueue_task(session, PROCESSING_TASK, channel_id)


def process_webhooks(runtime: Runtime, channel_id: UUID) -> None:
    while _process_next_webhook(runtime, channel_id):
        pass


def enqueue_pending_webhooks(runtime: Runtime) -> None:
    """Recover webhooks whose task was lost, and retry failed ones."""
    with runtime.sessions.begin() as session:
        for channel_id in session.scalars(
            select(Webhook.channel_id).where(Webhook.next_attempt_at <= func.now()).distinct()
        ):
            enqueue_processing(session, channel_id)


def _process_next_webhook(runtime: Runtime, channel_id: UUID) -> bool:
    """Process the channel's oldest pending webhook; return False when none is available.

    Taking only the oldest preserves the order of messages that share a timestamp. If another
    worker holds it, that worker also takes the later ones; waiting for it instead would let one
    busy channel occupy every worker thread.
    """
    with runtime.sessions.begin() as session:
        row = session.execute(_LOCK_OLDEST, {"channel_id": channel_id}).first()
        if row is None:
            return False
        webhook, channel = row
        is_applied = _apply_webhook(runtime, channel, webhook)
        webhook.next_attempt_at = None
        if is_applied:
            # The body would otherwise keep content that a customer later deletes.
            webhook.body = b""
        else:
            _schedule_retry(webhook)
        return True


def _apply_webhook(runtime: Runtime, channel: Channel, webhook: Webhook) -> bool:
    """Return whether every item was applied. A parser error must not block later webhooks."""
    try:
        items = get_provider(channel.type).parse_webhook(channel, parse_payload(webhook.body))
        results = [_apply_item(runtime, channel, item, webhook.received_at) for item in items]
    except Exception:
        logger.exception("webhook_parsing_failed", channel_id=str(channel.id))
        return False
    return all(results)


def _apply_item(
    runtime: Runtime, channel: Channel, item: WebhookItem, received_at: datetime
) -> bool:
    """Apply `item` in its own transaction, so that its failure spares the rest of the batch."""
    try:
        with runtime.sessions.begin() as session:
            match item:
                case InboundMessage():
                    store_inbound_message(session, channel, item, received_at)
                case StatusUpdate():
                    apply_status_update(session, channel, item)
                case StatusWatermark():
                    apply_status_watermark(session, channel, item)
                case InboundChange():
                    apply_change(session, channel, item, received_at)
                case IdentityChange():
                    apply_identity_change(session, channel, item, received_at)
                case TemplateListChange():
                    request_template_sync(session, channel.id)
    except Exception:
        logger.exception("webhook_item_failed", channel_id=str(channel.id))
        return False
    return True


def _schedule_retry(webhook: Webhook) -> None:
    webhook.failure_count += 1
    if webhook.failure_count < MAX_PROCESSING_ATTEMPTS:
        webhook.next_attempt_at = get_current_time() + timedelta(seconds=2**webhook.failure_count)
