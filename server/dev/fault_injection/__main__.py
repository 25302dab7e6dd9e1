"""Starts a private stack, and runs the fault-injection clients against it."""

import json
import os
import shutil
import signal
import tempfile
import threading
import time
from pathlib import Path

import click

from dev.fault_injection.control import serve_fakes
from dev.fault_injection.service import Service
from dev.fault_injection.stack import Stack, run_private_stack
from dev.processes import SERVER_DIRECTORY

APP_DIRECTORY = SERVER_DIRECTORY.parent / "apps" / "mobile"


@click.command(context_settings={"show_default": True})
@click.option("--messages", type=click.IntRange(100), default=10_000, help="Half are inbound.")
@click.option("--crm-writes", type=click.IntRange(10), default=1_000)
@click.option("--seed", default=1, help="Selects the operations and faults, but not their timing.")
@click.option("--timeout", default=3600, help="Seconds after which the run fails.")
def main(messages: int, crm_writes: int, seed: int, timeout: int) -> None:
    """Exchange messages and CRM writes under injected faults, and check the guarantees."""
    # A signal only sets the event, so that it cannot interrupt the cleanup.
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    log_directory = Path(tempfile.mkdtemp(prefix="trato-fault-logs-"))
    click.echo(f"Server logs, kept if the run fails: {log_directory}")
    options = {"messageCount": messages, "crmWriteCount": crm_writes, "seed": seed}
    deadline = time.monotonic() + timeout
    with (
        run_private_stack(log_directory) as stack,
        serve_fakes(stack, seed),
        _build_client_service(stack, options) as clients,
    ):
        while (exit_code := clients.process.poll()) is None:
            if stop_requested.wait(0.2):
                raise click.Abort
            if time.monotonic() > deadline:
                raise click.ClickException(f"the run exceeded --timeout={timeout}")
    if exit_code:
        raise click.ClickException(f"the clients exited with code {exit_code}")
    shutil.rmtree(log_directory)


def _build_client_service(stack: Stack, options: dict[str, int]) -> Service:
    variables = {
        "API_URL": stack.environment.api_url,
        "FAKES_URL": stack.environment.fakes_url,
        "FAULT_OPTIONS": json.dumps({**options, "apiUrls": stack.api_urls}),
    }
    command = ["npx", "jest", "--config", "test/faults/jest.config.js"]
    return Service(command, cwd=APP_DIRECTORY, env=os.environ | variables)


main()
