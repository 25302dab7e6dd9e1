import re

from stdnum.br import cnpj

# Punctuation, spaces, and the invisible direction marks that pasted text can carry.
_SEPARATORS = re.compile(r"[\s./\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]")


def normalize_cnpj(text: str) -> str | None:
    """Return the 14 characters of a numeric or alphanumeric CNPJ, or None if it is invalid."""
    characters = _SEPARATORS.sub("", text)
    return characters.upper() if characters.isascii() and cnpj.is_valid(characters) else None
