"""Converts a `period` argument to a time range in the organization's time zone."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta

from trato.assistant.localization import Locale
from trato.core.clock import get_current_time

MONTHS = [
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
]
_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_DAY_OFFSETS = {
    "day_before_yesterday": -2,
    "yesterday": -1,
    "today": 0,
    "tomorrow": 1,
    "day_after_tomorrow": 2,
}
_WEEK_OFFSETS = {"last_week": -1, "this_week": 0, "next_week": 1}
# The length in months, and the offset in periods of that length.
_MONTH_SPANS = {
    "last_month": (1, -1),
    "this_month": (1, 0),
    "next_month": (1, 1),
    "last_quarter": (3, -1),
    "this_quarter": (3, 0),
    "last_semester": (6, -1),
    "this_semester": (6, 0),
    "last_year": (12, -1),
    "this_year": (12, 0),
}
_LABELLED_PERIODS = [*_DAY_OFFSETS, *_WEEK_OFFSETS, *_MONTH_SPANS, "all_time"]
_ROLLING_DAYS = re.compile("(last|next)_([1-9][0-9]{0,3})_days")
_YEAR_AND_MONTH = re.compile("(20[0-9]{2})(-(0[1-9]|1[0-2]))?")
_ONE_DAY = timedelta(days=1)

PERIOD_PATTERN = re.compile(
    "|".join(
        [*_LABELLED_PERIODS, *MONTHS, *_WEEKDAYS, _ROLLING_DAYS.pattern, _YEAR_AND_MONTH.pattern]
    )
)


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    # Exclusive.
    end: datetime
    label: str
    has_started: bool


def resolve_period(period: str, locale: Locale, *, is_future: bool = False) -> TimeRange:
    """A month or weekday name is its next occurrence if `is_future`, otherwise its latest."""
    now = get_current_time().astimezone(locale.timezone)
    if match := _ROLLING_DAYS.fullmatch(period):
        direction, day_count = match[1], int(match[2])
        start, end = sorted([now, now + _ONE_DAY * day_count * (1 if direction == "next" else -1)])
        key = f"periods.{direction}_{'day' if day_count == 1 else 'days'}"
        return TimeRange(start, end, locale.format_text(key, count=day_count), start < now)
    today = now.replace(hour=0, minute=0, second=0, microsecond=0)
    if period in _LABELLED_PERIODS:
        start, end = _get_relative_bounds(period, today)
        return TimeRange(start, end, locale.format_text(f"periods.{period}"), start <= now)
    start, end = _get_calendar_bounds(period, today, is_future)
    first, last = locale.format_date(start), locale.format_date(end - _ONE_DAY)
    label = first if first == last else locale.format_text("periods.range", first=first, last=last)
    return TimeRange(start, end, label, start <= now)


def _get_relative_bounds(period: str, today: datetime) -> tuple[datetime, datetime]:
    if period in _DAY_OFFSETS:
        return _span_days(today, _DAY_OFFSETS[period], 1)
    if period in _WEEK_OFFSETS:
        return _span_days(today, 7 * _WEEK_OFFSETS[period] - today.weekday(), 7)
    if period in _MONTH_SPANS:
        length, offset = _MONTH_SPANS[period]
        return _span_months(today, length * offset - (today.month - 1) % length, length)
    return today.replace(year=1970, day=1), today.replace(year=3000, day=1)


def _get_calendar_bounds(
    period: str, today: datetime, is_future: bool
) -> tuple[datetime, datetime]:
    sign = 1 if is_future else -1
    if period in _WEEKDAYS:
        distance = sign * (_WEEKDAYS.index(period) - today.weekday()) % 7 or 7
        return _span_days(today, sign * distance, 1)
    if period in MONTHS:
        distance = sign * (MONTHS.index(period) + 1 - today.month) % 12
        return _span_months(today, sign * distance, 1)
    year, _, month = period.partition("-")
    first_day = today.replace(year=int(year), month=int(month or 1), day=1)
    return _span_months(first_day, 0, 1 if month else 12)


def _span_days(today: datetime, offset: int, length: int) -> tuple[datetime, datetime]:
    return today + offset * _ONE_DAY, today + (offset + length) * _ONE_DAY


def _span_months(today: datetime, offset: int, length: int) -> tuple[datetime, datetime]:
    def get_month_start(month_offset: int) -> datetime:
        year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
        return today.replace(year=today.year + year_offset, month=month_index + 1, day=1)

    return get_month_start(offset), get_month_start(offset + length)
