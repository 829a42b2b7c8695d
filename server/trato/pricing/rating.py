"""Rates an asking price against the price guide."""

from collections.abc import Mapping

from django.db import models

SUSPICIOUS_BELOW_PERCENT = 70
GOOD_UP_TO_PERCENT = 97


class PriceRating(models.TextChoices):
    SUSPICIOUS = "suspicious"
    GOOD = "good"
    FAIR = "fair"
    HIGH = "high"


def calculate_suspicious_threshold(guide_prices: Mapping[str, int]) -> int:
    """Return the lowest asking price that is not suspicious."""
    # Exact, because guide prices are multiples of 100,000.
    return guide_prices["balanced"] * SUSPICIOUS_BELOW_PERCENT // 100


def rate_price(asking_price: int, guide_prices: Mapping[str, int]) -> PriceRating:
    """A price far below the guide often signals fraud, so it is never rated as good."""
    if asking_price < calculate_suspicious_threshold(guide_prices):
        return PriceRating.SUSPICIOUS
    if asking_price * 100 <= guide_prices["balanced"] * GOOD_UP_TO_PERCENT:
        return PriceRating.GOOD
    if asking_price <= guide_prices["patient"]:
        return PriceRating.FAIR
    return PriceRating.HIGH
