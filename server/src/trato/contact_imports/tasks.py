from trato.contact_imports.processing import (
    BATCH_TASK,
    delete_expired_imports,
    enqueue_stalled_imports,
    process_batch,
)
from trato.contact_imports.staging import STAGING_TASK, stage_file
from trato.core.task_queue import TaskDefinition

TASKS = [
    TaskDefinition(STAGING_TASK, stage_file),
    TaskDefinition(BATCH_TASK, process_batch),
    TaskDefinition("contact_imports.recover", enqueue_stalled_imports, interval_seconds=30),
    TaskDefinition("contact_imports.delete_expired", delete_expired_imports, interval_seconds=3600),
]
