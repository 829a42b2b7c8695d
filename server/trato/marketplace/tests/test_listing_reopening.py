import pytest

from tests.helpers import get_error
from trato.marketplace.services.acceptance import accept_bid
from trato.marketplace.services.introductions import fail_introduction, reopen_listing
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def listing():
    return ListingFactory()


@pytest.fixture
def declined_bid(listing):
    return create_bid(listing, 20_000_000)


@pytest.fixture
def failed_introduction(listing, declined_bid):
    introduction = create_accepted_bid_introduction(listing)
    fail_introduction(user=introduction.buyer, introduction_id=introduction.id)
    return introduction


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


def test_failed_introduction_offers_reopening(failed_introduction, seller_client):
    response = seller_client.get(f"/introductions/{failed_introduction.id}")

    assert response.json()["is_listing_reopenable"] is True


def test_reopen_sets_the_listing_active_with_no_bids(listing, failed_introduction, seller_client):
    body = seller_client.post(f"/listings/{listing.id}/reopen").json()

    assert (body["status"], body["top_bid_amount"], body["bid_count"]) == ("active", 0, 0)


def test_earlier_bids_stay_declined(listing, declined_bid, failed_introduction):
    reopen_listing(seller=listing.seller, listing_id=listing.id)

    declined_bid.refresh_from_db()
    assert declined_bid.status == "declined"


def test_repeated_reopen_notifies_the_declined_bidders_once(
    listing, declined_bid, failed_introduction, sent_notifications
):
    reopen_listing(seller=listing.seller, listing_id=listing.id)
    reopen_listing(seller=listing.seller, listing_id=listing.id)

    assert [(record.user_id, record.title) for record in sent_notifications] == [
        (declined_bid.bidder_id, "Volvió a estar en venta")
    ]


def test_same_buyer_can_be_introduced_again(listing, failed_introduction):
    reopen_listing(seller=listing.seller, listing_id=listing.id)
    bid = create_bid(listing, 30_000_000, failed_introduction.buyer)

    introduction = accept_bid(seller=listing.seller, bid_id=bid.id)

    assert introduction.id != failed_introduction.id


def test_old_failure_offers_no_reopening_during_a_new_introduction(
    listing, failed_introduction, seller_client
):
    reopen_listing(seller=listing.seller, listing_id=listing.id)
    create_accepted_bid_introduction(listing)

    response = seller_client.get(f"/introductions/{failed_introduction.id}")

    assert response.json()["is_listing_reopenable"] is False


def test_reopen_is_refused_during_an_open_introduction(listing, seller_client):
    create_accepted_bid_introduction(listing)

    response = seller_client.post(f"/listings/{listing.id}/reopen")

    assert get_error(response) == (409, "introduction_open", None)


@pytest.mark.parametrize("status", ["draft", "paused", "sold", "withdrawn"])
def test_reopen_is_refused_in_other_statuses(create_client, status):
    listing = ListingFactory(status=status)

    response = create_client(listing.seller).post(f"/listings/{listing.id}/reopen")

    assert get_error(response) == (409, "stale_status", None)


def test_reopen_is_not_found_for_the_buyer(listing, failed_introduction, create_client):
    response = create_client(failed_introduction.buyer).post(f"/listings/{listing.id}/reopen")

    assert response.status_code == 404
