"""Request field types that contacts, companies and leads share."""

from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from trato.contacts.phone_numbers import normalize_phone_number
from trato.core.schemas import InputText


def _validate_phone_number(text: str) -> str:
    phone = normalize_phone_number(text)
    if phone is None:
        raise ValueError("must be a valid phone number with its area code")
    return phone


def _remove_duplicate_tags(tags: list[str]) -> list[str]:
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(tag.casefold(), tag)
    return list(tags_by_key.values())


PhoneNumber = Annotated[InputText, Field(max_length=50), AfterValidator(_validate_phone_number)]

EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[^@\s\x00:,;<>]+@[^@\s\x00:,;<>.]+(\.[^@\s\x00:,;<>.]+)+$",
    ),
]

Tag = Annotated[InputText, Field(min_length=1, max_length=40)]
Tags = Annotated[list[Tag], Field(max_length=20), AfterValidator(_remove_duplicate_tags)]
