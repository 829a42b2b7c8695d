import re

from trato.accounts.models import User
from trato.core.errors import InvalidFieldError

COMPANY_ID_TYPE = "NIT"
ID_NUMBER_PATTERNS: dict[str, re.Pattern[str]] = {
    User.IdType.CC: re.compile(r"[0-9]{5,10}"),
    User.IdType.CE: re.compile(r"[0-9]{5,10}"),
    User.IdType.PAS: re.compile(r"[A-Z0-9]{5,16}"),
    COMPANY_ID_TYPE: re.compile(r"[0-9]{9,10}"),
}


def normalize_id_number(text: str) -> str:
    return re.sub(r"[\s.,'-]", "", text).upper()


def validate_id_number(*, id_type: str, id_number: str) -> None:
    pattern = ID_NUMBER_PATTERNS[id_type]
    if not pattern.fullmatch(id_number):
        raise InvalidFieldError(
            field="id_number",
            code="invalid_id_number",
            detail=f"id_number must match {pattern.pattern} for id_type {id_type}.",
        )
