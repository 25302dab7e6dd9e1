"""Finds the header row, and infers the contact field of each column."""

import re
from collections.abc import Callable, Sequence
from enum import StrEnum
from itertools import zip_longest
from typing import NamedTuple

from trato.contact_imports.cells import is_null_value, parse_email_addresses, parse_phone_numbers
from trato.search.terms import normalize_search_text


class SheetRow(NamedTuple):
    number: int
    cells: list[str]


class ContactField(StrEnum):
    NAME = "name"
    FIRST_NAME = "first_name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    PHONE = "phone"
    AREA_CODE = "area_code"
    EMAIL = "email"
    COMPANY = "company"
    TAGS = "tags"
    IGNORED = "ignored"


NO_HEADER = SheetRow(0, [])

_OWNER = "((d[eoa])?(cliente|contato|lead|pessoa|paciente|aluno))?"
_PHONE_WORD = (
    "(telefones?|fones?|tel|celular(es)?|cel|whats(app)?|wpp|zap|(tele)?phone|mobile|cell)"
)
_QUALIFIER = "(principal|secundario|comercial|residencial|pessoal|fixo|movel|value|number|address)?"
# Each pattern matches the letters of a title, in lower case and without accents.
_TITLE_PATTERNS = {
    ContactField.NAME: f"nomes?(completo|esobrenome|razaosocial)?{_OWNER}|(full|contact)?name",
    ContactField.FIRST_NAME: "primeironome|(first|given)name",
    ContactField.MIDDLE_NAME: "nomedomeio|segundonome|(middle|additional)name",
    ContactField.LAST_NAME: "sobrenome|ultimonome|(last|family|sur)name",
    ContactField.PHONE: (
        f"(ddde?|n(umero|o)?(d[eo])?|home|business|work|primary)?{_PHONE_WORD}"
        f"((ou|e)?{_PHONE_WORD})?{_QUALIFIER}{_OWNER}((com)?ddd)?"
    ),
    ContactField.AREA_CODE: f"ddd(do)?{_PHONE_WORD}?{_QUALIFIER}|cod(igo)?(de)?area|areacode",
    ContactField.EMAIL: f"(enderecode)?emails?{_QUALIFIER}{_OWNER}",
    ContactField.COMPANY: (
        "(nomeda)?(empresa|organizacao)|razaosocial|nomefantasia|(company|organization)(name)?"
    ),
    ContactField.TAGS: (
        "(tag|etiqueta|grupo|categoria|label)s?|marcador(es)?|groupmembership|categories"
    ),
}
# The title of a column that can hold names, phone numbers or e-mail addresses.
_AMBIGUOUS_TITLE = re.compile("contato|cliente|lead|paciente|aluno|contact|customer")
_MIN_VALID_RATIO = 0.6


def find_header(rows: Sequence[SheetRow]) -> SheetRow:
    """Return the first of the rows that have the most known titles, or NO_HEADER."""
    candidates = [
        row for row in rows if count_known_titles(row) and not count_phone_and_email_cells(row)
    ]
    return max(candidates, key=count_known_titles, default=NO_HEADER)


def count_known_titles(row: SheetRow) -> int:
    return sum(
        _match_title(cell) != ContactField.IGNORED or _is_ambiguous_title(cell)
        for cell in row.cells
    )


def count_phone_and_email_cells(row: SheetRow) -> int:
    return sum(bool(parse_phone_numbers(cell) or parse_email_addresses(cell)) for cell in row.cells)


def infer_fields(header: SheetRow, sample_rows: Sequence[SheetRow]) -> list[ContactField]:
    """Infer each column's field from its title, and a field that no title names from the values."""
    columns = list(zip_longest(header.cells, *(row.cells for row in sample_rows), fillvalue=""))
    fields = [_match_title(column[0]) for column in columns]
    for index, (title, *cells) in enumerate(columns):
        values = [cell for cell in cells if not is_null_value(cell)]
        if fields[index] != ContactField.IGNORED or not values:
            continue
        if ContactField.PHONE not in fields and _is_mostly_valid(values, parse_phone_numbers):
            fields[index] = ContactField.PHONE
        elif ContactField.EMAIL not in fields and _is_mostly_valid(values, parse_email_addresses):
            fields[index] = ContactField.EMAIL
        elif (
            {ContactField.NAME, ContactField.FIRST_NAME}.isdisjoint(fields)
            and (not title or _is_ambiguous_title(title))
            and _is_mostly_valid(values, lambda value: value[0].isalpha())
        ):
            fields[index] = ContactField.NAME
    return fields


def _match_title(title: str) -> ContactField:
    letters = _extract_letters(title)
    fields = (field for field, pattern in _TITLE_PATTERNS.items() if re.fullmatch(pattern, letters))
    return next(fields, ContactField.IGNORED)


def _is_ambiguous_title(title: str) -> bool:
    return _AMBIGUOUS_TITLE.fullmatch(_extract_letters(title)) is not None


def _extract_letters(title: str) -> str:
    return re.sub("[^a-z]", "", normalize_search_text(title))


def _is_mostly_valid(values: Sequence[str], parse_value: Callable[[str], object]) -> bool:
    return sum(bool(parse_value(value)) for value in values) >= _MIN_VALID_RATIO * len(values)
