import re

from trato.search.terms import normalize_search_text

_APOSTROPHE = re.compile(r"'(s\b)?")
_STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
# These symbols are words because they change what a question means.
_WORD = re.compile(r"\d+(?:[.,/:]\d+)*|[^\W\d_]+|[$%<=*]")


def split_words(text: str) -> list[str]:
    """Return the words and numbers of `text` in lower case, without accents or apostrophes."""
    normalized = _APOSTROPHE.sub("", normalize_search_text(text))
    return _WORD.findall(_STRETCHED_LETTER.sub(r"\1", normalized))
