from trato.core.task_queue import TaskDefinition
from trato.message_templates.syncing import SYNC_TASK, enqueue_due_syncs, sync_templates

TASKS = [
    TaskDefinition(SYNC_TASK, sync_templates),
    TaskDefinition("message_templates.enqueue_due", enqueue_due_syncs, interval_seconds=15),
]
