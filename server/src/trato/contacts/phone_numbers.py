import re

import phonenumbers

from trato.core.separators import remove_separators

_BRAZIL_COUNTRY_CODE = 55
_DIGITS_AFTER_LABEL = re.compile(r"[^\d+]*(\+?\d{6,20})", re.ASCII)
_MOBILE_WITHOUT_NINTH_DIGIT = re.compile(r"^(\d{2})([6-9]\d{7})$")


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, with +55 as the default; return None if it is not a valid number."""
    match = _DIGITS_AFTER_LABEL.fullmatch(remove_separators(text))
    if match is None:
        return None
    try:
        number = phonenumbers.parse(re.sub("^0055", "+55", match[1]), "BR")
    except phonenumbers.NumberParseException:
        return None
    if number.country_code == _BRAZIL_COUNTRY_CODE:
        digits = _MOBILE_WITHOUT_NINTH_DIGIT.sub(r"\g<1>9\g<2>", str(number.national_number))
        number.national_number = int(digits)
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
