import pytest
import time_machine

from tests.helpers import get_error
from trato.catalog.tests.factories import VehicleModelFactory
from trato.pricing.models import PriceReference


@pytest.fixture(autouse=True)
def _freeze_clock():
    with time_machine.travel("2026-06-01T12:00:00Z", tick=False):
        yield


@pytest.fixture
def get_guide(guest_client):
    def request_guide(**query):
        return guest_client.get(
            "/price-reference", {"make": "Nissan", "model": "Kicks", "year": 2018, **query}
        )

    return request_guide


def create_references(prices, year=2018, **model_fields):
    model = VehicleModelFactory(**model_fields)
    for index, price in enumerate(prices):
        PriceReference.objects.create(
            model=model,
            year=year,
            source=f"Fuente {index}",
            median_price=price,
            updated_at="2026-05-01",
        )


@pytest.mark.parametrize(
    ("references", "year", "km", "owner_count", "accident_count", "expected"),
    [
        ([60_000_000], 2018, 20_000, 1, 0, (55_200_000, 60_000_000, 63_600_000)),
        (
            [58_000_000, 62_000_000, 70_000_000],
            2018,
            150_000,
            2,
            1,
            (51_500_000, 56_000_000, 59_300_000),
        ),
        ([60_000_000], 2018, 135_000, 1, 0, (54_400_000, 59_100_000, 62_600_000)),
        ([60_000_000], 2018, 2_000_000, 1, 0, (38_600_000, 42_000_000, 44_500_000)),
        ([100_000_000], 2027, 25_000, 1, 0, (91_100_000, 99_000_000, 104_900_000)),
        ([50_050_000], 2018, 0, 1, 0, (46_000_000, 50_100_000, 53_100_000)),
        ([58_000_000, 62_000_000], 2018, 0, 1, 0, (55_200_000, 60_000_000, 63_600_000)),
    ],
)
def test_band_prices(get_guide, references, year, km, owner_count, accident_count, expected):
    create_references(references, year=year)

    response = get_guide(year=year, km=km, owner_count=owner_count, accident_count=accident_count)

    prices = response.json()["prices"]
    assert (prices["fast"], prices["balanced"], prices["patient"]) == expected


def test_two_negative_factors_do_not_multiply_into_price(get_guide):
    create_references([60_000_000])

    guide = get_guide(owner_count=61, accident_count=30).json()

    assert guide["prices"] is None
    assert (guide["factors"]["owner_factor"], guide["factors"]["accident_factor"]) == (0, 0)


def test_factors_explain_price(get_guide):
    create_references([58_000_000, 62_000_000, 70_000_000])

    guide = get_guide(km=150_000, owner_count=2, accident_count=1).json()

    assert guide["factors"] == {
        "median_price": 62_000_000,
        "owner_factor": 0.98,
        "accident_factor": 0.95,
        "km_factor": 0.97,
        "excess_km": 30_000,
    }


def test_suspicious_threshold_is_70_percent_of_the_balanced_price(get_guide):
    create_references([60_000_000])

    assert get_guide(km=0).json()["suspicious_below_price"] == 42_000_000


def test_sources_are_listed_with_date(get_guide):
    create_references([60_000_000])

    assert get_guide().json()["sources"] == [
        {"source": "Fuente 0", "median_price": 60_000_000, "updated_at": "2026-05-01"}
    ]


@pytest.mark.parametrize("query", [{"year": 2019}, {"model": "Versa"}, {"make": "Kia"}])
def test_only_exact_make_model_and_year_match(get_guide, query):
    create_references([60_000_000])

    assert get_guide(**query).json() == {
        "sources": [],
        "factors": None,
        "prices": None,
        "suspicious_below_price": None,
    }


@pytest.mark.parametrize(
    ("make", "model"), [("CITROEN", "c-elysee"), (" citroën ", "C-ÉLYSÉE"), ("Citroën", "elysee")]
)
def test_names_match_in_any_case_accent_or_alias(get_guide, make, model):
    create_references([60_000_000], make__name="Citroën", name="C-Elysée", aliases=["Elysée"])

    assert get_guide(make=make, model=model).json()["prices"]["balanced"] == 60_000_000


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("km", "150.000", "invalid"),
        ("km", 2_000_001, "max_value"),
        ("year", 2028, "year_out_of_range"),
        ("owner_count", 0, "min_value"),
        ("make", "a\0", "null_characters_not_allowed"),
    ],
)
def test_invalid_parameter_is_rejected(get_guide, field, value, code):
    assert get_error(get_guide(**{field: value})) == (400, code, field)
