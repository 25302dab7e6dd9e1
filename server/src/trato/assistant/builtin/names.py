"""The phrases that name an organization's users, pipelines, stages and tags."""

from collections.abc import Iterator
from functools import cache

from trato.assistant.builtin.lexicon import Meaning, Phrase, expand_patterns
from trato.assistant.context import Context
from trato.assistant.data_files import load_data_file
from trato.assistant.schemas import Language
from trato.assistant.words import split_words
from trato.pipelines.models import StageKind


def build_name_phrases(context: Context, language: Language) -> dict[Phrase, list[Meaning]]:
    """A phrase that fits two names means `ambiguous_name`, which no intent accepts."""
    phrases: dict[Phrase, list[Meaning]] = {}
    for name, meaning in _list_names(context):
        for spelling in _list_spellings(name, meaning.concept, language):
            for prefix, suffix in _load_templates(meaning.concept, language):
                phrase = (*prefix, *spelling, *suffix)
                is_ambiguous = phrases.get(phrase, [meaning]) != [meaning]
                phrases[phrase] = [Meaning("ambiguous_name") if is_ambiguous else meaning]
    return phrases


def _list_names(context: Context) -> Iterator[tuple[Phrase, Meaning]]:
    stages = context.stages.values()
    names_by_concept = {
        "owner": list(context.user_names.values()),
        "pipeline": [pipeline.name for pipeline in context.pipelines.values()],
        "stage": [stage.name for stage in stages if stage.kind == StageKind.OPEN],
        "tag": context.tags,
    }
    for concept, names in names_by_concept.items():
        # Queries treat names that differ only in case or accents as one.
        for words, name in {tuple(split_words(name)): name for name in names}.items():
            yield words, Meaning(concept, name)
    for stage in stages:
        if stage.kind != StageKind.OPEN:
            yield tuple(split_words(stage.name)), Meaning(stage.kind)


def _list_spellings(name: Phrase, concept: str, language: Language) -> set[Phrase]:
    if not name:
        return set()
    if concept == "owner":
        return {name, name[:1], name[:2]}
    aliases = load_data_file(f"vocabulary/{language}/names")["aliases"].get(" ".join(name), "")
    plural = (*name[:-1], f"{name[-1]}s")
    return {name, plural, *(tuple(split_words(alias)) for alias in expand_patterns(aliases))}


@cache
def _load_templates(concept: str, language: Language) -> list[tuple[list[str], list[str]]]:
    """Return the words that can come before and after a name, starting with none."""
    patterns = load_data_file(f"vocabulary/{language}/names")["templates"].get(concept, "")
    halves = [template.split("{}") for template in ["{}", *expand_patterns(patterns)]]
    return [(split_words(prefix), split_words(suffix)) for prefix, suffix in halves]
