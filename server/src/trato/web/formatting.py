"""Template filters that format values for pt-BR."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

from markupsafe import Markup, escape

from trato.core.clock import get_current_time

_BOLD_TEXT = re.compile(r"\B\*([^\s*](?:[^*\n]*[^\s*])?)\*\B")


def format_datetime(value: datetime, timezone: str) -> str:
    local_time = value.astimezone(ZoneInfo(timezone))
    return f"{_format_day(local_time)}, {local_time:%H:%M}"


def format_short_datetime(value: datetime, timezone: str) -> str:
    """Return the time for today, and the day for any other."""
    local_time = value.astimezone(ZoneInfo(timezone))
    day = _format_day(local_time)
    return f"{local_time:%H:%M}" if day == "hoje" else day


def _format_day(local_time: datetime) -> str:
    elapsed_days = (
        get_current_time().astimezone(local_time.tzinfo).date() - local_time.date()
    ).days
    return {0: "hoje", 1: "ontem"}.get(elapsed_days, f"{local_time:%d/%m/%Y}")


def format_number(value: float, decimal_places: int = 0) -> str:
    return f"{value:,.{decimal_places}f}".translate(str.maketrans(",.", ".,"))


def format_count(count: int, singular: str, plural: str) -> str:
    return f"{format_number(count)} {singular if count == 1 else plural}"


def format_file_size(byte_count: int) -> str:
    if byte_count < 1024**2:
        return f"{format_number(max(1, byte_count / 1024))} KB"
    return f"{format_number(byte_count / 1024**2, 1).removesuffix(',0')} MB"


def format_phone(phone: str) -> str:
    """Return a Brazilian E.164 number as (11) 98888-7777, and any other unchanged."""
    return f"({phone[3:5]}) {phone[5:-4]}-{phone[-4:]}" if phone.startswith("+55") else phone


def format_message(text: str) -> Markup:
    """Escape `text`, and render WhatsApp's *bold*."""
    return Markup(_BOLD_TEXT.sub(r"<b>\1</b>", str(escape(text))))


FILTERS = {
    "format_datetime": format_datetime,
    "format_short_datetime": format_short_datetime,
    "format_number": format_number,
    "format_count": format_count,
    "format_file_size": format_file_size,
    "format_phone": format_phone,
    "format_message": format_message,
}
