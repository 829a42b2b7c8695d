from datetime import UTC, datetime

import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import UserFactory
from trato.catalog.tests.factories import CityFactory, VehicleModelFactory
from trato.marketplace.models import Favourite, Listing
from trato.marketplace.tests.factories import ListingFactory, create_bid
from trato.pricing.tests.factories import PriceReferenceFactory

pytestmark = pytest.mark.django_db


def get_cards(client, **query):
    return client.get("/listings", query).json()["results"]


def get_column(client, column, **query):
    return [card[column] for card in get_cards(client, **query)]


def test_card_holds_only_public_fields(guest_client):
    listing = ListingFactory(published_at=datetime(2026, 5, 1, 17, tzinfo=UTC))
    create_bid(listing, 30_000_000)

    assert get_cards(guest_client) == [
        {
            "id": str(listing.id),
            "title": "Nissan Kicks 2021",
            "status": "active",
            "vehicle_type": "car",
            "year": 2021,
            "km": 48_300,
            "owner_count": 1,
            "transmission": "automatic",
            "city_name": "Medellín",
            "thumbnail_url": "http://testserver/media/photos/cover.webp",
            "asking_price": 40_000_000,
            "price_rating": None,
            "top_bid_amount": 30_000_000,
            "bid_count": 1,
            "is_in_showroom": False,
            "is_favourite": False,
            "published_at": "2026-05-01T12:00:00-05:00",
        }
    ]


def test_title_omits_the_name_of_an_other_model(guest_client):
    ListingFactory(model=VehicleModelFactory(name="Otra línea", is_other=True))

    assert get_column(guest_client, "title") == ["Nissan 2021"]


def test_only_active_listings_are_listed(guest_client):
    for status in Listing.Status:
        ListingFactory(status=status)

    assert get_column(guest_client, "status") == ["active"]


def test_showroom_vehicle_is_listed_and_marked(guest_client):
    ListingFactory(is_in_showroom=True)

    assert get_column(guest_client, "is_in_showroom") == [True]


def test_is_favourite_belongs_to_the_viewer(create_client):
    favourite = Favourite.objects.create(user=UserFactory(), listing=ListingFactory())

    assert get_column(create_client(favourite.user), "is_favourite") == [True]
    assert get_column(create_client(UserFactory()), "is_favourite") == [False]


def test_repeated_filter_uses_the_new_value(guest_client):
    ListingFactory(year=2018)
    ListingFactory(year=2022)
    get_cards(guest_client, year_min=2015)

    assert get_column(guest_client, "year", year_min=2020) == [2022]


def test_price_rating_uses_references_of_the_exact_year(guest_client):
    PriceReferenceFactory(year=2021, median_price=45_000_000)
    ListingFactory(year=2021, km=0)
    ListingFactory(year=2022, km=0)

    assert get_column(guest_client, "price_rating", ordering="year") == ["good", None]


@pytest.mark.parametrize(
    ("query", "expected_years"),
    [
        ({"year_min": 2020}, [2020, 2024]),
        ({"year_max": 2020}, [2016, 2020]),
        ({"price_min": 50_000_000}, [2020, 2024]),
        ({"price_max": 50_000_000}, [2016, 2020]),
        ({"year_min": 2020, "price_max": 50_000_000}, [2020]),
        ({"year_min": 2024, "year_max": 2016}, []),
        ({"year_min": "", "search": ""}, [2016, 2020, 2024]),
    ],
)
def test_range_filters_include_their_bounds(guest_client, query, expected_years):
    for year, price in [(2016, 30_000_000), (2020, 50_000_000), (2024, 90_000_000)]:
        ListingFactory(year=year, asking_price=price)

    assert get_column(guest_client, "year", ordering="year", **query) == expected_years


@pytest.mark.parametrize("name", ["make_id", "model_id", "city_id", "vehicle_type"])
def test_equality_filter_keeps_only_matching_listings(guest_client, name):
    ListingFactory()
    listing = ListingFactory(
        model=VehicleModelFactory(make__name="Yamaha", name="XTZ 125", vehicle_type="motorcycle"),
        city=CityFactory(code="41001", name="Neiva"),
    )

    titles = get_column(guest_client, "title", **{name: getattr(listing, name)})

    assert titles == ["Yamaha XTZ 125 2021"]


@pytest.mark.parametrize(
    ("ordering", "expected_years"),
    [
        ("", [2020, 2016, 2024]),
        ("published_at", [2024, 2016, 2020]),
        ("asking_price", [2016, 2024, 2020]),
        ("-asking_price", [2020, 2024, 2016]),
        ("year", [2016, 2020, 2024]),
        ("-year", [2024, 2020, 2016]),
        ("km", [2020, 2024, 2016]),
        ("-km", [2016, 2024, 2020]),
    ],
)
def test_ordering(guest_client, ordering, expected_years):
    ListingFactory(year=2024, asking_price=50_000_000, km=20_000)
    ListingFactory(year=2016, asking_price=30_000_000, km=90_000)
    ListingFactory(year=2020, asking_price=90_000_000, km=10_000)

    assert get_column(guest_client, "year", ordering=ordering) == expected_years


@pytest.mark.parametrize("ordering", ["-published_at", "asking_price", "-year", "km"])
def test_pages_neither_skip_nor_repeat_tied_rows(guest_client, ordering):
    listings = ListingFactory.create_batch(
        45, seller=UserFactory(), published_at=datetime(2026, 5, 1, tzinfo=UTC)
    )

    listed_ids, url = [], f"/listings?ordering={ordering}"
    while url:
        page = guest_client.get(url).json()
        listed_ids += [card["id"] for card in page["results"]]
        url = page["next"]

    assert sorted(listed_ids) == sorted(str(listing.id) for listing in listings)


@pytest.mark.parametrize("listing_count", [1, 10])
def test_page_takes_one_query(guest_client, django_assert_num_queries, listing_count):
    PriceReferenceFactory()
    ListingFactory.create_batch(listing_count)

    with django_assert_num_queries(1):
        guest_client.get("/listings")


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("price_max", "150.000", "invalid"),
        ("price_min", "-1", "invalid"),
        ("price_min", "9" * 30, "max_value"),
        ("make_id", "nissan", "invalid"),
        ("year_min", "99999", "max_value"),
        ("vehicle_type", "boat", "invalid_choice"),
        ("ordering", "plate", "invalid_choice"),
        ("ordering", "year,km", "invalid_choice"),
        ("search", "a" * 81, "max_length"),
        ("search", "a\0b", "null_characters_not_allowed"),
        ("cursor", "garbage", "invalid_cursor"),
    ],
)
def test_invalid_parameter_is_named_in_a_400(guest_client, name, value, expected_code):
    response = guest_client.get("/listings", {name: value})

    assert get_error(response) == (400, expected_code, name)
