"""Parses the phone numbers, e-mail addresses and tags that one cell holds."""

import re
import unicodedata
from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError

from trato.contacts.fields import EmailAddress
from trato.contacts.phone_numbers import normalize_phone_number
from trato.core.separators import remove_separators

_NULL_VALUE = re.compile(
    r"[-–—_.?()\s0]*|#?n/?[ad]|null|none|nan|nenhuma?|s/n|sem (e-?mail|telefone|celular|n[uú]mero)"
    r"|n[aã]o (tem|possui|informad[oa])",
    re.IGNORECASE,
)

_DECIMAL_NUMBER = re.compile(r"(\d{8,}|\d{1,3}(?:[.,]\d{3}){2,})(?:[.,]0{1,2})?")
_SCIENTIFIC_NUMBER = re.compile(r"(\d)(?:[.,](\d+))?E\+?(\d{1,2})", re.IGNORECASE)
# What 5,51199E+12 becomes when its cell is formatted as a number again.
_ZERO_PADDED_NUMBER = re.compile(r"55\d{4}0{6,7}")
_AREA_CODE = re.compile(r"\D*0?(?:xx)?([1-9]{2})(?:[.,]0+)?\D*", re.IGNORECASE)
_LOCAL_NUMBER = re.compile(r"9?\d{8}")
_CARRIER_PLACEHOLDER = re.compile("0xx", re.IGNORECASE)
# A word or punctuation; or a space after a group of digits, where another number starts.
_PHONE_SEPARATOR = re.compile(
    r"(?:[^\W\d]|[:;,/|\n])+|(?<=\d{4})\s[\s-]*(?=[(+]|\d{2}\s|\d{8}|\d{4,5}-)"
)
_MAX_PHONE_CELL_LENGTH = 200
_MAX_PHONE_DIGIT_COUNT = 15
# Every spelling of a number ends in these digits, with or without the DDD and the ninth digit.
_PHONE_SUFFIX_LENGTH = 8

_EMAIL_SEPARATOR = re.compile(r"\s+(?:e|ou)\s+|mailto:|[\s:;,/|]+")
_BRACKETED_EMAIL = re.compile(r"<([^<>]+)>")
_EMAIL_ADAPTER = TypeAdapter(EmailAddress)

_GOOGLE_SEPARATOR = ":::"
_GOOGLE_SYSTEM_LABELS = {"* mycontacts", "* my contacts", "* starred"}
_TAG_SEPARATOR = re.compile(r"[,;|\n]")


def is_null_value(cell: str) -> bool:
    """Return whether `cell` is empty, or says so with text such as "-" or "não tem"."""
    return _NULL_VALUE.fullmatch(cell) is not None


def parse_phone_numbers(cell: str, area_code: str = "") -> list[str]:
    """Return the valid numbers in E.164. A local one gets `area_code`, or the previous number's."""
    text = _CARRIER_PLACEHOLDER.sub("0", _remove_number_format(cell))
    if len(text) > _MAX_PHONE_CELL_LENGTH or is_truncated_number(text):
        return []
    if phone := _parse_phone_number(text, area_code):
        return [phone]
    phones = []
    for part in _PHONE_SEPARATOR.split(text):
        if phone := _parse_phone_number(part, area_code):
            phones.append(phone)
            area_code = get_area_code(phone)
    return phones


def has_other_phone(cell: str, phone: str) -> bool:
    """Return whether `cell` has a number, valid or not, other than the E.164 `phone`."""
    digits = re.sub(r"\D", "", _remove_number_format(cell))
    return len(digits) > _MAX_PHONE_DIGIT_COUNT or phone[-_PHONE_SUFFIX_LENGTH:] not in digits


def parse_area_code(cell: str) -> str:
    """Return the DDD that `cell` holds, or ""."""
    match = _AREA_CODE.fullmatch(_remove_number_format(cell))
    return match[1] if match else ""


def get_area_code(phone: str) -> str:
    """Return the DDD of the E.164 `phone`, or "" for a foreign number."""
    return phone[3:5] if phone.startswith("+55") else ""


def is_truncated_number(cell: str) -> bool:
    """Return whether a spreadsheet program rounded away the last digits of `cell`."""
    text = _remove_number_format(cell)
    return bool(_SCIENTIFIC_NUMBER.fullmatch(text) or _ZERO_PADDED_NUMBER.fullmatch(text))


def is_local_number(text: str) -> bool:
    return _LOCAL_NUMBER.fullmatch(remove_separators(text)) is not None


def parse_email_addresses(cell: str) -> list[str]:
    """Return [] if any part is invalid: a part of "ana souza@x.com" is another person's address."""
    parts = _BRACKETED_EMAIL.findall(cell) or filter(None, _EMAIL_SEPARATOR.split(cell))
    try:
        return [_EMAIL_ADAPTER.validate_python(part.strip("'\".")) for part in parts]
    except ValidationError:
        return []


def has_other_email(cell: str, email: str) -> bool:
    """Return whether `cell` has an address, valid or not, other than `email`."""
    return cell != email and set(parse_email_addresses(cell)) != {email}


def parse_tags(cell: str) -> list[str]:
    is_google_list = _GOOGLE_SEPARATOR in cell
    parts = cell.split(_GOOGLE_SEPARATOR) if is_google_list else _TAG_SEPARATOR.split(cell)
    tags = filter(None, map(str.strip, parts))
    return [tag for tag in tags if tag.lower() not in _GOOGLE_SYSTEM_LABELS]


def format_tags(tags: Sequence[str]) -> str:
    """Return the cell that `parse_tags` reads as `tags`."""
    if any(map(_TAG_SEPARATOR.search, tags)):
        return " ".join(f"{tag} {_GOOGLE_SEPARATOR}" for tag in tags)
    return ", ".join(tags)


def _parse_phone_number(text: str, area_code: str) -> str | None:
    return normalize_phone_number(area_code + text if is_local_number(text) else text)


def _remove_number_format(cell: str) -> str:
    """Return the digits of a cell that is formatted as a number, if it shows all of them."""
    # NFKC turns full-width digits and punctuation into ASCII.
    cell = unicodedata.normalize("NFKC", cell)
    if match := _DECIMAL_NUMBER.fullmatch(cell):
        return re.sub("[.,]", "", match[1])
    if match := _SCIENTIFIC_NUMBER.fullmatch(cell):
        first_digit, decimals, exponent = match.groups("")
        if len(decimals) >= int(exponent):
            return first_digit + decimals[: int(exponent)]
    return cell
