"""Ranks quick replies by how well they fit the customer's unanswered messages."""

import re
from dataclasses import dataclass
from functools import cache

from rapidfuzz import fuzz, process

from trato.assistant.data_files import load_data_file
from trato.assistant.threads import ReplyOption, Thread
from trato.assistant.words import split_words
from trato.messages.models import Direction
from trato.search.terms import normalize_search_text

# The weight of each of the customer's messages, newest first.
MESSAGE_WEIGHTS = [1, 0.6, 0.4]
TITLE_WEIGHT = 2
MIN_KEYWORD_LENGTH = 5
MIN_KEYWORD_SIMILARITY = 85


@dataclass(frozen=True)
class _Topic:
    """A table of `data/reply_topics.toml`, which describes the fields."""

    customer: re.Pattern[str]
    reply: re.Pattern[str]
    weight: float
    is_opening: bool


def rank_reply_options(thread: Thread, options: list[ReplyOption]) -> list[ReplyOption]:
    """Return the options that fit and that the team has not just sent, best first."""
    sent_bodies = {item.body for item in thread.messages if item.direction == Direction.OUT}
    scores = {option: 0.0 for option in options if option.body not in sent_bodies}
    topics = [topic for topic in _load_topics() if not (topic.is_opening and sent_bodies)]
    for weight, text in zip(MESSAGE_WEIGHTS, _list_unanswered_texts(thread), strict=False):
        raised_topics = [topic for topic in topics if topic.customer.search(text)]
        keywords = _list_keywords(text)
        for option in scores:
            scores[option] += weight * _rate_option(option, raised_topics, keywords)
    return sorted((option for option in scores if scores[option]), key=lambda item: -scores[item])


@cache
def _load_topics() -> list[_Topic]:
    return [
        _Topic(
            customer=re.compile(entry["customer"]),
            reply=re.compile(entry["reply"]),
            weight=entry.get("weight", 1),
            is_opening=entry.get("is_opening", False),
        )
        for entry in load_data_file("reply_topics")["topics"].values()
    ]


def _list_unanswered_texts(thread: Thread) -> list[str]:
    """Return the normalized texts, newest first."""
    messages = thread.list_unanswered_messages()
    return [normalize_search_text(message.body) for message in reversed(messages) if message.body]


def _rate_option(option: ReplyOption, topics: list[_Topic], keywords: set[str]) -> float:
    title, body = normalize_search_text(option.title), normalize_search_text(option.body)
    score = 0.0
    for topic in topics:
        if topic.reply.search(title):
            score += topic.weight * TITLE_WEIGHT
        if topic.reply.search(body):
            score += topic.weight
    for word in _list_keywords(title):
        if process.extractOne(
            word, keywords, scorer=fuzz.ratio, score_cutoff=MIN_KEYWORD_SIMILARITY
        ):
            score += 1
    return score


def _list_keywords(text: str) -> set[str]:
    generic_words = load_data_file("reply_topics")["generic_words"]
    words = {word for word in split_words(text) if len(word) >= MIN_KEYWORD_LENGTH}
    return words.difference(generic_words)
