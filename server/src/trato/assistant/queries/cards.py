"""Queries that list cards."""

from datetime import timedelta
from typing import Any

from sqlalchemy import SQLColumnExpression, func, select, union_all

from trato.assistant.context import Context
from trato.assistant.localization import format_money, join_details
from trato.assistant.queries.arguments import (
    CardArguments,
    ClosedCardArguments,
    HighestValueArguments,
    OpenCardArguments,
    StalledCardArguments,
)
from trato.assistant.queries.results import QueryResult, ResultLine, cite_subject
from trato.assistant.queries.selection import Selection, resolve_name
from trato.cards.models import Card
from trato.cards.schemas import CardOut
from trato.companies.models import Company
from trato.core.clock import get_current_time
from trato.follow_ups.models import FollowUp
from trato.leads.models import Lead
from trato.pipelines.models import StageKind

COUNT_AND_VALUE = (func.count(), func.coalesce(func.sum(Card.value_cents), 0))
HIGHEST_VALUE_FIRST = Card.value_cents.desc()


def list_stalled_cards(context: Context, arguments: StalledCardArguments) -> QueryResult:
    cards = select_cards(context, StageKind.OPEN, arguments)
    cards.add_filter(Card.stage_entered_at < get_current_time() - timedelta(days=arguments.days))
    duration = context.locale.format_day_count(arguments.days)
    title = context.locale.format_text("headings.stalled_cards", duration=duration)
    lines = [_build_line(context, card) for card in cards.load_rows(Card.stage_entered_at)]
    return cards.build_result(title, lines, cards.count_rows())


def list_highest_value_cards(context: Context, arguments: HighestValueArguments) -> QueryResult:
    cards = select_cards(context, StageKind.OPEN, arguments)
    rows = cards.load_rows(HIGHEST_VALUE_FIRST, arguments.limit)
    title = context.locale.format_text("headings.highest_value_cards")
    return cards.build_result(title, [_build_line(context, card) for card in rows], len(rows))


def list_won_cards(context: Context, arguments: ClosedCardArguments) -> QueryResult:
    return list_cards_by_value(select_cards(context, StageKind.WON, arguments), "won_cards")


def list_lost_cards(context: Context, arguments: ClosedCardArguments) -> QueryResult:
    return list_cards_by_value(select_cards(context, StageKind.LOST, arguments), "lost_cards")


def list_cards_without_follow_up(context: Context, arguments: OpenCardArguments) -> QueryResult:
    cards = select_cards(context, StageKind.OPEN, arguments)
    open_follow_ups = select(FollowUp.id).filter_by(
        org_id=Card.org_id, subject_type=Card.subject_type, subject_id=Card.subject_id, done_at=None
    )
    cards.add_filter(~open_follow_ups.exists())
    return list_cards_by_value(cards, "cards_without_follow_up")


def select_cards(context: Context, kind: StageKind, arguments: CardArguments) -> Selection[Card]:
    """Select the cards that are in a stage of `kind` and match `arguments`."""
    format_text = context.locale.format_text
    cards = Selection(context, Card)
    stage_names = {stage.id: stage.name for stage in context.stages.values() if stage.kind == kind}
    cards.add_filter(Card.stage_id.in_(list(stage_names)))
    if isinstance(arguments, ClosedCardArguments):
        cards.filter_by_period(Card.stage_entered_at, arguments.period)
    cards.filter_by_owner(Card.owner_id, arguments.owner)
    filter_by_pipeline(cards, arguments.pipeline)
    if isinstance(arguments, OpenCardArguments) and arguments.stage:
        cards.add_filter(
            Card.stage_id.in_(resolve_name(context, arguments.stage, stage_names)),
            format_text("filters.stage", name=arguments.stage),
        )
    filter_by_tag(cards, Card.subject_id, arguments.tag)
    if arguments.companies_only:
        cards.add_filter(Card.company_id.is_not(None), format_text("filters.companies_only"))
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


def list_cards_by_value(cards: Selection[Card], heading_name: str) -> QueryResult:
    context = cards.context
    count, cents = context.session.execute(select(*COUNT_AND_VALUE).where(*cards.conditions)).one()
    lines = [_build_line(context, card) for card in cards.load_rows(HIGHEST_VALUE_FIRST)]
    title = context.locale.format_text(f"headings.{heading_name}")
    return cards.build_result(title, lines, count, format_total(context, count, cents))


def format_total(context: Context, card_count: int, value_cents: int) -> str:
    value = format_money(value_cents) if card_count else None
    return join_details(context.locale.format_number(card_count), value)


def describe_card(context: Context, card: Card | CardOut) -> str:
    """Return the card's value, stage and owner."""
    locale = context.locale
    stage = context.stages[card.stage_id]
    day_count = (get_current_time() - card.stage_entered_at).days
    if stage.kind != StageKind.OPEN:
        position = f"{stage.name}, {locale.format_date(card.stage_entered_at)}"
    elif day_count < 1:
        position = locale.format_text("details.entered_stage_recently", stage=stage.name)
    else:
        duration = locale.format_day_count(day_count)
        position = locale.format_text("details.time_in_stage", stage=stage.name, duration=duration)
    owner_name = context.user_names[card.owner_id]
    return join_details(format_money(card.value_cents), position, card.lost_reason, owner_name)


def _build_line(context: Context, card: Card) -> ResultLine:
    return ResultLine(
        join_details(card.subject_name, describe_card(context, card)), cite_subject(card)
    )
