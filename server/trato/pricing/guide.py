"""The price guide formula, in exact arithmetic."""

import math
import statistics
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction

from django.utils import timezone

EXPECTED_KM_PER_YEAR = 15_000
DISCOUNT_PER_EXTRA_OWNER = Fraction("0.02")
DISCOUNT_PER_ACCIDENT = Fraction("0.05")
DISCOUNT_PER_EXCESS_KM = Fraction("0.01") / 10_000
MIN_KM_FACTOR = Fraction("0.7")
BAND_FACTORS = {"fast": Fraction("0.92"), "balanced": Fraction(1), "patient": Fraction("1.06")}
ROUNDING_STEP = 100_000


@dataclass(frozen=True)
class PriceGuide:
    median_price: Fraction
    owner_factor: Fraction
    accident_factor: Fraction
    km_factor: Fraction
    excess_km: int
    # Band name -> pesos. None when a band rounds to zero.
    prices: dict[str, int] | None


def calculate_price_guide(
    *, reference_prices: Sequence[int], year: int, km: int, owner_count: int, accident_count: int
) -> PriceGuide | None:
    """Return None when `reference_prices` is empty."""
    if not reference_prices:
        return None
    median_price = statistics.median(map(Fraction, reference_prices))
    age = max(1, timezone.localdate().year - year)
    excess_km = max(0, km - EXPECTED_KM_PER_YEAR * age)
    owner_factor = max(Fraction(0), 1 - DISCOUNT_PER_EXTRA_OWNER * max(owner_count - 1, 0))
    accident_factor = max(Fraction(0), 1 - DISCOUNT_PER_ACCIDENT * accident_count)
    km_factor = max(MIN_KM_FACTOR, 1 - DISCOUNT_PER_EXCESS_KM * excess_km)

    base_price = median_price * owner_factor * accident_factor * km_factor
    prices = {band: _round_price(base_price * factor) for band, factor in BAND_FACTORS.items()}
    return PriceGuide(
        median_price=median_price,
        owner_factor=owner_factor,
        accident_factor=accident_factor,
        km_factor=km_factor,
        excess_km=excess_km,
        prices=prices if all(prices.values()) else None,
    )


def _round_price(price: Fraction) -> int:
    return math.floor(price / ROUNDING_STEP + Fraction(1, 2)) * ROUNDING_STEP
