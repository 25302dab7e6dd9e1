"""Sends pending deliveries to the push gateway. Each one has its own attempts and backoff."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.notifications.badge import count_unread_conversations
from trato.notifications.content import build_content
from trato.notifications.gateway import Push, PushOutcome, send_push
from trato.notifications.models import Notification, PushDelivery, PushRegistration
from trato.notifications.service import PUSH_TASK

MAX_PUSH_ATTEMPTS = 8
# It doubles with each attempt, and exceeds the gateway's timeout, so it is also the lease.
FIRST_RETRY_DELAY = timedelta(seconds=30)


def enqueue_pending_pushes(runtime: Runtime) -> None:
    """Start the retries that are due, and recover deliveries whose task or worker was lost."""
    is_due = PushDelivery.next_attempt_at <= get_current_time()
    with runtime.sessions.begin() as session:
        for delivery_id in session.scalars(select(PushDelivery.id).where(is_due)):
            enqueue_task(session, PUSH_TASK, delivery_id)


def deliver_push(runtime: Runtime, delivery_id: UUID) -> None:
    with runtime.sessions.begin() as session:
        push = _claim_delivery(session, delivery_id)
    if push is None:
        return
    outcome = send_push(runtime, push)
    with runtime.sessions.begin() as session:
        if outcome == PushOutcome.ACCEPTED:
            session.execute(delete(PushDelivery).filter_by(id=delivery_id))
        elif outcome == PushOutcome.INVALID_TOKEN:
            session.execute(delete(PushRegistration).filter_by(token=push.token))


def _claim_delivery(session: Session, delivery_id: UUID) -> Push | None:
    """Count an attempt and schedule the next one. Return None if there is nothing to send."""
    now = get_current_time()
    delivery = session.scalar(
        select(PushDelivery)
        .where(PushDelivery.id == delivery_id, PushDelivery.next_attempt_at <= now)
        .with_for_update(skip_locked=True)
    )
    if delivery is None:
        return None
    delivery.next_attempt_at = now + FIRST_RETRY_DELAY * 2**delivery.attempt_count
    delivery.attempt_count += 1
    push = _build_push(session, delivery)
    if push is None or delivery.attempt_count >= MAX_PUSH_ATTEMPTS:
        session.delete(delivery)
    return push


def _build_push(session: Session, delivery: PushDelivery) -> Push | None:
    notification = session.get_one(Notification, delivery.notification_id)
    if _is_superseded(session, notification):
        return None
    registration = session.get_one(PushRegistration, delivery.registration_id)
    content = build_content(session, notification, registration)
    if content is None:
        return None
    badge_count = count_unread_conversations(session, notification.user_id)
    return Push(registration.token, content, badge_count)


def _is_superseded(session: Session, notification: Notification) -> bool:
    """A late `notification` would replace the newer one of its conversation on the device."""
    if notification.conversation_id is None:
        return False
    has_successor = exists().where(
        Notification.conversation_id == notification.conversation_id,
        Notification.user_id == notification.user_id,
        Notification.created_at > notification.created_at,
    )
    return session.scalars(select(has_successor)).one()
