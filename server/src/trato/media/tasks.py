from trato.core.task_queue import TaskDefinition
from trato.media.deletion import DELETION_TASK, delete_expired_media, delete_released_media
from trato.media.orphans import delete_orphan_objects

TASKS = [
    TaskDefinition(DELETION_TASK, delete_released_media),
    TaskDefinition("media.delete_expired", delete_expired_media, interval_seconds=3600),
    TaskDefinition("media.delete_orphans", delete_orphan_objects, interval_seconds=24 * 3600),
]
