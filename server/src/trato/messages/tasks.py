from trato.core.task_queue import TaskDefinition
from trato.messages.changes import delete_expired_changes
from trato.messages.delivery import deliver_messages, enqueue_pending_deliveries
from trato.messages.downloads import DOWNLOAD_TASK, download_next_media, enqueue_pending_downloads
from trato.messages.statuses import DELIVERY_TASK

TASKS = [
    TaskDefinition(DELIVERY_TASK, deliver_messages),
    TaskDefinition("messages.enqueue_pending", enqueue_pending_deliveries, interval_seconds=15),
    TaskDefinition(DOWNLOAD_TASK, download_next_media),
    TaskDefinition(
        "messages.enqueue_pending_downloads", enqueue_pending_downloads, interval_seconds=15
    ),
    TaskDefinition(
        "messages.delete_expired_changes", delete_expired_changes, interval_seconds=3600
    ),
]
