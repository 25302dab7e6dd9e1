"""Turns a typed query into conditions on a `search_text` column."""

import re
import unicodedata
from itertools import count, islice

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, or_

from trato.contacts.phone_numbers import normalize_phone_number
from trato.core.separators import SEPARATOR_PATTERN, remove_separators

MIN_ALPHANUMERIC_COUNT = 2
# A trigram index finds a shorter term only at the start of a word.
MIN_SUBSTRING_LENGTH = 3

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# The iOS keyboard types it for the apostrophe key.
_TYPOGRAPHIC_APOSTROPHE = "\u2019"
_SEPARATORS_BETWEEN_DIGITS = re.compile(rf"(?<=\d){SEPARATOR_PATTERN}+(?=\d)")
_WORD_WITH_DIGIT = re.compile(r"\S*\d\S*")
_LIKE_METACHARACTER = re.compile(r"[%_\\]")
_DIALING_PREFIX = re.compile(r"^[+0](?=\d{5})")

# Text matches when it contains every term of one alternative.
Alternatives = list[tuple[str, ...]]
# The length of each alternative. Queries with equal counts share a statement.
TermCounts = tuple[int, ...]


def normalize_search_text(text: str) -> str:
    """Return `text` in lower case, without accents, with single spaces between its words."""
    unaccented = _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text))
    return " ".join(unaccented.replace(_TYPOGRAPHIC_APOSTROPHE, "'").lower().split())


def parse_search_query(query: str) -> Alternatives:
    """Return the words as typed, then as a phone number or CNPJ is stored; [] if too short."""
    text = normalize_search_text(query)
    if sum(character.isalnum() for character in text) < MIN_ALPHANUMERIC_COUNT:
        return []
    compact_text = _compact_numbers(text)
    spellings = [text, compact_text]
    if compact_text.isdecimal() and (phone := normalize_phone_number(text)):
        spellings.append(phone)
    return [tuple(spelling.split()) for spelling in dict.fromkeys(spellings)]


def count_terms(alternatives: Alternatives) -> TermCounts:
    return tuple(map(len, alternatives))


def build_match_filter(
    search_text: SQLColumnExpression[str], term_counts: TermCounts
) -> ColumnElement[bool]:
    """Return the condition that takes the values of `get_match_parameters`."""
    term_filters = (search_text.like(bindparam(f"pattern_{index}")) for index in count())
    return or_(*(and_(*islice(term_filters, term_count)) for term_count in term_counts))


def get_match_parameters(alternatives: Alternatives) -> dict[str, str]:
    substrings = (
        term if len(term) >= MIN_SUBSTRING_LENGTH else f" {term}"
        for terms in alternatives
        for term in terms
    )
    return {
        f"pattern_{index}": f"%{escape_like_pattern(substring)}%"
        for index, substring in enumerate(substrings)
    }


def escape_like_pattern(text: str) -> str:
    return _LIKE_METACHARACTER.sub(r"\\\g<0>", text)


def _compact_numbers(text: str) -> str:
    def compact_word(word: re.Match[str]) -> str:
        return _DIALING_PREFIX.sub("", remove_separators(word[0]))

    return _WORD_WITH_DIGIT.sub(compact_word, _SEPARATORS_BETWEEN_DIGITS.sub("", text))
