"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

import orjson
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Label, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from trato.core.errors import InvalidFieldError
from trato.core.rows import RowDict
from trato.core.schemas import BigInt, InputTime, OutputSchema

MAX_PAGE_SIZE = 200

_CURSOR_ADAPTER = TypeAdapter(list[Any])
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


class RowPageResponse(JSONResponse):
    """Writes a page of rows as Pydantic would, in a sixth of the time, without validating them."""

    def render(self, content: Page[RowDict]) -> bytes:
        return orjson.dumps(dict(content), option=orjson.OPT_UTC_Z)


@dataclass(frozen=True)
class Keyset:
    """A unique sort order. Each item of a page has a field named after each column."""

    columns: tuple[InstrumentedAttribute[Any] | Label[Any], ...]
    is_descending: bool = False

    def load_page(
        self, session: Session, statement: Select[Any], query: PageQuery, schema: type[OutputT]
    ) -> Page[OutputT]:
        """Load one page of the entities that `statement` selects, each serialized as `schema`."""
        entities = session.scalars(self.restrict_to_page(statement, query))
        return self.build_page([schema.model_validate(entity) for entity in entities], query)

    def restrict_to_page(self, statement: SelectT, query: PageQuery) -> SelectT:
        page_statement = self.add_page_clauses(statement, has_cursor=query.cursor is not None)
        return page_statement.params(self.get_parameters(query))

    def add_page_clauses(self, statement: SelectT, *, has_cursor: bool) -> SelectT:
        """Order and limit `statement`, which then needs the values of `get_parameters`."""
        if has_cursor:
            key = tuple_(*self.columns)
            boundary = tuple_(
                *(bindparam(f"cursor_{item.name}", type_=item.type) for item in self.columns)
            )
            statement = statement.where(key < boundary if self.is_descending else key > boundary)
        ordering = [column.desc() if self.is_descending else column for column in self.columns]
        return statement.order_by(*ordering).limit(bindparam("row_limit", type_=Integer))

    def get_parameters(self, query: PageQuery) -> dict[str, Any]:
        boundary = {} if query.cursor is None else self._decode_cursor(query.cursor)
        # One extra row reveals whether a next page exists.
        return {"row_limit": query.limit + 1, **boundary}

    def build_page(self, items: Sequence[ItemT], query: PageQuery) -> Page[ItemT]:
        """Build the page from the result of a statement that has the page clauses."""
        page_items = list(items[: query.limit])
        has_next_page = len(items) > query.limit
        return Page(
            items=page_items,
            next_cursor=self._encode_cursor(page_items[-1]) if has_next_page else None,
        )

    def _encode_cursor(self, item: Any) -> str:
        values = [dict(item)[column.name] for column in self.columns]
        return base64.urlsafe_b64encode(to_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = _CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
            adapters = [_CURSOR_VALUE_ADAPTERS[column.type.python_type] for column in self.columns]
            return {
                f"cursor_{column.name}": adapter.validate_python(value)
                for column, adapter, value in zip(self.columns, adapters, values, strict=True)
            }
        except ValueError as error:
            raise InvalidFieldError("cursor", "must be the next_cursor of a page") from error
