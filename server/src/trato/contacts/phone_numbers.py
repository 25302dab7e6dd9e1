import re

import phonenumbers

_BRAZIL_COUNTRY_CODE = 55
_MOBILE_WITHOUT_NINTH_DIGIT = re.compile(r"^(\d{2})([6-9]\d{7})$")


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, with +55 as the default; return None if it is not a valid number."""
    try:
        number = phonenumbers.parse(text, "BR")
    except phonenumbers.NumberParseException:
        return None
    if number.country_code == _BRAZIL_COUNTRY_CODE:
        digits = _MOBILE_WITHOUT_NINTH_DIGIT.sub(r"\g<1>9\g<2>", str(number.national_number))
        number.national_number = int(digits)
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
