from datetime import UTC, date, datetime
from functools import partial

import pytest

from tests.helpers import get_error, run_concurrently
from trato.marketplace.models import DealerOffer, Introduction
from trato.marketplace.tasks.dealer_offers import expire_overdue_dealer_offers
from trato.marketplace.tests.dealer_factories import DealerOfferFactory, OptedInListingFactory
from trato.marketplace.tests.factories import create_bid

pytestmark = pytest.mark.django_db

VALID_UNTIL = date(2026, 3, 10)
LAST_VALID_SECOND = datetime(2026, 3, 11, 4, 59, 59, tzinfo=UTC)
FIRST_EXPIRED_SECOND = datetime(2026, 3, 11, 5, 0, 0, tzinfo=UTC)
EXPIRY_CASES = [(LAST_VALID_SECOND, "open"), (FIRST_EXPIRED_SECOND, "expired")]


@pytest.fixture
def listing():
    return OptedInListingFactory()


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


def get_offers(client, listing):
    return client.get(f"/listings/{listing.id}/dealer-offers").json()["results"]


def test_seller_sees_firm_names_highest_offer_first(seller_client, listing):
    DealerOfferFactory(listing=listing, amount=33_000_000, author__partner__name="Autos Sur")
    DealerOfferFactory(listing=listing, amount=36_000_000, author__partner__name="Autos Norte")

    offers = get_offers(seller_client, listing)

    assert [offer["partner_name"] for offer in offers] == ["Autos Norte", "Autos Sur"]


def test_seller_sees_only_latest_offer_of_each_firm(seller_client, listing):
    replaced_offer = DealerOfferFactory(listing=listing, amount=38_000_000, status="expired")
    DealerOfferFactory(listing=listing, amount=36_000_000, author=replaced_offer.author)

    offers = get_offers(seller_client, listing)

    assert [offer["amount"] for offer in offers] == [36_000_000]


def test_dealer_cannot_list_offers_of_listing(create_client):
    offer = DealerOfferFactory()

    response = create_client(offer.author).get(f"/listings/{offer.listing_id}/dealer-offers")

    assert response.status_code == 404


@pytest.mark.parametrize("row_count", [1, 10])
def test_offers_query_count_is_constant(
    seller_client, listing, django_assert_num_queries, row_count
):
    DealerOfferFactory.create_batch(row_count, listing=listing)

    with django_assert_num_queries(3):
        get_offers(seller_client, listing)


@pytest.mark.parametrize(("now", "expected_status"), EXPIRY_CASES)
def test_offer_expires_on_read_at_bogota_midnight(
    seller_client, listing, time_machine, now, expected_status
):
    DealerOfferFactory(listing=listing, valid_until=VALID_UNTIL)
    time_machine.move_to(now, tick=False)

    offers = get_offers(seller_client, listing)

    assert offers[0]["status"] == expected_status


@pytest.mark.parametrize(("now", "expected_status"), EXPIRY_CASES)
def test_task_stores_expiry_at_bogota_midnight(time_machine, now, expected_status):
    DealerOfferFactory(valid_until=VALID_UNTIL)
    time_machine.move_to(now, tick=False)

    expire_overdue_dealer_offers()

    assert DealerOffer.objects.get().status == expected_status


def test_choosing_overdue_offer_is_refused_before_task_runs(seller_client, listing, time_machine):
    offer = DealerOfferFactory(listing=listing, valid_until=VALID_UNTIL)
    time_machine.move_to(FIRST_EXPIRED_SECOND, tick=False)

    response = seller_client.post(f"/dealer-offers/{offer.id}/choose")

    assert get_error(response) == (409, "dealer_offer_expired", None)


def test_choosing_offer_expires_other_offers(seller_client, listing):
    offer = DealerOfferFactory(listing=listing, amount=36_000_000)
    DealerOfferFactory(listing=listing, amount=33_000_000)

    seller_client.post(f"/dealer-offers/{offer.id}/choose")

    assert [row["status"] for row in get_offers(seller_client, listing)] == ["chosen", "expired"]


def test_choosing_offer_declines_bids(seller_client, listing):
    offer, bid = DealerOfferFactory(listing=listing), create_bid(listing)

    seller_client.post(f"/dealer-offers/{offer.id}/choose")

    bid.refresh_from_db()
    assert (bid.status, bid.listing.status) == ("declined", "offerAccepted")


def test_choosing_offer_introduces_its_author_as_buyer(seller_client, listing):
    offer = DealerOfferFactory(listing=listing, amount=36_000_000)

    response = seller_client.post(f"/dealer-offers/{offer.id}/choose")

    introduction = Introduction.objects.get(id=response.json()["id"])
    assert (introduction.buyer, introduction.amount) == (offer.author, 36_000_000)


def test_choosing_offer_notifies_each_author(seller_client, listing, sent_notifications):
    offer, other_offer = DealerOfferFactory.create_batch(2, listing=listing)

    seller_client.post(f"/dealer-offers/{offer.id}/choose")

    assert {n.user_id: n.title for n in sent_notifications} == {
        offer.author_id: "¡Aceptaron tu oferta!",
        other_offer.author_id: "Tu oferta no fue elegida",
    }


def test_repeated_choice_returns_first_introduction(seller_client, listing):
    offer = DealerOfferFactory(listing=listing)

    responses = [seller_client.post(f"/dealer-offers/{offer.id}/choose") for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


def test_only_seller_can_choose(create_client):
    offer = DealerOfferFactory()

    response = create_client(offer.author).post(f"/dealer-offers/{offer.id}/choose")

    assert response.status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_choice_and_bid_acceptance_yield_one_introduction(create_client, listing):
    offer, bid = DealerOfferFactory(listing=listing), create_bid(listing)
    paths = [f"/dealer-offers/{offer.id}/choose", f"/bids/{bid.id}/accept"]

    responses = run_concurrently([partial(create_client(listing.seller).post, p) for p in paths])

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert Introduction.objects.count() == 1
