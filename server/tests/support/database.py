"""Reads and changes rows directly."""

from datetime import timedelta

from sqlalchemy import func, inspect, select, text, update


def count_rows(runtime, model):
    with runtime.sessions() as session:
        return session.scalar(select(func.count()).select_from(model))


def backdate_rows(runtime, column, **duration):
    """Subtract `duration` from `column` in every row."""
    with runtime.sessions.begin() as session:
        session.execute(update(column.class_).values({column: column - timedelta(**duration)}))


def dump_tables(engine):
    """Return every row of every table, as sorted dictionaries by table name."""
    with engine.connect() as connection:
        selects = (
            f"SELECT '{name}', jsonb_agg(item ORDER BY item::text) FROM {name} AS item"
            for name in inspect(connection).get_table_names()
        )
        result = connection.execute(text(" UNION ALL ".join(selects)))
        return {name: rows or [] for name, rows in result}
