from stdnum.br import cnpj

from trato.core.separators import remove_separators


def normalize_cnpj(text: str) -> str | None:
    """Return the 14 characters of a numeric or alphanumeric CNPJ, or None if it is invalid."""
    characters = remove_separators(text)
    return characters.upper() if characters.isascii() and cnpj.is_valid(characters) else None
