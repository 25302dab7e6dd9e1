"""Erases a person from the files, pending rows and reported rows of imports."""

import re
from collections.abc import Sequence

from sqlalchemy import ARRAY, Integer, any_, delete, literal, select
from sqlalchemy.orm import Session

from trato.contact_imports.cells import get_area_code, parse_phone_numbers
from trato.contact_imports.drafts import read_name
from trato.contact_imports.models import ContactImport, ImportRow
from trato.contact_imports.processing import BATCH_SIZE, lock_imports
from trato.contact_imports.staging import cancel_staging
from trato.contacts.models import Contact
from trato.core.separators import remove_separators
from trato.search.terms import normalize_search_text

_CANCELLATION_MESSAGE = (
    "Os dados de uma pessoa foram apagados durante a leitura. "
    "Confira se ela está na planilha e envie de novo."
)


def delete_import_rows(session: Session, contact: Contact) -> None:
    # A file that is not parsed yet cannot be searched, so it is deleted whole.
    cancel_staging(session, contact.org_id, _CANCELLATION_MESSAGE)
    lock_imports(session, contact.org_id)
    imports = session.scalars(select(ContactImport).filter_by(org_id=contact.org_id))
    for contact_import in imports.all():
        is_in_import = ImportRow.import_id == contact_import.id
        statement = select(ImportRow.number, ImportRow.cells).where(is_in_import)
        row_numbers = [
            number
            for number, cells in session.execute(statement.execution_options(yield_per=BATCH_SIZE))
            if _has_phone(contact, cells)
            or _has_email(contact, cells)
            or _has_only_name(contact, contact_import.column_fields, cells)
        ]
        # One array, because a statement has at most 65,535 parameters.
        is_match = ImportRow.number == any_(literal(row_numbers, ARRAY(Integer)))
        session.execute(delete(ImportRow).where(is_in_import, is_match))


def _has_phone(contact: Contact, cells: Sequence[str]) -> bool:
    phone = contact.phone
    # The substring test avoids parsing every cell of a large import.
    if phone is None or phone[-3:] not in remove_separators("".join(cells)):
        return False
    return any(phone in parse_phone_numbers(cell, get_area_code(phone)) for cell in cells)


def _has_email(contact: Contact, cells: Sequence[str]) -> bool:
    if contact.email is None:
        return False
    pattern = rf"(?<![\w.+-]){re.escape(contact.email)}(?!\.?[\w-])"
    return re.search(pattern, " ".join(cells).lower()) is not None


def _has_only_name(contact: Contact, fields: Sequence[str], cells: Sequence[str]) -> bool:
    """A row with the same name and another valid phone number is another person's."""
    name = normalize_search_text(read_name(fields, cells))
    return name == normalize_search_text(contact.name) and not any(map(parse_phone_numbers, cells))
