import pytest

from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.marketplace.tests.dealer_factories import (
    DealerOfferFactory,
    EligibleListingFactory,
    OptedInListingFactory,
)
from trato.pricing.models import PriceReference

pytestmark = pytest.mark.django_db


@pytest.fixture
def dealer():
    return DealerFactory()


@pytest.fixture
def dealer_client(create_client, dealer):
    return create_client(dealer)


def get_rows(client, **query):
    return client.get("/dealer/listings", query).json()["results"]


def test_dealer_sees_active_and_paused_opted_in_listings(dealer_client):
    OptedInListingFactory(year=2020)
    OptedInListingFactory(year=2021, status="paused")
    OptedInListingFactory(year=2022, status="offerAccepted")
    OptedInListingFactory(year=2023, is_in_showroom=True)
    EligibleListingFactory(year=2024)

    assert sorted(row["year"] for row in get_rows(dealer_client)) == [2020, 2021]


def test_dealer_does_not_see_own_listing(dealer_client, dealer):
    OptedInListingFactory(seller=dealer)

    assert get_rows(dealer_client) == []


def test_explore_filters_apply(dealer_client):
    OptedInListingFactory(year=2018)
    OptedInListingFactory(year=2022)

    assert [row["year"] for row in get_rows(dealer_client, year_min=2020)] == [2022]


def test_row_has_guide_price(dealer_client):
    model = OptedInListingFactory(year=2021, km=0).model
    PriceReference.objects.create(
        model=model, year=2021, source="Guía", median_price=60_000_000, updated_at="2026-01-01"
    )

    assert get_rows(dealer_client)[0]["guide_price"] == 60_000_000


def test_row_has_firms_open_offer(dealer_client, dealer):
    offer = DealerOfferFactory(author__partner=dealer.partner, amount=35_000_000)

    assert get_rows(dealer_client)[0]["firm_offer"] == {
        "id": str(offer.id),
        "amount": 35_000_000,
        "valid_until": offer.valid_until.isoformat(),
    }


def test_row_hides_seller_and_competitors_offer(dealer_client):
    offer = DealerOfferFactory(amount=35_123_456)
    seller = offer.listing.seller

    body = dealer_client.get("/dealer/listings").content.decode()

    private_values = ["35123456", offer.listing.plate, str(seller.id), seller.full_name]
    assert [value for value in private_values if value in body] == []


def test_listings_require_dealer_role(create_client):
    assert create_client(UserFactory()).get("/dealer/listings").status_code == 403


@pytest.mark.parametrize(
    ("listing_factory", "user_factory", "expected_status"),
    [
        (OptedInListingFactory, DealerFactory, 200),
        (OptedInListingFactory, UserFactory, 404),
        (EligibleListingFactory, DealerFactory, 404),
    ],
)
def test_paused_listing_detail_is_open_to_dealers_after_opt_in(
    create_client, listing_factory, user_factory, expected_status
):
    listing = listing_factory(status="paused")

    response = create_client(user_factory()).get(f"/listings/{listing.id}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(dealer_client, dealer, django_assert_num_queries, row_count):
    DealerOfferFactory.create_batch(row_count, author=dealer)

    with django_assert_num_queries(2):
        get_rows(dealer_client)
