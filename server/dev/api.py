"""Development entry point of the API."""

from dev.logs import configure_dev_logging
from dev.settings import DevEnvironment
from trato.app import create_app

configure_dev_logging()
app = create_app(DevEnvironment().build_settings())
