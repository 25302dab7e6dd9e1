"""The development command line: `python -m dev`."""

import json
import os
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import click
import httpx
import psycopg
from alembic import command
from redis import Redis, RedisError
from sqlalchemy.exc import SQLAlchemyError

from dev.accounts import (
    ACCOUNT_NAMES,
    DEV_PASSWORD,
    create_access_token,
    get_account_email,
    load_account_user,
)
from dev.processes import SERVER_DIRECTORY, run_stack
from dev.replay import load_envelopes
from dev.seeds import seed_database
from dev.settings import DevEnvironment
from dev.storage import create_temporary_environment, open_runtime, prepare_database
from dev.volume import CONVERSATION_COUNTS, add_volume
from dev.webhook_payloads import post_signed_webhook
from trato.app import create_app
from trato.migrations import build_alembic_config

_STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


@click.group()
def main() -> None:
    """Development commands. DATABASE_URL and REDIS_URL default to localhost."""


@main.command("prepare")
def prepare_storage() -> None:
    """Check PostgreSQL and Redis; create, migrate and seed the database."""
    environment = DevEnvironment()
    try:
        Redis.from_url(environment.redis_url).ping()
        prepare_database(environment.database_url)
    except RedisError as error:
        raise click.ClickException(f"Redis is required at REDIS_URL: {error}") from error
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"PostgreSQL is required at DATABASE_URL: {reason}") from error
    with open_runtime(environment) as runtime:
        seed_database(runtime)


@main.command("serve")
def serve_stack() -> None:
    """Run the API, the worker and the fakes on the prepared database."""
    environment = DevEnvironment()
    with _stop_on_signal(), run_stack(environment):
        click.echo(f"App preview          {environment.preview_url}")
        click.echo(f"Write as a customer  {environment.fakes_url}")
        click.echo(f"Shop with web chat   {environment.fakes_url}/shop")
        click.echo(f"Manager's console    {environment.api_url}/console")
        click.echo(f"API                  {environment.api_url}")
        click.echo(f"Logins (password {DEV_PASSWORD}):")
        for account_name in ACCOUNT_NAMES:
            click.echo(f"  {get_account_email(account_name)}")
        os.wait()
        raise click.ClickException("a server process exited")


@main.command("serve-temporary")
@click.option("--seed", is_flag=True, help="Add the seed data.")
def serve_temporary_stack(seed: bool) -> None:
    """Run on a temporary database until stdin closes. Prints the URLs as one JSON line."""
    with _stop_on_signal(), create_temporary_environment() as environment:
        if seed:
            with open_runtime(environment) as runtime:
                seed_database(runtime)
        with run_stack(environment):
            urls = {"apiUrl": environment.api_url, "fakesUrl": environment.fakes_url}
            click.echo(json.dumps(urls))
            sys.stdin.read()


@contextmanager
def _stop_on_signal() -> Iterator[None]:
    """Leave the block at the first SIGINT or SIGTERM; later ones do not interrupt the cleanup."""

    def handle_signal(_signal_number: int, _frame: object) -> None:
        for signal_number in _STOP_SIGNALS:
            signal.signal(signal_number, signal.SIG_IGN)
        raise KeyboardInterrupt

    for signal_number in _STOP_SIGNALS:
        signal.signal(signal_number, handle_signal)
    with suppress(KeyboardInterrupt):
        yield


@main.command("token")
@click.argument("account_name", type=click.Choice(ACCOUNT_NAMES))
def print_access_token(account_name: str) -> None:
    """Print an access token of a seeded account."""
    try:
        with open_runtime(DevEnvironment()) as runtime, runtime.sessions.begin() as session:
            click.echo(create_access_token(session, load_account_user(session, account_name)))
    except SQLAlchemyError as error:
        reason = str(error).splitlines()[0]
        message = f"a database seeded by `npm run dev` is required at DATABASE_URL: {reason}"
        raise click.ClickException(message) from error


@main.command("seed")
@click.option("--size", type=click.Choice(list(CONVERSATION_COUNTS)), required=True)
@click.pass_context
def seed_volume(context: click.Context, size: str) -> None:
    """Add generated volume to the first organization."""
    context.invoke(prepare_storage)
    click.echo(f"Adding {CONVERSATION_COUNTS[size]:,} conversations; tables are locked meanwhile")
    with open_runtime(DevEnvironment()) as runtime:
        add_volume(runtime, size)


@main.command("replay")
@click.argument("path", type=click.Path(path_type=Path))
def replay_webhooks(path: Path) -> None:
    """Sign the webhook JSON files at PATH and post them to the running API."""
    # npm records in INIT_CWD the directory from which the developer ran the command.
    absolute_path = Path(os.environ.get("INIT_CWD", ".")) / path
    if not absolute_path.exists():
        raise click.ClickException(f"path {absolute_path} does not exist")
    environment = DevEnvironment()
    with open_runtime(environment) as runtime:
        webhook_url = f"{environment.api_url}/webhooks/meta"
        envelopes = list(load_envelopes(absolute_path, runtime.settings.graph_api_url))
        if not envelopes:
            raise click.ClickException(f"path {absolute_path} has no Meta webhook")
        for name, envelope in envelopes:
            try:
                post_signed_webhook(runtime.http_client, webhook_url, envelope)
            except httpx.ConnectError as error:
                message = f"the API is required at {environment.api_url}: run `npm run dev`"
                raise click.ClickException(message) from error
            click.echo(f"accepted  {name}")


@main.command("export-openapi")
def export_openapi() -> None:
    """Write openapi.json."""
    document = create_app(DevEnvironment().build_settings()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


@main.command("check-migrations")
def check_migrations() -> None:
    """Fail when the models differ from the migrated schema."""
    with create_temporary_environment() as environment:
        command.check(build_alembic_config(environment.database_url))


main()
