"""Accept, decline and withdraw."""

import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Introduction, Listing
from trato.marketplace.services.bids import withdraw_bid
from trato.marketplace.tests.factories import ListingFactory, create_bid

pytestmark = pytest.mark.django_db


@pytest.fixture
def listing():
    return ListingFactory()


@pytest.fixture
def seller_client(create_client, listing):
    return create_client(listing.seller)


def list_bid_statuses(listing):
    return list(listing.bids.order_by("amount").values_list("status", flat=True))


def get_bid_summary(listing):
    listing.refresh_from_db()
    return listing.top_bid_amount, listing.bid_count


def test_accept_declines_other_bids(listing, seller_client):
    create_bid(listing, 30_000_000)
    bid = create_bid(listing, 31_000_000)

    seller_client.post(f"/bids/{bid.id}/accept")

    assert list_bid_statuses(listing) == ["declined", "accepted"]


def test_accept_sets_the_listing_offer_accepted(listing, seller_client):
    response = seller_client.post(f"/bids/{create_bid(listing).id}/accept")

    assert response.json()["listing"]["status"] == "offerAccepted"


def test_accept_returns_a_pending_introduction(listing, seller_client):
    bid = create_bid(listing, 30_000_000, UserFactory(full_name="Andrés Muñoz"))

    introduction = seller_client.post(f"/bids/{bid.id}/accept").json()

    assert (introduction["status"], introduction["amount"]) == ("pending", 30_000_000)
    assert introduction["buyer"]["full_name"] == "Andrés Muñoz"


def test_outbid_bid_can_be_accepted(listing, seller_client):
    bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000)

    seller_client.post(f"/bids/{bid.id}/accept")

    assert list_bid_statuses(listing) == ["accepted", "declined"]


def test_bid_on_a_paused_listing_can_be_accepted(listing, seller_client):
    bid = create_bid(listing)
    Listing.objects.filter(id=listing.id).update(status="paused")

    assert seller_client.post(f"/bids/{bid.id}/accept").status_code == 200


def test_repeated_accept_returns_the_first_introduction(listing, seller_client):
    bid = create_bid(listing)
    first_id = seller_client.post(f"/bids/{bid.id}/accept").json()["id"]

    second_id = seller_client.post(f"/bids/{bid.id}/accept").json()["id"]

    assert second_id == first_id
    assert Introduction.objects.count() == 1


def test_second_bid_cannot_be_accepted(listing, seller_client):
    first_bid, second_bid = create_bid(listing, 30_000_000), create_bid(listing, 31_000_000)
    seller_client.post(f"/bids/{first_bid.id}/accept")

    response = seller_client.post(f"/bids/{second_bid.id}/accept")

    assert get_error(response) == (409, "bid_not_open", None)


def test_withdrawn_bid_cannot_be_accepted(listing, seller_client):
    bid = create_bid(listing)
    withdraw_bid(bidder=bid.bidder, bid_id=bid.id)

    assert get_error(seller_client.post(f"/bids/{bid.id}/accept")) == (409, "bid_not_open", None)


def test_accept_cancels_a_consignment_request(listing, seller_client):
    listing.consignments.create()

    seller_client.post(f"/bids/{create_bid(listing).id}/accept")

    assert listing.consignments.get().status == "cancelled"


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_seller_action_is_not_found_for_the_bidder(listing, create_client, action):
    bid = create_bid(listing)

    assert create_client(bid.bidder).post(f"/bids/{bid.id}/{action}").status_code == 404


def test_decline_covers_all_open_bids_of_the_bidder(listing, seller_client):
    bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000)
    create_bid(listing, 32_000_000, bid.bidder)

    seller_client.post(f"/bids/{bid.id}/decline")

    assert list_bid_statuses(listing) == ["declined", "active", "declined"]


def test_decline_lowers_the_stored_top_bid(listing, seller_client):
    create_bid(listing, 30_000_000)

    seller_client.post(f"/bids/{create_bid(listing, 31_000_000).id}/decline")

    assert get_bid_summary(listing) == (30_000_000, 1)


def test_repeated_decline_spares_a_later_bid(listing, seller_client):
    bid = create_bid(listing, 30_000_000)
    seller_client.post(f"/bids/{bid.id}/decline")
    create_bid(listing, 31_000_000, bid.bidder)

    response = seller_client.post(f"/bids/{bid.id}/decline")

    assert response.status_code == 200
    assert list_bid_statuses(listing) == ["declined", "active"]


def test_withdraw_covers_all_open_bids_of_the_bidder(listing, create_client):
    bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000)
    create_bid(listing, 32_000_000, bid.bidder)

    create_client(bid.bidder).post(f"/bids/{bid.id}/withdraw")

    assert list_bid_statuses(listing) == ["withdrawn", "active", "withdrawn"]


def test_withdrawing_the_only_bid_resets_the_top_bid(listing, create_client):
    bid = create_bid(listing)

    create_client(bid.bidder).post(f"/bids/{bid.id}/withdraw")

    assert get_bid_summary(listing) == (0, 0)


def test_repeated_withdraw_succeeds(listing, create_client):
    bid = create_bid(listing)
    withdraw_bid(bidder=bid.bidder, bid_id=bid.id)

    response = create_client(bid.bidder).post(f"/bids/{bid.id}/withdraw")

    assert (response.status_code, response.json()["status"]) == (200, "withdrawn")


def test_accepted_bid_cannot_be_withdrawn(listing, seller_client, create_client):
    bid = create_bid(listing)
    seller_client.post(f"/bids/{bid.id}/accept")

    response = create_client(bid.bidder).post(f"/bids/{bid.id}/withdraw")

    assert get_error(response) == (409, "bid_not_open", None)


def test_withdraw_is_not_found_for_the_seller(listing, seller_client):
    assert seller_client.post(f"/bids/{create_bid(listing).id}/withdraw").status_code == 404
