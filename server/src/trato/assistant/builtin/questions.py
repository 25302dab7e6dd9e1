"""Maps a question to one query call. A word that it cannot account for declines the question."""

from trato.assistant.builtin.grammar import combine_meanings
from trato.assistant.builtin.intents import choose_query
from trato.assistant.builtin.lexicon import Lexicon, Meaning, choose_lexicon, load_lexicon
from trato.assistant.builtin.mentions import Mention, find_mention, find_whole_name
from trato.assistant.builtin.names import build_name_phrases
from trato.assistant.context import Context
from trato.assistant.queries.registry import QueryCall
from trato.assistant.schemas import Language
from trato.assistant.words import split_words


def build_lexicons(context: Context) -> list[Lexicon]:
    """Return each language's lexicon with the organization's names, the user's language first."""
    languages = dict.fromkeys([context.locale.language, *Language])
    return [load_lexicon(item).add_names(build_name_phrases(context, item)) for item in languages]


def interpret_question(
    context: Context, lexicons: list[Lexicon], question: str
) -> QueryCall | None:
    words = split_words(question)
    lexicon = choose_lexicon(words, lexicons)
    if call := choose_query(_list_meanings(words, lexicon, find_mention(context, words, lexicon))):
        return call
    # A name such as "Loja Nova" has only vocabulary words, which find_mention does not look up.
    mention = find_whole_name(context, words)
    return choose_query(_list_meanings(words, lexicon, mention)) if mention else None


def _list_meanings(words: list[str], lexicon: Lexicon, mention: Mention | None) -> list[Meaning]:
    if mention is None:
        return combine_meanings(lexicon.list_meanings(words))
    return combine_meanings(
        [
            *lexicon.list_meanings(words[: mention.start]),
            Meaning("record_name", mention.name),
            *lexicon.list_meanings(words[mention.end :]),
        ]
    )
