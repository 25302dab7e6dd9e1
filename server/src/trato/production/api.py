"""Production entry point of the API: `uvicorn trato.production.api:app`."""

from trato.app import create_app
from trato.core.logs import configure_logging
from trato.production.environment import load_settings_or_exit
from trato.production.garbage_collection import tune_garbage_collector

configure_logging()
app = create_app(load_settings_or_exit())
tune_garbage_collector()
