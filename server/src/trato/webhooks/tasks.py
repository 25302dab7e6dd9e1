from trato.core.task_queue import TaskDefinition
from trato.webhooks.processing import PROCESSING_TASK, enqueue_pending_webhooks, process_webhooks
from trato.webhooks.retention import delete_expired_webhooks

TASKS = [
    TaskDefinition(PROCESSING_TASK, process_webhooks),
    TaskDefinition("webhooks.enqueue_pending", enqueue_pending_webhooks, interval_seconds=15),
    TaskDefinition("webhooks.delete_expired", delete_expired_webhooks, interval_seconds=3600),
]
