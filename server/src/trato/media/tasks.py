from trato.core.task_queue import TaskDefinition
from trato.media.deletion import DELETION_TASK, delete_expired_media, delete_released_media

TASKS = [
    TaskDefinition(DELETION_TASK, delete_released_media),
    TaskDefinition("media.delete_expired", delete_expired_media, interval_seconds=3600),
]
