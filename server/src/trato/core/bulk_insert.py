"""Inserts many rows with PostgreSQL's COPY."""

from collections.abc import Mapping, Sequence

from psycopg import sql
from sqlalchemy.orm import Session

from trato.core.orm import Base


def copy_batch(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which have the same keys in the same order. No ORM default is applied."""
    if not rows:
        return
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))
