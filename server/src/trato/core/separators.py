import re

# Spaces, punctuation, and the invisible direction marks that pasted text can carry.
SEPARATOR_PATTERN = r"[\s()./\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]"


def remove_separators(text: str) -> str:
    """Remove the characters that separate the digits of a phone number or CNPJ."""
    return re.sub(SEPARATOR_PATTERN, "", text)
