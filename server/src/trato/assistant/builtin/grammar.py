"""Combines adjacent meanings: commands, numbers, durations, years and negations."""

from collections.abc import Iterator

from trato.assistant.builtin.lexicon import IGNORED_CONCEPTS, UNKNOWN, Meaning
from trato.assistant.queries.arguments import OWNER_ME, OWNER_TEAM
from trato.assistant.queries.periods import MONTHS

_MINUTES_BY_UNIT = {
    "minute": 1,
    "half_hour": 30,
    "hour": 60,
    "day": 1440,
    "week": 7 * 1440,
    "fortnight": 15 * 1440,
    "month": 30 * 1440,
    "year": 365 * 1440,
}
_YEARS = range(2000, 2100)
# A negation applies to the next meaning that is not one of these, as in "haven't I replied".
_TRANSPARENT_CONCEPTS = {"owner", "past", "arrive"}


def combine_meanings(meanings: list[Meaning]) -> list[Meaning]:
    if _starts_with_command(meanings):
        return [Meaning("unsupported")]
    significant = [item for item in meanings if item.concept not in IGNORED_CONCEPTS]
    combined: list[Meaning] = []
    for meaning in _resolve_short_words(significant):
        combined.append(meaning)
        while len(combined) > 1 and (merged := _merge_pair(*combined[-2:])):
            combined[-2:] = [merged]
    return _narrow_owner(_apply_negations(list(map(_read_number, combined))))


def _starts_with_command(meanings: list[Meaning]) -> bool:
    """Detect a verb such as "close", which is an order only as the first word."""
    concepts = (meaning.concept for meaning in meanings if meaning.concept != "courtesy")
    return next(concepts, None) == "command"


def _resolve_short_words(meanings: list[Meaning]) -> Iterator[Meaning]:
    """Read "a" as 1 before a unit and "d" as days after a number, and omit them elsewhere."""
    neighbors = zip([UNKNOWN, *meanings], meanings, [*meanings[1:], UNKNOWN], strict=False)
    for previous, meaning, following in neighbors:
        if meaning.concept == "article" and following.concept == "unit":
            yield Meaning("number", "1")
        elif meaning.concept == "day_symbol" and previous.concept == "number":
            yield Meaning("unit", "day")
        elif meaning.concept not in ("article", "day_symbol"):
            yield meaning


def _merge_pair(first: Meaning, second: Meaning) -> Meaning | None:
    match first, second:
        case ("number", tens), ("number", units) if int(tens) % 10 == 0 and int(units) < 10:
            return Meaning("number", str(int(tens) + int(units)))
        case ("number", count), ("unit", unit):
            return Meaning("duration", str(int(count) * _MINUTES_BY_UNIT[unit]))
        case ("last" | "next" as direction, _), ("unit", unit):
            return Meaning(f"{direction}_duration", str(_MINUTES_BY_UNIT[unit]))
        case ("last" | "next" as direction, _), ("duration", minutes):
            return Meaning(f"{direction}_duration", minutes)
        case ("period", period), ("previous", _) if period.startswith("this_"):
            return Meaning("period", period.replace("this_", "last_"))
        case ("period", period), ("following", _) if period.startswith("this_"):
            return Meaning("period", period.replace("this_", "next_"))
        case ("period", month), ("number", year) if month in MONTHS and int(year) in _YEARS:
            return Meaning("period", f"{year}-{MONTHS.index(month) + 1:02}")
    return None


def _read_number(meaning: Meaning) -> Meaning:
    """Read a number that has no unit as a year or as the length of a list."""
    if meaning.concept != "number":
        return meaning
    return Meaning("period" if int(meaning.value) in _YEARS else "limit", meaning.value)


def _apply_negations(meanings: list[Meaning]) -> list[Meaning]:
    """Replace `not` and a following `reply` with `not_reply`. A final `not` stays."""
    result = []
    is_negated = has_negation = False
    for meaning in meanings:
        # Portuguese repeats a negation with `none`, as in "não tem nenhum follow-up".
        if has_negation and meaning.concept == "none":
            continue
        if is_negated and meaning.concept not in _TRANSPARENT_CONCEPTS:
            result.append(Meaning(f"not_{meaning.concept}"))
            is_negated = False
        elif meaning.concept in ("not", "none"):
            is_negated = has_negation = True
        else:
            result.append(meaning)
    return [*result, Meaning("not")] if is_negated else result


def _narrow_owner(meanings: list[Meaning]) -> list[Meaning]:
    """Omit the "we" of "how many do we have with Carla"."""
    owners = {meaning.value for meaning in meanings if meaning.concept == "owner"}
    if owners <= {OWNER_ME, OWNER_TEAM}:
        return meanings
    return [meaning for meaning in meanings if meaning != ("owner", OWNER_TEAM)]
