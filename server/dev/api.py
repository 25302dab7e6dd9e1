"""Development entry point of the API."""

from dev.settings import DevEnvironment
from trato.app import create_app

app = create_app(DevEnvironment().build_settings())
