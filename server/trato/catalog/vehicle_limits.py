"""Bounds of a vehicle's facts, shared by listings and the price guide."""

from django.utils import timezone
from rest_framework.serializers import ValidationError

from trato.catalog.constants import MIN_YEAR

MAX_KM = 2_000_000
MAX_OWNER_COUNT = 99
MAX_ACCIDENT_COUNT = 99


def get_max_year() -> int:
    return timezone.localdate().year + 1


def validate_year(year: int) -> None:
    max_year = get_max_year()
    if not MIN_YEAR <= year <= max_year:
        raise ValidationError(
            f"year must be between {MIN_YEAR} and {max_year}.", code="year_out_of_range"
        )
