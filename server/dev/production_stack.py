"""Runs the production entry points on a temporary environment, for tests of a deployment."""

import json
import os
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import asdict
from typing import IO

import click

from dev.processes import SOCKET_OPTIONS, run_module, wait_until_listening
from dev.settings import DevEnvironment
from dev.smtp_server import run_smtp_server
from dev.storage import create_unmigrated_environment


def build_production_variables(environment: DevEnvironment) -> dict[str, str]:
    return environment.export_variables() | {
        "SECRET_KEY": environment.build_settings().secret_key.get_secret_value(),
        "PUBLIC_URL": environment.api_url,
        "MALLOC_ARENA_MAX": "2",
        # The default is Meta's own host.
        "GRAPH_API_URL": f"{environment.fakes_url}/graph",
    }


@contextmanager
def run_production_stack(
    environment: DevEnvironment, variables: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[None]:
    """Run the API and the worker with the commands of docs/deployment.md."""
    port_option = f"--port={environment.api_port}"
    api_command = ["uvicorn", "trato.production.api:app", port_option, *SOCKET_OPTIONS]
    worker_command = ["celery", "--quiet", "--app", "trato.production.worker", "worker"]
    with (
        run_module(environment, api_command, variables, log_file) as api_process,
        run_module(environment, worker_command, variables, log_file),
    ):
        wait_until_listening(f"{environment.api_url}/health", api_process)
        yield


@click.group()
def main() -> None:
    """Each command works on an empty database, which it drops at the end."""


@main.command("serve")
def serve_stack() -> None:
    """Migrate and serve until stdin closes. Prints JSON lines: the settings, then each e-mail."""
    with (
        create_unmigrated_environment() as environment,
        run_smtp_server(lambda email: click.echo(json.dumps(asdict(email)))) as smtp_port,
    ):
        variables = build_production_variables(environment) | {
            "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
            "MAIL_SENDER": "Trato <trato@example.com>",
        }
        subprocess.run(["trato", "migrate"], env=os.environ | variables, check=True)
        with run_production_stack(environment, variables):
            click.echo(json.dumps(variables))
            sys.stdin.read()


@main.command("run")
@click.argument("command", nargs=-1, required=True)
def run_command(command: tuple[str, ...]) -> None:
    """Run COMMAND with the production settings in its environment."""
    with create_unmigrated_environment() as environment:
        sys.exit(subprocess.call(command, env=os.environ | build_production_variables(environment)))


if __name__ == "__main__":
    main()
