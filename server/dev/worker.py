"""Development entry point of the worker."""

from dev.logs import configure_dev_logging
from dev.settings import DevEnvironment
from trato.core.runtime import create_runtime
from trato.worker import create_worker

configure_dev_logging()
app = create_worker(create_runtime(DevEnvironment().build_settings()))
