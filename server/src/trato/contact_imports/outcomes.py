"""What an import does with one row. The preview and the worker both use it."""

from collections.abc import Sequence
from typing import NamedTuple

from trato.contact_imports.drafts import ContactDraft, describe_omitted_values, parse_row
from trato.contact_imports.errors import RejectedRowError


class RowOutcome(NamedTuple):
    number: int
    # None for a rejected row.
    draft: ContactDraft | None
    # The cause of the rejection, or else a warning.
    message: str | None


def evaluate_row(fields: Sequence[str], number: int, cells: Sequence[str]) -> RowOutcome:
    try:
        draft = parse_row(fields, cells)
    except RejectedRowError as error:
        return RowOutcome(number, None, str(error))
    return RowOutcome(number, draft, describe_omitted_values(fields, cells, draft))
