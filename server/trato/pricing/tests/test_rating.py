import pytest

from trato.pricing.rating import rate_price

GUIDE_PRICES = {"fast": 92_000_000, "balanced": 100_000_000, "patient": 106_000_000}


@pytest.mark.parametrize(
    ("asking_price", "expected_rating"),
    [
        (69_999_999, "suspicious"),
        (70_000_000, "good"),
        (97_000_000, "good"),
        (97_000_001, "fair"),
        (106_000_000, "fair"),
        (106_000_001, "high"),
    ],
)
def test_rate_price_at_each_boundary(asking_price, expected_rating):
    assert rate_price(asking_price, GUIDE_PRICES) == expected_rating
