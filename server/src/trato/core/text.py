"""Text normalization."""

import re

# PostgreSQL stores neither NUL nor an unpaired surrogate.
_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    """Replace each character that PostgreSQL cannot store with U+FFFD."""
    return _UNSTORABLE_CHARACTERS.sub("\ufffd", text)
