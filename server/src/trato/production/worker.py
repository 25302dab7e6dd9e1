"""Production entry point of the worker and scheduler: `celery -A trato.production.worker`."""

from celery.signals import setup_logging

from trato.core.logs import configure_logging
from trato.core.runtime import create_runtime
from trato.production.environment import load_settings_or_exit
from trato.production.garbage_collection import tune_garbage_collector
from trato.worker import create_worker


@setup_logging.connect
def _skip_celery_logging_setup(**_arguments: object) -> None:
    """Do nothing: Celery leaves logging as it is when this signal has a receiver."""


configure_logging()
app = create_worker(create_runtime(load_settings_or_exit()))
tune_garbage_collector()
