from trato.core.task_queue import TaskDefinition
from trato.messages.delivery import deliver_messages, enqueue_pending_deliveries
from trato.messages.statuses import DELIVERY_TASK

TASKS = [
    TaskDefinition(DELIVERY_TASK, deliver_messages),
    TaskDefinition("messages.enqueue_pending", enqueue_pending_deliveries, interval_seconds=15),
]
