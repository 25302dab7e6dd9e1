"""Production entry point of the API: `uvicorn trato.production.api:app`."""

from trato.app import create_app
from trato.core.settings import Settings

app = create_app(Settings())
