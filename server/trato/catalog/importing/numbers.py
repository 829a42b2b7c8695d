import re
from decimal import ROUND_HALF_UP, Decimal

from trato.catalog.importing.tables import InvalidRowError

CURRENCY_PATTERN = re.compile(r"\$|COP", re.IGNORECASE)
NUMBER_PATTERN = re.compile(
    r"""
    (?P<whole>
        [0-9]{1,15}
        | [0-9]{1,3} (?: [.'’´\s][0-9]{3} ){1,4}
        | [0-9]{1,3} (?: [,'’´\s][0-9]{3} ){1,4}
    )
    (?: [.,] (?P<fraction>[0-9]{1,2}) )?
    """,
    re.VERBOSE,
)


def parse_integer(text: str, *, name: str, min_value: int, max_value: int) -> int:
    """Read `$ 45.000.000`, `45'000.000`, `45,000,000` or `45.000.000,00`, rounding cents."""
    if not text:
        raise InvalidRowError(f"{name} is empty")
    match = NUMBER_PATTERN.fullmatch(CURRENCY_PATTERN.sub("", text).strip())
    if match is None:
        raise InvalidRowError(f"{name} {text[:40]!r} is not a number written in full")
    whole_digits = re.sub(r"\D", "", match["whole"])
    value = round_half_up(Decimal(f"{whole_digits}.{match['fraction'] or 0}"))
    if not min_value <= value <= max_value:
        raise InvalidRowError(
            f"{name} {text!r} reads as {value}, which is not between {min_value} and {max_value}"
        )
    return value


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
