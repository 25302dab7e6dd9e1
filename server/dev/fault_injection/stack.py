"""A private PostgreSQL and Redis, two API processes and two workers, on free loopback ports."""

import os
import pwd
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO, Any

from dev.fault_injection.service import Service
from dev.processes import SERVER_DIRECTORY, SOCKET_OPTIONS, wait_until_listening, wait_until_ready
from dev.production_stack import build_production_variables
from dev.settings import DevEnvironment
from dev.storage import find_free_port, prepare_database

PROVIDER_TIMEOUT_SECONDS = 3
# Shorter than the defaults, so that each timeout elapses many times in one run.
_TIMEOUT_VARIABLES = {
    "PROVIDER_TIMEOUT_SECONDS": str(PROVIDER_TIMEOUT_SECONDS),
    "UNCONFIRMED_SEND_TIMEOUT_SECONDS": "15",
    "ACCESS_TOKEN_LIFETIME_SECONDS": "15",
}


@dataclass(frozen=True)
class Stack:
    environment: DevEnvironment
    api_urls: list[str]
    services: dict[str, Service]


@contextmanager
def run_private_stack(log_directory: Path) -> Iterator[Stack]:
    postgres_port, redis_port, fakes_port, *api_ports = (find_free_port() for _ in range(5))
    with ExitStack() as resources:
        directory = resources.enter_context(TemporaryDirectory(prefix="trato-faults-"))
        environment = DevEnvironment(
            database_url=f"postgresql://trato@127.0.0.1:{postgres_port}/trato",
            redis_url=f"redis://127.0.0.1:{redis_port}",
            media_store=directory,
            api_port=api_ports[0],
            fakes_port=fakes_port,
        )
        variables = os.environ | build_production_variables(environment) | _TIMEOUT_VARIABLES
        postgres_log = resources.enter_context((log_directory / "postgresql.log").open("a"))
        services = {
            "postgresql": resources.enter_context(_run_postgres(postgres_port, postgres_log))
        }
        prepare_database(environment.database_url)
        commands = {"redis": _build_redis_command(redis_port, directory)}
        for index, port in enumerate(api_ports):
            commands[f"api-{index}"] = _build_api_command(port)
            commands[f"worker-{index}"] = _build_worker_command(f"{directory}/schedule-{index}")
        for name, command in commands.items():
            log = resources.enter_context((log_directory / f"{name}.log").open("a"))
            services[name] = resources.enter_context(
                Service(command, cwd=SERVER_DIRECTORY, env=variables, stdout=log, stderr=log)
            )
        api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        for index, url in enumerate(api_urls):
            wait_until_listening(f"{url}/health", services[f"api-{index}"].process)
        yield Stack(environment, api_urls, services)


def _build_redis_command(port: int, directory: str) -> list[str]:
    """With no snapshot, every restart loses all data."""
    address = ["--bind", "127.0.0.1", "--port", str(port)]
    return ["redis-server", *address, "--dir", directory, "--save", ""]


def _build_api_command(port: int) -> list[str]:
    options = ["--host=127.0.0.1", f"--port={port}", "--log-level=warning", *SOCKET_OPTIONS]
    return [sys.executable, "-m", "uvicorn", "trato.production.api:app", *options]


def _build_worker_command(schedule_path: str) -> list[str]:
    options = ["--loglevel=warning", "--beat", f"--schedule={schedule_path}"]
    return [sys.executable, "-m", "celery", "--app=trato.production.worker", "worker", *options]


@contextmanager
def _run_postgres(port: int, log: IO[str]) -> Iterator[Service]:
    programs = _find_postgres_programs()
    with TemporaryDirectory(prefix="trato-faults-postgresql-") as directory:
        options: dict[str, Any] = {"cwd": directory, "stdout": log, "stderr": log}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            account = pwd.getpwnam("nobody")
            os.chown(directory, account.pw_uid, account.pw_gid)
            options |= {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}
        initdb_options = ["--username=trato", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run([programs / "initdb", *initdb_options, directory], check=True, **options)
        address = ["-h", "127.0.0.1", "-p", str(port)]
        command = [str(programs / "postgres"), "-D", directory, "-k", directory, *address]
        # SIGQUIT stops every backend with no checkpoint, so the next start is a crash recovery.
        with Service(command, signal.SIGQUIT, **options) as service:
            probe = [str(programs / "pg_isready"), "--quiet", *address]
            wait_until_ready("PostgreSQL", service.process, lambda: subprocess.call(probe) == 0)
            yield service


def _find_postgres_programs() -> Path:
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
