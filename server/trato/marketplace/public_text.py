"""The contact filter for every text that other users can read."""

import re
import unicodedata

from trato.core.errors import InvalidFieldError
from trato.marketplace.plate_mentions import SEPARATOR, has_plate_mention

# A mobile (3xx) or landline (60x) number of ten digits, with an optional country code.
PHONE_PATTERN = re.compile(
    rf"(?<!\d)(?:57{SEPARATOR})?(?:3(?:{SEPARATOR}\d){{9}}|60(?:{SEPARATOR}\d){{8}})(?!\d)"
    rf"|\+\s?\d(?:{SEPARATOR}\d){{9,14}}"
)
# Digits in thousands groups are a price or a mileage, even when there are ten of them.
GROUPED_NUMBER_PATTERN = re.compile(r"(?<![\d.])\d{1,3}(?:[.,']\d{3})+(?![.,']?\d)")
EMAIL_PATTERN = re.compile(r"[\w.+-]\s?@\s?[\w-]+\.\w|\b(?:gmail|hotmail|yahoo)\b", re.IGNORECASE)
# A sentence that starts right after a full stop ("bueno.Me urge") is not a domain.
URL_PATTERN = re.compile(
    r"(?i:https?://|\bwww\.|\w\.(?:com|net|org)\b|\w\.[a-z]{2,4}/\w)|\w\.(?:co|io|app)\b"
)


def validate_seller_text(*, field: str, text: str, plate: str) -> None:
    """Raise 400 when `text` holds contact data or `plate`, which its author must already know."""
    text = unicodedata.normalize("NFKC", text)
    _validate_no_contact(field, text)
    if re.search(rf"\b{SEPARATOR.join(plate)}\b", text, re.IGNORECASE):
        raise _create_error(field, "contains_plate")


def validate_buyer_text(*, field: str, text: str, vehicle_type: str) -> None:
    """Raise 400 when `text` holds contact data or any plate of `vehicle_type`.

    Refusing only the listing's own plate would confirm a guess.
    """
    text = unicodedata.normalize("NFKC", text)
    _validate_no_contact(field, text)
    if has_plate_mention(_remove_grouped_numbers(text), vehicle_type=vehicle_type):
        raise _create_error(field, "contains_plate")


def _validate_no_contact(field: str, text: str) -> None:
    matches = {
        "contains_phone": PHONE_PATTERN.search(_remove_grouped_numbers(text)),
        "contains_email": EMAIL_PATTERN.search(text),
        "contains_url": URL_PATTERN.search(text),
    }
    for code, match in matches.items():
        if match:
            raise _create_error(field, code)


def _remove_grouped_numbers(text: str) -> str:
    return GROUPED_NUMBER_PATTERN.sub("#", text)


def _create_error(field: str, code: str) -> InvalidFieldError:
    return InvalidFieldError(
        field=field, code=code, detail=f"{field} is public and must hold no contact data or plate."
    )
