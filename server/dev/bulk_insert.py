from collections.abc import Iterable
from itertools import chain
from typing import Any

from psycopg import sql
from sqlalchemy import ColumnDefault, text
from sqlalchemy.orm import Session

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
    # Foreign-key checks of the next COPY need current statistics to use an index.
    session.execute(text(f"ANALYZE {model.__tablename__}"))
