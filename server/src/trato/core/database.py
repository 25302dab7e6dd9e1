"""PostgreSQL connections."""

import sys
from functools import partial
from time import monotonic
from typing import Any

import psycopg
from sqlalchemy import Dialect, Engine, create_engine, event, make_url
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

MAX_IDLE_SECONDS_WITHOUT_PING = 0.5


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_use_lifo=True,
        # Parameters hold message text and credentials, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            # Nothing is prepared automatically: generic plans skip partial indexes.
            "prepare_threshold": sys.maxsize,
            "connect_timeout": 5,
            "options": "-c timezone=UTC -c jit=off",
        },
    )
    event.listen(engine, "checkin", _record_checkin_time)
    event.listen(engine, "checkout", partial(_ping_idle_connection, engine.dialect))
    event.listen(engine, "do_execute", _execute_prepared_statement)
    return engine


def _record_checkin_time(_connection: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = monotonic()


def _ping_idle_connection(
    dialect: Dialect, connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Act as `pool_pre_ping`, but spare a connection that has just been used the round trip."""
    if monotonic() - entry.info.get("checkin_time", 0) > MAX_IDLE_SECONDS_WITHOUT_PING:
        try:
            dialect.do_ping(connection)
        except psycopg.OperationalError as error:
            # The pool opens a new connection.
            raise DisconnectionError from error


def _execute_prepared_statement(
    cursor: psycopg.Cursor,
    statement: str,
    parameters: dict[str, Any],
    context: DefaultExecutionContext,
) -> bool:
    """Prepare a statement that has the execution option `prepare`, so that it is planned once.

    Set the option only where one plan suits all parameter values, as in a lookup by id.
    A rollback discards the connection's prepared statements, so a frequent read commits instead.
    Return False to leave the statement to SQLAlchemy.
    """
    if not context.execution_options.get("prepare"):
        return False
    cursor.execute(statement, parameters, prepare=True)
    return True
