from trato.conversations.profiles import PROFILE_TASK, fetch_profile
from trato.conversations.read_receipts import send_read_receipt
from trato.conversations.unread import READ_RECEIPT_TASK
from trato.core.task_queue import TaskDefinition

TASKS = [
    TaskDefinition(PROFILE_TASK, fetch_profile),
    TaskDefinition(READ_RECEIPT_TASK, send_read_receipt),
]
