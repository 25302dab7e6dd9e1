from trato.core.task_queue import TaskDefinition
from trato.webhooks.processing import PROCESSING_TASK, enqueue_pending_webhooks, process_webhooks

TASKS = [
    TaskDefinition(PROCESSING_TASK, process_webhooks),
    TaskDefinition("webhooks.enqueue_pending", enqueue_pending_webhooks, interval_seconds=15),
]
