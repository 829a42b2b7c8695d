"""The price guide formula. It runs for every Explore card, so it is exact in integers alone."""

import statistics
from collections.abc import Sequence
from dataclasses import dataclass

from django.utils import timezone

# Factors are whole millionths: 1% is 10,000.
FACTOR_SCALE = 1_000_000
PERCENT = FACTOR_SCALE // 100

EXPECTED_KM_PER_YEAR = 15_000
DISCOUNT_PER_EXTRA_OWNER = 2 * PERCENT
DISCOUNT_PER_ACCIDENT = 5 * PERCENT
DISCOUNT_PER_EXCESS_KM = PERCENT // 10_000
MIN_KM_FACTOR = 70 * PERCENT
BAND_FACTORS = {"fast": 92 * PERCENT, "balanced": 100 * PERCENT, "patient": 106 * PERCENT}
ROUNDING_STEP = 100_000

# A price is the product of the doubled median and four factors.
PRICE_SCALE = 2 * FACTOR_SCALE**4


@dataclass(frozen=True)
class PriceGuide:
    """The median and the factors are for display; `prices` come from their exact values."""

    median_price: int
    owner_factor: float
    accident_factor: float
    km_factor: float
    excess_km: int
    # Band name -> pesos. None when a band rounds to zero.
    prices: dict[str, int] | None


def calculate_price_guide(
    *, reference_prices: Sequence[int], year: int, km: int, owner_count: int, accident_count: int
) -> PriceGuide | None:
    """Return None when `reference_prices` is empty."""
    if not reference_prices:
        return None
    doubled_median = statistics.median_low(reference_prices) + statistics.median_high(
        reference_prices
    )
    age = max(1, timezone.now().astimezone(timezone.get_default_timezone()).year - year)
    excess_km = max(0, km - EXPECTED_KM_PER_YEAR * age)
    owner_factor = max(0, FACTOR_SCALE - DISCOUNT_PER_EXTRA_OWNER * max(owner_count - 1, 0))
    accident_factor = max(0, FACTOR_SCALE - DISCOUNT_PER_ACCIDENT * accident_count)
    km_factor = max(MIN_KM_FACTOR, FACTOR_SCALE - DISCOUNT_PER_EXCESS_KM * excess_km)

    base_price = doubled_median * owner_factor * accident_factor * km_factor
    prices = {band: _round_price(base_price * factor) for band, factor in BAND_FACTORS.items()}
    return PriceGuide(
        median_price=doubled_median // 2,
        owner_factor=owner_factor / FACTOR_SCALE,
        accident_factor=accident_factor / FACTOR_SCALE,
        km_factor=km_factor / FACTOR_SCALE,
        excess_km=excess_km,
        prices=prices if all(prices.values()) else None,
    )


def _round_price(scaled_price: int) -> int:
    """Return pesos, rounded half up to ROUNDING_STEP."""
    scaled_step = ROUNDING_STEP * PRICE_SCALE
    return (scaled_price + scaled_step // 2) // scaled_step * ROUNDING_STEP
