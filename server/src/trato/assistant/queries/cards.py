"""Queries that list cards."""

from datetime import timedelta

from sqlalchemy import func, select

from trato.assistant.context import Context
from trato.assistant.localization import format_money, join_details
from trato.assistant.queries.arguments import (
    ClosedCardArguments,
    HighestValueArguments,
    OpenCardArguments,
    StalledCardArguments,
)
from trato.assistant.queries.card_selections import (
    select_lost_cards,
    select_open_cards,
    select_won_cards,
)
from trato.assistant.queries.results import QueryResult, ResultLine, cite_subject
from trato.assistant.queries.selection import Selection
from trato.cards.models import Card
from trato.cards.schemas import CardOut
from trato.core.clock import get_current_time
from trato.follow_ups.models import FollowUp
from trato.pipelines.models import StageKind

COUNT_AND_VALUE = (func.count(), func.coalesce(func.sum(Card.value_cents), 0))
HIGHEST_VALUE_FIRST = Card.value_cents.desc()


def list_stalled_cards(context: Context, arguments: StalledCardArguments) -> QueryResult:
    cards = select_open_cards(context, arguments)
    cards.add_filter(Card.stage_entered_at < get_current_time() - timedelta(days=arguments.days))
    duration = context.locale.format_day_count(arguments.days)
    title = context.locale.format_text("headings.stalled_cards", duration=duration)
    lines = [_build_line(context, card) for card in cards.load_rows(Card.stage_entered_at)]
    return cards.build_result(title, lines, cards.count_rows())


def list_highest_value_cards(context: Context, arguments: HighestValueArguments) -> QueryResult:
    cards = select_open_cards(context, arguments)
    rows = cards.load_rows(HIGHEST_VALUE_FIRST, arguments.limit)
    title = context.locale.format_text("headings.highest_value_cards")
    return cards.build_result(title, [_build_line(context, card) for card in rows], len(rows))


def list_won_cards(context: Context, arguments: ClosedCardArguments) -> QueryResult:
    return list_cards_by_value(select_won_cards(context, arguments), "won_cards")


def list_lost_cards(context: Context, arguments: ClosedCardArguments) -> QueryResult:
    return list_cards_by_value(select_lost_cards(context, arguments), "lost_cards")


def list_cards_without_follow_up(context: Context, arguments: OpenCardArguments) -> QueryResult:
    cards = select_open_cards(context, arguments)
    open_follow_ups = select(FollowUp.id).filter_by(
        org_id=Card.org_id, subject_type=Card.subject_type, subject_id=Card.subject_id, done_at=None
    )
    cards.add_filter(~open_follow_ups.exists())
    return list_cards_by_value(cards, "cards_without_follow_up")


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
