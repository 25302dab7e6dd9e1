from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain
from typing import Any

from psycopg import sql
from sqlalchemy import ColumnDefault
from sqlalchemy.orm import Session
from sqlalchemy.schema import AddConstraint, DropConstraint

from trato.core.orm import Base


def copy_rows(session: Session, model: type[Base], rows: Iterable[dict[str, Any]]) -> None:
    """Insert `rows`, which share their keys, with COPY. Constant column defaults are applied."""
    defaults = {
        column.name: column.default.arg
        for column in model.__table__.columns
        if isinstance(column.default, ColumnDefault) and column.default.is_scalar
    }
    complete_rows = (defaults | row for row in rows)
    first_row = next(complete_rows)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, first_row))
    )
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in chain([first_row], complete_rows):
            # psycopg would write an enum member's name; str() of a StrEnum is its value.
            copy.write_row([str(item) if isinstance(item, str) else item for item in row.values()])


@contextmanager
def defer_indexes_and_foreign_keys(session: Session) -> Iterator[None]:
    """Drop both for the block: building them once is much faster than maintaining them per row."""
    tables = Base.metadata.tables.values()
    indexes = [index for table in tables for index in table.indexes]
    foreign_keys = [key for table in tables for key in table.foreign_key_constraints]
    for index in indexes:
        index.drop(session.connection())
    for key in foreign_keys:
        session.execute(DropConstraint(key, isolate_from_table=False))
    yield
    for index in indexes:
        index.create(session.connection())
    for key in foreign_keys:
        session.execute(AddConstraint(key, isolate_from_table=False))
