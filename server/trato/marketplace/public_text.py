"""The contact filter for every text that other users can read."""

import re
import unicodedata

from trato.core.errors import InvalidFieldError

SEPARATOR = r"[\s.()_/-]{0,3}"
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


def validate_public_text(*, field: str, text: str, plate: str) -> None:
    """Raise 400 when `text` holds a phone number, an email address, a URL or `plate`."""
    text = unicodedata.normalize("NFKC", text)
    plate_pattern = rf"\b{SEPARATOR.join(plate)}\b"
    matches = {
        "contains_phone": PHONE_PATTERN.search(GROUPED_NUMBER_PATTERN.sub("#", text)),
        "contains_email": EMAIL_PATTERN.search(text),
        "contains_url": URL_PATTERN.search(text),
        "contains_plate": re.search(plate_pattern, text, re.IGNORECASE),
    }
    for code, match in matches.items():
        if match:
            raise InvalidFieldError(
                field=field, code=code, detail=f"{field} is public and must hold no contact data."
            )
