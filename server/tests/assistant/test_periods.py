from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from trato.assistant.localization import Locale
from trato.assistant.queries import periods
from trato.assistant.schemas import Language

LOCALE = Locale(Language.PORTUGUESE, ZoneInfo("America/Sao_Paulo"))
# In São Paulo it is still Sunday, 31 January.
NOW = datetime(2027, 2, 1, 1, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("period", "is_future", "start", "end"),
    [
        ("today", False, "2027-01-31", "2027-02-01"),
        ("this_week", False, "2027-01-25", "2027-02-01"),
        ("next_week", True, "2027-02-01", "2027-02-08"),
        ("this_month", False, "2027-01-01", "2027-02-01"),
        ("last_month", False, "2026-12-01", "2027-01-01"),
        ("last_quarter", False, "2026-10-01", "2027-01-01"),
        ("last_semester", False, "2026-07-01", "2027-01-01"),
        ("february", False, "2026-02-01", "2026-03-01"),
        ("february", True, "2027-02-01", "2027-03-01"),
        ("friday", False, "2027-01-29", "2027-01-30"),
        ("friday", True, "2027-02-05", "2027-02-06"),
        ("2025", False, "2025-01-01", "2026-01-01"),
        ("2025-11", False, "2025-11-01", "2025-12-01"),
    ],
)
def test_period_bounds_are_local_midnights(monkeypatch, period, is_future, start, end):
    monkeypatch.setattr(periods, "get_current_time", lambda: NOW)

    time_range = periods.resolve_period(period, LOCALE, is_future=is_future)

    assert time_range.start.isoformat() == f"{start}T00:00:00-03:00"
    assert time_range.end.isoformat() == f"{end}T00:00:00-03:00"
