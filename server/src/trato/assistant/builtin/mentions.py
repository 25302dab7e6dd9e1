"""Finds the name of a lead, company or contact in a question."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from rapidfuzz.distance import OSA
from sqlalchemy import Integer, func, literal, or_, select, union

from trato.assistant.builtin.lexicon import Lexicon, has_same_gender
from trato.assistant.context import Context
from trato.assistant.words import split_words
from trato.companies.models import Company
from trato.contacts.models import Contact
from trato.leads.models import Lead
from trato.search.terms import MIN_SUBSTRING_LENGTH

MAX_SEARCHED_WORDS = 6
MAX_CANDIDATES = 20
# Candidates are found by the start of a word, so that a typo after it does not hide them.
PREFIX_LENGTH = 4


@dataclass(frozen=True)
class Mention:
    """The words of the question from `start` to `end` (exclusive) refer to `name`."""

    start: int
    end: int
    name: str


def find_mention(context: Context, words: list[str], lexicon: Lexicon) -> Mention | None:
    """Return the longest mention. If it fits several names, its `name` is the typed words."""
    unknown_words = [
        word for word in words if len(word) >= MIN_SUBSTRING_LENGTH and not lexicon.has_word(word)
    ]
    if not 0 < len(unknown_words) <= MAX_SEARCHED_WORDS:
        return None
    ratings = {
        mention: _rate_mention(mention, words)
        for name in _search_names(context, unknown_words)
        for mention in _match_name(words, name, lexicon)
    }
    if not ratings:
        return None
    best_rating = max(ratings.values())
    first, *others = [mention for mention, rating in ratings.items() if rating == best_rating]
    if all(split_words(other.name) == split_words(first.name) for other in others):
        return first
    return Mention(first.start, first.end, " ".join(words[first.start : first.end]).title())


def find_whole_name(context: Context, words: list[str]) -> Mention | None:
    """Return a mention that has every word of a name of several words."""
    long_words = [word for word in words if len(word) >= PREFIX_LENGTH]
    if not 0 < len(long_words) <= MAX_SEARCHED_WORDS:
        return None
    for name in _search_names(context, long_words):
        name_words = split_words(name)
        for start in range(len(words)):
            end = start + len(name_words)
            if len(name_words) > 1 and words[start:end] == name_words:
                return Mention(start, end, name)
    return None


def _search_names(context: Context, words: list[str]) -> list[str]:
    """Return the names that have the most of `words`."""
    statements = []
    for model in (Lead, Company, Contact):
        has_prefixes = [model.search_text.contains(f" {word[:PREFIX_LENGTH]}") for word in words]
        has_words = [model.search_text.contains(f" {word} ") for word in words]
        match_count = sum((item.cast(Integer) for item in has_prefixes + has_words), literal(0))
        statements.append(
            select(model.name)
            .where(model.org_id == context.actor.org_id, or_(*has_prefixes))
            .order_by(match_count.desc(), func.length(model.name))
            .limit(MAX_CANDIDATES)
        )
    return sorted(context.session.scalars(union(*statements)))


def _match_name(words: list[str], name: str, lexicon: Lexicon) -> Iterator[Mention]:
    """Yield each run of `words` that are all in `name` and are not all vocabulary."""
    name_words = split_words(name)

    def is_in_name(index: int) -> bool:
        word = words[index]
        if lexicon.has_word(word) or len(word) <= PREFIX_LENGTH:
            return word in name_words
        return any(
            OSA.distance(word, item) <= 1 and has_same_gender(word, item) for item in name_words
        )

    def is_vocabulary(word: str) -> bool:
        return lexicon.has_word(word if word in name_words else lexicon.correct_word(word))

    for is_match, group in groupby(range(len(words)), is_in_name):
        indexes = list(group)
        if is_match and not all(is_vocabulary(words[index]) for index in indexes):
            yield Mention(indexes[0], indexes[-1] + 1, name)


def _rate_mention(mention: Mention, words: list[str]) -> tuple[int, int, bool, bool]:
    """Prefer more words, then fewer typos, then a whole name, then the start of a name."""
    typed_words, name_words = words[mention.start : mention.end], split_words(mention.name)
    return (
        len(typed_words),
        sum(word in name_words for word in typed_words),
        len(typed_words) == len(name_words),
        typed_words[0][:PREFIX_LENGTH] == name_words[0][:PREFIX_LENGTH],
    )
