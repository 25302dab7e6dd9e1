"""Queries that add up cards by stage or by owner."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from trato.assistant.context import Context
from trato.assistant.queries.arguments import (
    ClosedCardArguments,
    OpenCardArguments,
    RankingArguments,
)
from trato.assistant.queries.card_selections import (
    select_open_cards,
    select_won_cards,
)
from trato.assistant.queries.cards import (
    COUNT_AND_VALUE,
    format_total,
    list_cards_by_value,
)
from trato.assistant.queries.results import QueryDeclinedError, QueryResult, ResultLine
from trato.assistant.queries.selection import Selection
from trato.cards.models import Card
from trato.users.models import Role

MAX_LISTED_GROUPS = 30


class _Total(NamedTuple):
    card_count: int
    value_cents: int


def get_pipeline_totals(context: Context, arguments: OpenCardArguments) -> QueryResult:
    cards = select_open_cards(context, arguments)
    if arguments.stage or arguments.tag:
        return list_cards_by_value(cards, "pipeline_totals")
    totals = _sum_cards(cards, Card.stage_id)
    stages = [stage for stage in context.stages.values() if stage.id in totals]
    has_several_pipelines = len({stage.pipeline_id for stage in stages}) > 1
    groups = []
    for stage in stages:
        pipeline_name = context.pipelines[stage.pipeline_id].name
        name = f"{pipeline_name} › {stage.name}" if has_several_pipelines else stage.name
        groups.append((name, totals[stage.id]))
    return _build_result(cards, "pipeline_totals", groups)


def get_team_ranking(context: Context, arguments: RankingArguments) -> QueryResult:
    if context.actor.role != Role.MANAGER:
        raise QueryDeclinedError(context.locale.format_text("declines.manager_required"))
    cards = select_won_cards(context, ClosedCardArguments(**arguments.model_dump()))
    totals = _sum_cards(cards, Card.owner_id)
    groups = [(context.user_names[user_id], total) for user_id, total in totals.items()]
    groups.sort(key=lambda group: (-group[1].value_cents, -group[1].card_count, group[0]))
    return _build_result(cards, "team_ranking", groups)


def _sum_cards(cards: Selection[Card], key: InstrumentedAttribute[UUID]) -> dict[UUID, _Total]:
    statement = select(key, *COUNT_AND_VALUE).where(*cards.conditions).group_by(key)
    rows = cards.context.session.execute(statement)
    return {group_id: _Total(count, cents) for group_id, count, cents in rows}


def _build_result(
    cards: Selection[Card], heading_name: str, groups: list[tuple[str, _Total]]
) -> QueryResult:
    context = cards.context
    lines = [ResultLine(f"{name}: {format_total(context, *total)}") for name, total in groups]
    card_count = sum(total.card_count for _, total in groups)
    value_cents = sum(total.value_cents for _, total in groups)
    return cards.build_result(
        context.locale.format_text(f"headings.{heading_name}"),
        lines[:MAX_LISTED_GROUPS],
        len(lines),
        format_total(context, card_count, value_cents),
    )
