"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from trato.core.errors import InvalidFieldError
from trato.core.schemas import BigInt, InputTime, OutputSchema

MAX_PAGE_SIZE = 200

# By the Python type of a column. Each accepts only values that PostgreSQL can compare.
_CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    int: TypeAdapter(BigInt),
    datetime: TypeAdapter(InputTime),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")
OutputT = TypeVar("OutputT", bound=OutputSchema)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageQuery(BaseModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=40, ge=1, le=MAX_PAGE_SIZE)

    def get_filters(self, *field_names: str) -> dict[str, Any]:
        """Return those of `field_names` that have a value, as arguments for `filter_by`."""
        return self.model_dump(include=set(field_names), exclude_none=True)


class Page(OutputSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class Keyset:
    """A unique sort order. Each item of a page has an attribute named after each column."""

    columns: tuple[InstrumentedAttribute[Any] | Label[Any], ...]
    is_descending: bool = False

    def load_page(
        self, session: Session, statement: Select[Any], query: PageQuery, schema: type[OutputT]
    ) -> Page[OutputT]:
        """Load one page of the entities that `statement` selects, each serialized as `schema`."""
        entities = session.scalars(self.restrict_to_page(statement, query))
        return self.build_page([schema.model_validate(entity) for entity in entities], query)

    def restrict_to_page(self, statement: SelectT, query: PageQuery) -> SelectT:
        """Order and limit `statement`. One extra row reveals whether a next page exists."""
        if query.cursor is not None:
            key, boundary = tuple_(*self.columns), self._decode_cursor(query.cursor)
            statement = statement.where(key < boundary if self.is_descending else key > boundary)
        ordering = [column.desc() if self.is_descending else column for column in self.columns]
        return statement.order_by(*ordering).limit(query.limit + 1)

    def build_page(self, items: Sequence[ItemT], query: PageQuery) -> Page[ItemT]:
        """Build the page from the result of a statement that `restrict_to_page` returned."""
        page_items = list(items[: query.limit])
        has_next_page = len(items) > query.limit
        return Page(
            items=page_items,
            next_cursor=self._encode_cursor(page_items[-1]) if has_next_page else None,
        )

    def _encode_cursor(self, item: object) -> str:
        values = [getattr(item, column.name) for column in self.columns]
        return base64.urlsafe_b64encode(to_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            values = TypeAdapter(list[Any]).validate_json(base64.urlsafe_b64decode(cursor))
            return tuple(
                _CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
                for column, value in zip(self.columns, values, strict=True)
            )
        except ValueError as error:
            raise InvalidFieldError("cursor", "must be the next_cursor of a page") from error
