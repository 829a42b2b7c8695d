"""Places an asking price against the price guide."""

from collections.abc import Mapping

from django.db import models

SUSPICIOUS_BELOW_PERCENT = 70
GOOD_UP_TO_PERCENT = 97


class PriceRating(models.TextChoices):
    SUSPICIOUS = "suspicious"
    GOOD = "good"
    FAIR = "fair"
    HIGH = "high"


def rate_price(asking_price: int, guide_prices: Mapping[str, int]) -> PriceRating:
    """A price far below the guide is a common bait, so it is never rated as good."""
    if asking_price * 100 < guide_prices["balanced"] * SUSPICIOUS_BELOW_PERCENT:
        return PriceRating.SUSPICIOUS
    if asking_price * 100 <= guide_prices["balanced"] * GOOD_UP_TO_PERCENT:
        return PriceRating.GOOD
    if asking_price <= guide_prices["patient"]:
        return PriceRating.FAIR
    return PriceRating.HIGH
