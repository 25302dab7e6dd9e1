"""Production entry point of the worker and scheduler: `celery -A trato.production.worker`."""

from trato.core.runtime import create_runtime
from trato.core.settings import Settings
from trato.worker import create_worker

app = create_worker(create_runtime(Settings()))
