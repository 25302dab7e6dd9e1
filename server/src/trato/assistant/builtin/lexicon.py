"""Maps the phrases of a question to their meanings."""

import re
from collections import ChainMap
from collections.abc import Iterable, Iterator, MutableMapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import product
from typing import NamedTuple

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from trato.assistant.data_files import load_data_file
from trato.assistant.schemas import Language
from trato.assistant.words import split_words

MAX_PHRASE_WORDS = 8
MAX_NUMBER_DIGITS = 4
IGNORED_CONCEPTS = {"filler", "courtesy", "command"}

# `unsupported` is first, so that `command` precedes the other meanings of its phrases.
_VOCABULARY_FILES = ["unsupported", "function_words", "arguments", "topics"]
_ALTERNATIVES = re.compile(r"\(([^)]*)\)")

Phrase = tuple[str, ...]


class Meaning(NamedTuple):
    """A concept such as `won`, or one with a value, such as `period` with `today`."""

    concept: str
    value: str = ""


UNKNOWN = Meaning("unknown")


@dataclass(frozen=True)
class Lexicon:
    meanings: MutableMapping[Phrase, list[Meaning]]
    words: frozenset[str]
    name_words: frozenset[str] = frozenset()

    def add_names(self, meanings: dict[Phrase, list[Meaning]]) -> "Lexicon":
        """Return a copy that also has `meanings`. An existing phrase keeps its own."""
        name_words = frozenset().union(*meanings) - self.words
        return Lexicon(ChainMap(self.meanings, meanings), self.words | name_words, name_words)

    def has_word(self, word: str) -> bool:
        return word in self.words or word.isdecimal()

    def correct_word(self, word: str) -> str:
        """Return the known word of which `word` is a typo, or else `word`."""
        if self.has_word(word):
            return word
        nearby = process.extract_iter(word, self.words, scorer=OSA.distance, score_cutoff=2)
        candidates = sorted(known for known, _, _ in nearby if self._is_typo(word, known))
        return max(candidates, key=lambda known: _rate_correction(word, known), default=word)

    def list_meanings(self, words: Sequence[str]) -> list[Meaning]:
        """Read `words` from left to right, taking the longest known phrase at each index."""
        meanings: list[Meaning] = []
        remaining = tuple(map(self.correct_word, words))
        while remaining:
            prefixes = (remaining[:length] for length in range(MAX_PHRASE_WORDS, 0, -1))
            phrase = next((item for item in prefixes if item in self.meanings), remaining[:1])
            is_number = phrase[0].isdecimal() and len(phrase[0]) <= MAX_NUMBER_DIGITS
            default = Meaning("number", phrase[0]) if is_number else UNKNOWN
            meanings += self.meanings.get(phrase, [default])
            remaining = remaining[len(phrase) :]
        return meanings

    def _is_typo(self, typed: str, known: str) -> bool:
        if min(len(typed), len(known)) < 4 or typed[0] != known[0]:
            return False
        is_name = known in self.name_words
        if is_name and not has_same_gender(typed, known):
            return False
        # In a short word, a new letter often makes another word. A false match with a name or
        # with an ignored word would change the answer, so those need a longer word.
        concepts = {meaning.concept for meaning in self.meanings.get((known,), [])}
        min_length = 6 if is_name or concepts & IGNORED_CONCEPTS else 5
        if len(typed) < min_length and not set(typed) <= set(known):
            return False
        return OSA.distance(typed, known) <= (2 if len(typed) >= 10 else 1)


def has_same_gender(typed_name: str, name: str) -> bool:
    """Tell "Renata" from "Renato" and "Daniela" from "Daniel", which are not typos."""
    return typed_name.endswith("a") == name.endswith("a") or sorted(typed_name) == sorted(name)


def _rate_correction(typed: str, known: str) -> tuple[bool, float]:
    """Prefer a transposition, then the most similar word."""
    return sorted(typed) == sorted(known), fuzz.ratio(typed, known)


def expand_patterns(patterns: str) -> Iterator[str]:
    """Expand "lead(|s), card" to "lead", "leads" and "card"."""
    for pattern in filter(str.strip, patterns.split(",")):
        for parts in product(*(part.split("|") for part in _ALTERNATIVES.split(pattern))):
            yield "".join(parts).strip()


@cache
def load_lexicon(language: Language) -> Lexicon:
    meanings: dict[Phrase, list[Meaning]] = {}
    for file_name in _VOCABULARY_FILES:
        for concept, entry in load_data_file(f"vocabulary/{language}/{file_name}").items():
            patterns_by_value = entry if isinstance(entry, dict) else {"": entry}
            for value, patterns in patterns_by_value.items():
                meaning = Meaning(concept, value)
                for phrase in {tuple(split_words(text)) for text in expand_patterns(patterns)}:
                    meanings.setdefault(phrase, []).append(meaning)
    return Lexicon(meanings, frozenset().union(*meanings))


def choose_lexicon(words: Sequence[str], lexicons: Iterable[Lexicon]) -> Lexicon:
    """Return the first of the lexicons that have the most of `words`."""
    return max(lexicons, key=lambda lexicon: sum(map(lexicon.has_word, words)))
