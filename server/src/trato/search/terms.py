"""Turns a typed query into conditions on a `search_text` column."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from trato.contacts.phone_numbers import normalize_phone_number
from trato.core.separators import SEPARATOR_PATTERN, remove_separators

MIN_ALPHANUMERIC_COUNT = 2
# A trigram index finds a shorter term only at the start of a word.
MIN_SUBSTRING_LENGTH = 3

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_SEPARATORS_BETWEEN_DIGITS = re.compile(rf"(?<=\d){SEPARATOR_PATTERN}+(?=\d)")
_WORD_WITH_DIGIT = re.compile(r"\S*\d\S*")
_DIALING_PREFIX = re.compile(r"^[+0](?=\d{5})")

# Text matches when it contains every term of one alternative.
Alternatives = list[tuple[str, ...]]


def normalize_search_text(text: str) -> str:
    """Return `text` in lower case, without accents, with single spaces between its words."""
    unaccented = _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text))
    return " ".join(unaccented.lower().split())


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


def build_match_filter(
    search_text: SQLColumnExpression[str], alternatives: Alternatives
) -> ColumnElement[bool]:
    def build_term_filter(term: str) -> ColumnElement[bool]:
        substring = term if len(term) >= MIN_SUBSTRING_LENGTH else f" {term}"
        return search_text.contains(substring, autoescape=True)

    return or_(*(and_(*map(build_term_filter, terms)) for terms in alternatives))


def _compact_numbers(text: str) -> str:
    def compact_word(word: re.Match[str]) -> str:
        return _DIALING_PREFIX.sub("", remove_separators(word[0]))

    return _WORD_WITH_DIGIT.sub(compact_word, _SEPARATORS_BETWEEN_DIGITS.sub("", text))
