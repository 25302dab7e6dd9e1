"""Turns arguments into SQL conditions, and into the labels that restate them in the answer."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from trato.assistant.context import Context
from trato.assistant.queries.arguments import OWNER_ME, OWNER_TEAM, OWNER_UNASSIGNED
from trato.assistant.queries.periods import TimeRange, resolve_period
from trato.assistant.queries.results import QueryDeclinedError, QueryResult, ResultLine
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.orm import TenantModel
from trato.search.terms import normalize_search_text
from trato.users.models import Role

MAX_LISTED_ROWS = 10

KeyT = TypeVar("KeyT")
ModelT = TypeVar("ModelT", bound=TenantModel)


def resolve_name(context: Context, name: str, names: Mapping[KeyT, str]) -> list[KeyT]:
    """Return the keys of `names` whose value is `name`, ignoring case and accents."""
    expected = normalize_search_text(name)
    keys = [key for key, value in names.items() if normalize_search_text(value) == expected]
    if not keys:
        raise QueryDeclinedError(context.locale.format_text("declines.name_not_found", name=name))
    return keys


def resolve_time_range(context: Context, period: str, *, is_future: bool = False) -> TimeRange:
    """Unless `is_future`, a period that has not started asks for a forecast and is declined."""
    time_range = resolve_period(period, context.locale, is_future=is_future)
    if not (is_future or time_range.has_started):
        raise QueryDeclinedError(context.locale.format_text("declines.not_understood"))
    return time_range


class Selection(Generic[ModelT]):
    """Starts as every row of `model` that the user may see, and can only be narrowed."""

    def __init__(self, context: Context, model: type[ModelT]) -> None:
        self.context = context
        self._model = model
        self._is_conversation = issubclass(model, Conversation)
        self.labels: list[str] = []
        self.conditions = [
            build_visibility_filter(context.actor)
            if self._is_conversation
            else model.org_id == context.actor.org_id
        ]

    def add_filter(self, condition: ColumnElement[bool], *labels: str) -> None:
        self.conditions.append(condition)
        self.labels.extend(labels)

    def filter_by_owner(self, column: SQLColumnExpression[UUID | None], owner: str) -> None:
        actor, locale = self.context.actor, self.context.locale
        if owner == OWNER_TEAM:
            is_partial = self._is_conversation and actor.role != Role.MANAGER
            key = "filters.visible_to_agent" if is_partial else "filters.team"
            self.labels.append(locale.format_text(key))
        elif owner == OWNER_UNASSIGNED:
            self.add_filter(column.is_(None), locale.format_text("filters.unassigned"))
        else:
            user_names = self.context.user_names
            is_actor = owner == OWNER_ME
            user_ids = [actor.id] if is_actor else resolve_name(self.context, owner, user_names)
            self.add_filter(column.in_(user_ids), user_names[user_ids[0]])

    def filter_by_period(
        self, column: SQLColumnExpression[datetime | None], period: str, *, is_future: bool = False
    ) -> None:
        time_range = resolve_time_range(self.context, period, is_future=is_future)
        self.add_filter((column >= time_range.start) & (column < time_range.end), time_range.label)

    def count_rows(self) -> int:
        statement = select(func.count()).where(*self.conditions)
        return self.context.session.execute(statement).scalar_one()

    def load_rows(
        self, order: SQLColumnExpression[Any], limit: int = MAX_LISTED_ROWS
    ) -> Sequence[ModelT]:
        statement = select(self._model).where(*self.conditions).order_by(order, self._model.id)
        return self.context.session.scalars(statement.limit(limit)).all()

    def format_heading(self, title: str) -> str:
        return f"{title} ({', '.join(self.labels)})" if self.labels else title

    def build_result(
        self, title: str, lines: list[ResultLine], row_count: int, total: str | None = None
    ) -> QueryResult:
        """Build the result that lists `lines` of `row_count` rows. `total` replaces the count."""
        locale = self.context.locale
        if row_count > len(lines):
            omitted_count = locale.format_number(row_count - len(lines))
            lines = [*lines, ResultLine(locale.format_text("details.omitted", count=omitted_count))]
        heading = f"{self.format_heading(title)}: {total or locale.format_number(row_count)}"
        return QueryResult(ResultLine(heading), lines)
