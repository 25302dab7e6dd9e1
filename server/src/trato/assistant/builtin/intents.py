"""Chooses the query whose example phrasing has the concepts of a question."""

import re
from contextlib import suppress
from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic import ValidationError

from trato.assistant.builtin.grammar import combine_meanings
from trato.assistant.builtin.lexicon import Meaning, choose_lexicon, load_lexicon
from trato.assistant.data_files import load_data_file
from trato.assistant.queries.registry import QUERIES, QueryCall, build_query_call
from trato.assistant.schemas import Language
from trato.assistant.words import split_words

_PLACEHOLDER = re.compile(r"<(\w+)>")
_MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class Intent:
    """An entry of `data/phrasings.toml`, which describes the fields."""

    query: str
    examples: list[frozenset[str]]
    optional_concepts: frozenset[str]
    arguments: dict[str, Any]
    ignored_arguments: list[str]

    def matches_meanings(self, meanings: list[Meaning]) -> bool:
        """Return whether the question has all of one example, and only optional concepts more."""
        concepts = {meaning.concept for meaning in meanings}
        # A meaning with a value is an argument, which the query itself accepts or rejects.
        required = {item.concept for item in meanings if not item.value} - self.optional_concepts
        return any(required <= example <= concepts for example in self.examples)


@cache
def load_intents() -> list[Intent]:
    phrasings = load_data_file("phrasings")
    return [
        Intent(
            query=entry["query"],
            examples=list(map(_read_example, entry["examples"])),
            optional_concepts=frozenset(f"{phrasings['optional']} {entry['optional']}".split()),
            arguments=entry.get("arguments", {}),
            ignored_arguments=entry.get("ignored_arguments", []),
        )
        for entry in phrasings["intents"]
    ]


def choose_query(meanings: list[Meaning]) -> QueryCall | None:
    """Return the call of the first intent that accounts for every one of `meanings`."""
    for intent in load_intents():
        if not intent.matches_meanings(meanings):
            continue
        pairs = {pair for meaning in meanings if (pair := _convert_to_argument(intent, meaning))}
        has_repeated_argument = len(dict(pairs)) < len(pairs)
        if not has_repeated_argument:
            with suppress(ValidationError):
                return build_query_call(intent.query, intent.arguments | dict(pairs))
    return None


def _read_example(example: str) -> frozenset[str]:
    words = split_words(_PLACEHOLDER.sub("", example))
    lexicon = choose_lexicon(words, map(load_lexicon, Language))
    meanings = combine_meanings(lexicon.list_meanings(words))
    return frozenset([*_PLACEHOLDER.findall(example), *(item.concept for item in meanings)])


def _convert_to_argument(intent: Intent, meaning: Meaning) -> tuple[str, str | float] | None:
    concept, value = meaning
    parameters = QUERIES[intent.query].arguments_type.model_fields
    if not value or {concept, f"{concept}={value}"} & set(intent.ignored_arguments):
        return None
    # To a query about the current state, "today" only means "now".
    if meaning == ("period", "today") and "period" not in parameters:
        return None
    if concept.endswith("duration"):
        day_count = int(value) / _MINUTES_PER_DAY
        if "days" in parameters:
            return "days", day_count
        if "hours" in parameters and concept != "last_duration":
            return "hours", int(value) / 60
        return "period", f"{concept.removesuffix('_duration')}_{day_count:g}_days"
    return meaning
