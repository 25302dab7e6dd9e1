"""Creates and drops development databases and Redis namespaces."""

import secrets
import shutil
import socket
import tempfile
from collections.abc import Iterator
from contextlib import closing, contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.settings import DevEnvironment
from trato.core.runtime import Runtime, create_runtime
from trato.migrations import migrate_database


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, and migrate it."""
    _create_database(database_url)
    migrate_database(database_url)


def _create_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_environment() -> Iterator[DevEnvironment]:
    """Yield an environment with its own migrated database, Redis namespace, media and ports."""
    with create_unmigrated_environment() as environment:
        migrate_database(environment.database_url)
        yield environment


@contextmanager
def create_unmigrated_environment() -> Iterator[DevEnvironment]:
    name = f"trato_tmp_{secrets.token_hex(6)}"
    database_url = make_url(DevEnvironment().database_url).set(database=name)
    environment = DevEnvironment(
        database_url=database_url.render_as_string(hide_password=False),
        redis_namespace=name,
        media_store=tempfile.mkdtemp(prefix=name),
        api_port=find_free_port(),
        fakes_port=find_free_port(),
    )
    try:
        _create_database(environment.database_url)
        yield environment
    finally:
        with _connect_to_cluster(environment.database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        clear_redis_namespace(environment)
        shutil.rmtree(environment.media_store)


def open_runtime(environment: DevEnvironment) -> closing[Runtime]:
    return closing(create_runtime(environment.build_settings()))


def clear_redis_namespace(environment: DevEnvironment) -> None:
    with Redis.from_url(environment.redis_url) as redis:
        for key in redis.scan_iter(f"*{environment.redis_namespace}*", count=1000):
            redis.delete(key)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
