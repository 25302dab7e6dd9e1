"""Entry point of the process that serves every fake."""

from dev.fakes_app import create_fakes_app
from dev.settings import DevEnvironment
from trato.core.runtime import create_runtime

environment = DevEnvironment()
app = create_fakes_app(
    create_runtime(environment.build_settings()), f"{environment.api_url}/webhooks/meta"
)
