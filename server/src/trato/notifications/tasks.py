from datetime import timedelta

from sqlalchemy import delete

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition
from trato.notifications.deadlines import notify_closing_windows, notify_due_follow_ups
from trato.notifications.delivery import deliver_push, enqueue_pending_pushes
from trato.notifications.models import Notification
from trato.notifications.service import PUSH_TASK

# Longer than the retries of a delivery, and than the period in which a deadline notifies.
NOTIFICATION_RETENTION = timedelta(days=1)


def delete_expired_notifications(runtime: Runtime) -> None:
    is_expired = Notification.created_at < get_current_time() - NOTIFICATION_RETENTION
    with runtime.sessions.begin() as session:
        session.execute(delete(Notification).where(is_expired))


TASKS = [
    TaskDefinition(PUSH_TASK, deliver_push),
    TaskDefinition("notifications.enqueue_pending", enqueue_pending_pushes, interval_seconds=15),
    TaskDefinition("notifications.notify_follow_ups", notify_due_follow_ups, interval_seconds=15),
    TaskDefinition("notifications.notify_windows", notify_closing_windows, interval_seconds=60),
    TaskDefinition(
        "notifications.delete_expired", delete_expired_notifications, interval_seconds=3600
    ),
]
