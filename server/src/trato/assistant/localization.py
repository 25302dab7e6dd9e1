"""Formats the assistant's text in the user's language and the organization's time zone."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from trato.assistant.data_files import load_data_file
from trato.assistant.schemas import Language
from trato.web.formatting import format_number


@dataclass(frozen=True)
class Locale:
    language: Language
    timezone: ZoneInfo

    def format_text(self, key: str, **values: object) -> str:
        """Fill the template `key`, which is `<table>.<name>` in `data/texts/<language>.toml`."""
        table, name = key.split(".")
        template: str = load_data_file(f"texts/{self.language}")[table][name]
        return template.format(**values)

    def list_suggested_questions(self) -> list[str]:
        return list(load_data_file(f"texts/{self.language}")["suggested_questions"])

    def format_number(self, value: float, decimal_places: int = 0) -> str:
        if self.language == Language.ENGLISH:
            return f"{value:,.{decimal_places}f}"
        return format_number(value, decimal_places)

    def format_date(self, time: datetime) -> str:
        return self.format_text("formats.date", time=time.astimezone(self.timezone))

    def format_datetime(self, time: datetime) -> str:
        return f"{self.format_date(time)} {time.astimezone(self.timezone):%H:%M}"

    def format_day_count(self, count: int) -> str:
        return self.format_text("formats.day" if count == 1 else "formats.days", count=count)

    def format_duration(self, duration: timedelta) -> str:
        if duration.days >= 2:
            return self.format_day_count(duration.days)
        hours, minutes = divmod(max(0, duration // timedelta(minutes=1)), 60)
        if not hours:
            return f"{minutes} min"
        return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_money(cents: int) -> str:
    """Format as the app does in both languages, with a no-break space."""
    reais, remainder = divmod(int(cents), 100)
    return f"R$\u00a0{format_number(reais)},{remainder:02}"


def format_list(heading: str, items: list[str]) -> str:
    return "\n".join([heading, *(f"• {item}" for item in items)])


def join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"
