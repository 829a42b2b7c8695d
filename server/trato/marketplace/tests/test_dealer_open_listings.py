from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from trato.accounts.tests.factories import DealerFactory
from trato.marketplace.tests.dealer_factories import DealerOfferFactory, OptedInListingFactory

pytestmark = pytest.mark.django_db

URL = "/dealer/open-listings"


@pytest.fixture
def dealer():
    return DealerFactory()


@pytest.fixture
def dealer_client(create_client, dealer):
    return create_client(dealer)


def get_rows(client, *listings):
    return client.get(URL, {"id": [listing.id for listing in listings]}).json()["results"]


@pytest.mark.parametrize("status", ["active", "paused"])
def test_only_the_requested_open_listing_is_returned(dealer_client, status):
    listing, _ = OptedInListingFactory.create_batch(2, status=status)

    assert get_rows(dealer_client, listing) == [{"id": str(listing.id), "firm_offer": None}]


@pytest.mark.parametrize(
    "fields",
    [{"dealer_offers_enabled": False}, {"status": "offerAccepted"}, {"is_in_showroom": True}],
)
def test_closed_listing_is_left_out(dealer_client, fields):
    assert get_rows(dealer_client, OptedInListingFactory(**fields)) == []


def test_own_listing_is_left_out(dealer_client, dealer):
    assert get_rows(dealer_client, OptedInListingFactory(seller=dealer)) == []


def test_row_has_a_colleagues_open_offer(dealer_client, dealer):
    offer = DealerOfferFactory(author__partner=dealer.partner, amount=35_000_000)

    assert get_rows(dealer_client, offer.listing)[0]["firm_offer"] == {
        "id": str(offer.id),
        "amount": 35_000_000,
        "valid_until": offer.valid_until.isoformat(),
    }


def test_row_hides_a_competitors_offer(dealer_client):
    assert get_rows(dealer_client, DealerOfferFactory().listing)[0]["firm_offer"] is None


def test_overdue_offer_is_not_open(dealer_client, dealer):
    offer = DealerOfferFactory(author=dealer, valid_until=timezone.localdate() - timedelta(days=1))

    assert get_rows(dealer_client, offer.listing)[0]["firm_offer"] is None


@pytest.mark.parametrize("listing_ids", [[], ["kicks"], [uuid4() for _ in range(51)]])
def test_invalid_ids_are_refused(dealer_client, listing_ids):
    assert dealer_client.get(URL, {"id": listing_ids}).status_code == 400


@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(dealer_client, dealer, django_assert_num_queries, row_count):
    offers = DealerOfferFactory.create_batch(row_count, author=dealer)

    with django_assert_num_queries(3):
        get_rows(dealer_client, *(offer.listing for offer in offers))
