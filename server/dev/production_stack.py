"""Runs the production entry points on a temporary environment, for tests of a deployment."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import IO

from dev.processes import run_module, wait_until_listening
from dev.settings import DevEnvironment


def build_production_variables(environment: DevEnvironment) -> dict[str, str]:
    return environment.export_variables() | {
        "SECRET_KEY": environment.build_settings().secret_key.get_secret_value(),
        "PUBLIC_URL": environment.api_url,
        # The default is Meta's own host.
        "GRAPH_API_URL": f"{environment.fakes_url}/graph",
    }


@contextmanager
def run_production_stack(
    environment: DevEnvironment, variables: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[None]:
    """Run the API and the worker with the commands of docs/deployment.md."""
    api_command = ["uvicorn", "trato.production.api:app", "--port", str(environment.api_port)]
    worker_command = ["celery", "--quiet", "--app", "trato.production.worker", "worker"]
    with (
        run_module(environment, api_command, variables, log_file) as api_process,
        run_module(environment, worker_command, variables, log_file),
    ):
        wait_until_listening(f"{environment.api_url}/health", api_process)
        yield
