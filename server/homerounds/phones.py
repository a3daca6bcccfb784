from typing import Annotated

import phonenumbers

from homerounds.errors import InvalidFieldError
from homerounds.schemas import limit_text

PhoneText = Annotated[str, limit_text(40, min_length=1)]

INVALID_PHONE_MESSAGE = "Enter a valid phone number, with its area code."


def normalise_phone(text: str, *, region: str, field: str) -> str:
    """Return `text` in E.164, reading a national number as one of `region`."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException as error:
        raise InvalidFieldError(field, INVALID_PHONE_MESSAGE) from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidFieldError(field, INVALID_PHONE_MESSAGE)
    if number.extension:
        raise InvalidFieldError(field, "Enter the phone number without its extension.")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
