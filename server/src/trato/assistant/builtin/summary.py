"""Summarizes a conversation by quoting the sentences that match `data/summary_cues.toml`."""

import re
from dataclasses import dataclass
from functools import cache

from trato.assistant.data_files import load_data_file
from trato.assistant.localization import Locale, format_list, truncate_text
from trato.assistant.threads import Thread
from trato.messages.models import Direction, MessageKind
from trato.messages.schemas import MessageOut
from trato.search.terms import normalize_search_text

MAX_SECTION_ITEMS = 5
MAX_SENTENCE_LENGTH = 140

# In these, "tomorrow" or a price means something only with its author and date.
_ATTRIBUTED_SECTIONS = {"promises", "figures", "latest"}
# A period after a title such as "Sr." or "Dra." does not end a sentence.
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])(?<!\b[SD]r\.)(?<!\b[SD]ra\.)(?<!\bAv\.)\s+|\n")


@dataclass(frozen=True, eq=False)
class _Sentence:
    message: MessageOut
    text: str
    search_text: str

    def has_cue(self, cue_name: str, direction: Direction | None = None) -> bool:
        has_direction = direction in (None, self.message.direction)
        return has_direction and bool(_compile_cues(cue_name).search(self.search_text))

    @property
    def is_promise(self) -> bool:
        return self.has_cue("promises", Direction.OUT) and not self.has_cue("non_promises")


def build_summary(thread: Thread) -> str:
    locale = thread.locale
    sentences = [item for message in thread.messages for item in _split_sentences(message, locale)]
    unanswered = _select_items(_list_unanswered(thread, sentences))
    others = _exclude_quoted(sentences, unanswered)
    requests = _select_items([item for item in others if item.has_cue("requests", Direction.IN)])
    promises = _select_items([item for item in others if item.is_promise])
    others = _exclude_quoted(others, requests + promises)
    sections = {
        "requests": requests,
        "promises": promises,
        "figures": _select_items([item for item in others if item.has_cue("figures")]),
        "unanswered": unanswered,
    }
    if not any(sections.values()):
        sections["latest"] = sentences[-MAX_SECTION_ITEMS:]
    return "\n\n".join(
        _format_section(name, items, locale) for name, items in sections.items() if items
    )


@cache
def _compile_cues(cue_name: str) -> re.Pattern[str]:
    return re.compile("|".join(load_data_file("summary_cues")[cue_name]))


def _split_sentences(message: MessageOut, locale: Locale) -> list[_Sentence]:
    placeholder = "summary.audio" if message.kind == MessageKind.AUDIO else "summary.attachment"
    # Asterisks mark bold text in WhatsApp.
    body = (message.body or locale.format_text(placeholder)).replace("*", "")
    texts = filter(None, map(str.strip, _SENTENCE_BOUNDARY.split(body)))
    return [_Sentence(message, text, normalize_search_text(text)) for text in texts]


def _list_unanswered(thread: Thread, sentences: list[_Sentence]) -> list[_Sentence]:
    message_ids = {message.id for message in thread.list_unanswered_messages()}
    unanswered = [item for item in sentences if item.message.id in message_ids]
    return [item for item in unanswered if not item.has_cue("pleasantries")] or unanswered


def _exclude_quoted(sentences: list[_Sentence], quoted: list[_Sentence]) -> list[_Sentence]:
    quoted_texts = {item.search_text for item in quoted}
    return [item for item in sentences if item.search_text not in quoted_texts]


def _select_items(sentences: list[_Sentence]) -> list[_Sentence]:
    """Keep the newest distinct sentences, those with an amount of money before the others."""
    newest_first: dict[str, _Sentence] = {}
    for sentence in reversed(sentences):
        newest_first.setdefault(sentence.search_text, sentence)
    by_priority = sorted(newest_first.values(), key=lambda item: not item.has_cue("money"))
    selected = set(by_priority[:MAX_SECTION_ITEMS])
    return [sentence for sentence in sentences if sentence in selected]


def _format_section(name: str, sentences: list[_Sentence], locale: Locale) -> str:
    items = []
    for sentence in sentences:
        text = truncate_text(sentence.text, MAX_SENTENCE_LENGTH)
        if name in _ATTRIBUTED_SECTIONS:
            is_inbound = sentence.message.direction == Direction.IN
            author = locale.format_text("summary.customer" if is_inbound else "summary.team")
            text += f" ({author}, {locale.format_date(sentence.message.created_at)})"
        items.append(text)
    return format_list(locale.format_text(f"summary.{name}"), items)
