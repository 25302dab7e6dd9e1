"""PostgreSQL connections."""

import sys
from typing import Any

import psycopg
from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.engine.default import DefaultExecutionContext


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        # Parameters hold message text and credentials, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            # Nothing is prepared automatically: generic plans skip partial indexes.
            "prepare_threshold": sys.maxsize,
            "connect_timeout": 5,
            "options": "-c timezone=UTC -c jit=off",
        },
    )
    event.listen(engine, "do_execute", _execute_prepared_statement)
    return engine


def _execute_prepared_statement(
    cursor: psycopg.Cursor,
    statement: str,
    parameters: dict[str, Any],
    context: DefaultExecutionContext,
) -> bool:
    """Prepare a statement that has the execution option `prepare`, so that it is planned once.

    Set the option only where one plan suits all parameter values, as in a lookup by id.
    Return False to leave the statement to SQLAlchemy.
    """
    if not context.execution_options.get("prepare"):
        return False
    cursor.execute(statement, parameters, prepare=True)
    return True
