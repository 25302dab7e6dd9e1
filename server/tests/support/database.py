"""Reads and changes rows directly."""

import json
from datetime import timedelta

from sqlalchemy import delete, func, select, text, update

from trato.core.orm import Base


def count_rows(runtime, model):
    with runtime.sessions() as session:
        return session.scalar(select(func.count()).select_from(model))


def backdate_rows(runtime, column, **duration):
    """Subtract `duration` from `column` in every row."""
    with runtime.sessions.begin() as session:
        session.execute(update(column.class_).values({column: column - timedelta(**duration)}))


def empty_tables(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))


def dump_rows(engine, metadata=Base.metadata):
    """Return every row of every table, as a set of (table name, JSON text)."""
    selects = (
        f"SELECT '{name}', to_jsonb(item)::text FROM {name} AS item" for name in metadata.tables
    )
    with engine.connect() as connection:
        return set(map(tuple, connection.execute(text(" UNION ALL ".join(selects)))))


def insert_rows(engine, rows, metadata=Base.metadata):
    """Insert a result of `dump_rows`, without the tables and columns that `metadata` lacks."""
    table_names = {table_name for table_name, _ in rows}
    with engine.begin() as connection:
        for table in (item for item in metadata.sorted_tables if item.name in table_names):
            columns = ", ".join(f'"{item.name}"' for item in table.columns if not item.computed)
            items = [json.loads(row) for table_name, row in rows if table_name == table.name]
            statement = text(
                f"INSERT INTO {table.name} ({columns}) SELECT {columns} "
                f"FROM jsonb_populate_recordset(NULL::{table.name}, :items)"
            )
            connection.execute(statement, {"items": json.dumps(items)})
