"""Converts the cells of a row to a validated contact."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel, ValidationError

from trato.contact_imports.cells import (
    has_other_email,
    has_other_phone,
    is_local_number,
    is_null_value,
    is_truncated_number,
    parse_area_code,
    parse_email_addresses,
    parse_phone_numbers,
    parse_tags,
)
from trato.contact_imports.columns import ContactField
from trato.contact_imports.errors import RejectedRowError
from trato.contacts.fields import Tags
from trato.core.schemas import Name
from trato.web.formatting import format_phone

_BRAZILIAN_MOBILE = re.compile(r"\+55\d{2}9\d{8}")
_TOTAL_LABEL = re.compile(r"(sub)?total( geral| de \w+)?\s*(:|[\d.,]*$)", re.IGNORECASE)
_FOOTER = re.compile(
    r"(gerado|emitido|exportado|impresso) (em|por)\b|fonte:|[-=_*#`~. ]+$", re.IGNORECASE
)
_MAX_QUOTED_LENGTH = 60
_LIMIT_MESSAGES = {
    "name": "O nome passa de 120 caracteres.",
    "company_name": "O nome da empresa passa de 120 caracteres.",
    "tags": "Use no máximo 20 etiquetas, de até 40 caracteres cada.",
}


class ContactDraft(BaseModel):
    company_name: Name | None
    name: Name
    # Mobile numbers come first. A contact stores one number; the others only identify it.
    phones: list[str]
    email: str | None
    tags: Tags

    @property
    def phone(self) -> str | None:
        return self.phones[0] if self.phones else None

    def compute_digest(self, org_id: UUID) -> bytes:
        return hashlib.sha256(org_id.bytes + self.model_dump_json().encode()).digest()


def parse_row(fields: Sequence[str], cells: Sequence[str]) -> ContactDraft:
    """`fields` has the ContactField of each column. Raise RejectedRowError."""
    values = _group_cells(fields, cells)
    phones = _read_phones(fields, cells)
    if values[ContactField.PHONE] and not phones:
        raise RejectedRowError(_describe_invalid_phone(values[ContactField.PHONE][0]))
    email = _read_email(values[ContactField.EMAIL])
    company_name = _join_words(values[ContactField.COMPANY][:1]) or None
    name = read_name(fields, cells) or company_name or next(iter(phones), email)
    if not name:
        raise RejectedRowError("A linha não tem nome, telefone nem e-mail.")
    # The sum of a column of phone numbers can itself be a valid number.
    if _TOTAL_LABEL.match(name) or (not phones and not email and _FOOTER.match(name)):
        raise RejectedRowError("A linha parece um total ou um rodapé, não um contato.")
    tags = [tag for cell in values[ContactField.TAGS] for tag in parse_tags(cell)]
    try:
        return ContactDraft(
            name=name, phones=phones, email=email, company_name=company_name, tags=tags
        )
    except ValidationError as error:
        raise RejectedRowError(_LIMIT_MESSAGES[str(error.errors()[0]["loc"][0])]) from error


def describe_omitted_values(
    fields: Sequence[str], cells: Sequence[str], draft: ContactDraft
) -> str | None:
    """Return a warning for the user if the row has a phone or e-mail that `draft` cannot store."""
    values = _group_cells(fields, cells)
    phone, email = draft.phone, draft.email
    warnings = []
    if phone and any(has_other_phone(cell, phone) for cell in values[ContactField.PHONE]):
        warnings.append(f"Tem mais de um telefone: fica só {format_phone(phone)}.")
    if email and any(has_other_email(cell, email) for cell in values[ContactField.EMAIL]):
        warnings.append(f"Tem mais de um e-mail: fica só {email}.")
    return " ".join(warnings) or None


def read_name(fields: Sequence[str], cells: Sequence[str]) -> str:
    values: dict[str, str] = defaultdict(str)
    for field, cell in zip(fields, cells, strict=False):
        values[field] = values[field] or cell
    name, last_name = values[ContactField.NAME], values[ContactField.LAST_NAME]
    # Beside "Sobrenome", a column "Nome" can hold either the first or the full name.
    if name and (ContactField.FIRST_NAME in fields or name.endswith(f" {last_name}")):
        return _join_words([name])
    first_name = name or values[ContactField.FIRST_NAME]
    return _join_words([first_name, values[ContactField.MIDDLE_NAME], last_name])


def _group_cells(fields: Sequence[str], cells: Sequence[str]) -> dict[str, list[str]]:
    """Return the cells that have a value, by field."""
    values: dict[str, list[str]] = defaultdict(list)
    for field, cell in zip(fields, cells, strict=False):
        if field != ContactField.IGNORED and not is_null_value(cell):
            values[field].append(cell)
    return values


def _read_phones(fields: Sequence[str], cells: Sequence[str]) -> list[str]:
    """A phone column uses the nearest DDD column on its left, or else the first one."""
    columns = list(zip(fields, cells, strict=False))
    area_code_cell = next((cell for field, cell in columns if field == ContactField.AREA_CODE), "")
    phones = []
    for field, cell in columns:
        if field == ContactField.AREA_CODE and cell:
            area_code_cell = cell
        elif field == ContactField.PHONE and cell:
            # Also beside a valid number: the truncated one may be the contact's WhatsApp.
            if is_truncated_number(cell):
                raise RejectedRowError(
                    f"O Excel cortou o telefone para {_quote_cell(cell)} e os últimos dígitos se "
                    "perderam. Formate a coluna como Texto e digite o número de novo."
                )
            phones += parse_phone_numbers(cell, parse_area_code(area_code_cell))
    return sorted(phones, key=lambda phone: not _BRAZILIAN_MOBILE.fullmatch(phone))


def _describe_invalid_phone(cell: str) -> str:
    if is_local_number(cell):
        return f"O telefone {_quote_cell(cell)} está sem um DDD válido."
    return (
        f"O telefone {_quote_cell(cell)} não é válido. "
        "Use DDD e número; se for de outro país, comece com + e o código do país."
    )


def _read_email(cells: Sequence[str]) -> str | None:
    addresses = [address for cell in cells for address in parse_email_addresses(cell)]
    if cells and not addresses:
        raise RejectedRowError(f"O e-mail {_quote_cell(cells[0])} não é válido.")
    return next(iter(addresses), None)


def _join_words(cells: Sequence[str]) -> str:
    return " ".join(" ".join(cells).split())


def _quote_cell(cell: str) -> str:
    return f"“{cell[:_MAX_QUOTED_LENGTH]}”"
