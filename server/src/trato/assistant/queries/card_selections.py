"""Selects the open, won or lost cards that match the arguments of a query."""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select, union_all

from trato.assistant.context import Context
from trato.assistant.queries.arguments import (
    CardArguments,
    ClosedCardArguments,
    OpenCardArguments,
)
from trato.assistant.queries.selection import Selection, resolve_name, resolve_time_range
from trato.cards.models import Card
from trato.cards.won import build_won_filter
from trato.companies.models import Company
from trato.leads.models import Lead
from trato.pipelines.models import StageKind


def select_open_cards(context: Context, arguments: OpenCardArguments) -> Selection[Card]:
    cards = Selection(context, Card)
    stage_names = _get_stage_names(context, StageKind.OPEN)
    cards.add_filter(Card.stage_id.in_(list(stage_names)))
    _apply_arguments(cards, arguments)
    if arguments.stage:
        cards.add_filter(
            Card.stage_id.in_(resolve_name(context, arguments.stage, stage_names)),
            context.locale.format_text("filters.stage", name=arguments.stage),
        )
    return cards


def select_won_cards(context: Context, arguments: ClosedCardArguments) -> Selection[Card]:
    cards = Selection(context, Card)
    time_range = resolve_time_range(context, arguments.period)
    cards.add_filter(build_won_filter(context.actor.org_id, time_range.start))
    cards.add_filter(Card.stage_entered_at < time_range.end, time_range.label)
    _apply_arguments(cards, arguments)
    return cards


def select_lost_cards(context: Context, arguments: ClosedCardArguments) -> Selection[Card]:
    cards = Selection(context, Card)
    cards.add_filter(Card.stage_id.in_(list(_get_stage_names(context, StageKind.LOST))))
    cards.filter_by_period(Card.stage_entered_at, arguments.period)
    _apply_arguments(cards, arguments)
    return cards


def filter_by_pipeline(cards: Selection[Card], name: str | None) -> None:
    if name is None:
        return
    context = cards.context
    pipeline_names = {pipeline.id: pipeline.name for pipeline in context.pipelines.values()}
    cards.add_filter(
        Card.pipeline_id.in_(resolve_name(context, name, pipeline_names)),
        context.locale.format_text("filters.pipeline", name=name),
    )


def filter_by_tag(
    selection: Selection[Any], subject_id: SQLColumnExpression[Any], tag: str | None
) -> None:
    if tag is None:
        return
    context = selection.context
    spellings = resolve_name(context, tag, {item: item for item in context.tags})
    tagged_ids = [
        select(model.id).where(model.org_id == context.actor.org_id, model.tags.overlap(spellings))
        for model in (Lead, Company)
    ]
    label = context.locale.format_text("filters.tag", name=tag)
    selection.add_filter(subject_id.in_(union_all(*tagged_ids)), label)


def _apply_arguments(cards: Selection[Card], arguments: CardArguments) -> None:
    cards.filter_by_owner(Card.owner_id, arguments.owner)
    filter_by_pipeline(cards, arguments.pipeline)
    filter_by_tag(cards, Card.subject_id, arguments.tag)
    if arguments.companies_only:
        label = cards.context.locale.format_text("filters.companies_only")
        cards.add_filter(Card.company_id.is_not(None), label)


def _get_stage_names(context: Context, kind: StageKind) -> dict[UUID, str]:
    return {stage.id: stage.name for stage in context.stages.values() if stage.kind == kind}
