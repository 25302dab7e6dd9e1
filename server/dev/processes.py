"""Runs the API, the worker and the fake services as child processes."""

import os
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from typing import IO

import httpx

from dev.settings import DevEnvironment

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 120
SHUTDOWN_TIMEOUT_SECONDS = 5
# Clients send only a token or a receipt on a WebSocket. Uvicorn's default is 16 MiB.
# Compression would take 45 KB for each socket, to shorten frames of one or two packets.
SOCKET_OPTIONS = ["--ws-max-size=16384", "--ws-per-message-deflate=false"]

Process = subprocess.Popen[bytes]


@contextmanager
def run_stack(environment: DevEnvironment) -> Iterator[list[Process]]:
    """Yield the API, fakes and worker processes once both HTTP servers answer."""
    api_address = ["--host", environment.api_host, "--port", str(environment.api_port)]
    fakes_address = ["--port", str(environment.fakes_port)]
    with ExitStack() as stack:
        schedule_path = Path(stack.enter_context(tempfile.TemporaryDirectory())) / "schedule"
        worker_options = ["--concurrency=4", "--loglevel=warning"]
        beat_options = ["--beat", f"--schedule={schedule_path}"]
        commands = [
            ["uvicorn", "dev.api:app", "--log-level=warning", *SOCKET_OPTIONS, *api_address],
            ["uvicorn", "dev.fakes_server:app", "--log-level=warning", *fakes_address],
            ["celery", "--quiet", "--app=dev.worker", "worker", *worker_options, *beat_options],
        ]
        processes = [stack.enter_context(run_module(environment, item)) for item in commands]
        wait_until_listening(f"{environment.api_url}/health", processes[0])
        wait_until_listening(environment.fakes_url, processes[1])
        yield processes


@contextmanager
def run_module(
    environment: DevEnvironment,
    arguments: list[str],
    variables: Mapping[str, str] | None = None,
    log_file: IO[str] | None = None,
) -> Iterator[Process]:
    """Run `python -m <arguments>` until the context exits, with extra environment `variables`."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment.export_variables(), **(variables or {})},
        stdin=subprocess.DEVNULL,
        stdout=log_file or sys.stderr,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        process.kill()


def wait_until_listening(url: str, process: Process) -> None:
    def is_listening() -> bool:
        with suppress(httpx.TransportError):
            client.get(url)
            return True
        return False

    with httpx.Client() as client:
        wait_until_ready(url, process, is_listening)


def wait_until_ready(name: str, process: Process, is_ready: Callable[[], bool]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        if is_ready():
            return
        time.sleep(0.1)
    raise RuntimeError(f"{name} did not start; exit code {process.returncode}")
