"""Fifty bidders on one listing, while the seller decides and a bidder deletes their account."""

from functools import partial

import pytest

from tests.faults.invariants import assert_marketplace_invariants
from tests.helpers import get_error, run_in_thread_pool
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import ListingFactory, create_bid

pytestmark = pytest.mark.django_db(transaction=True)

# A deadlock or a lock timeout would be a 503 `service_unavailable`.
EXPECTED_ERROR_CODES = {
    "bid_below_minimum",
    "bid_not_open",
    "listing_not_open",
    "authentication_failed",
}


@pytest.fixture
def listing():
    return ListingFactory()


@pytest.fixture
def early_bids(listing):
    return [create_bid(listing, 10_000_000 + index * 1_000_000) for index in range(5)]


@pytest.fixture
def requests(listing, early_bids, create_client):
    """Fifty rising bids, mixed with three declines and the deletion of the last early bidder."""
    bidders = UserFactory.create_batch(45)
    for index, bid in enumerate(early_bids):
        bidders.insert(5 + index * 6, bid.bidder)
    requests = [
        partial(
            create_client(bidder).post,
            f"/listings/{listing.id}/bids",
            {"amount": 20_000_000 + index * 500_000},
        )
        for index, bidder in enumerate(bidders)
    ]
    # Each decline and the deletion run beside their bidder's second bid.
    requests.insert(29, partial(create_client(early_bids[4].bidder).delete, "/me"))
    for index in (2, 1, 0):
        decline_path = f"/bids/{early_bids[index].id}/decline"
        requests.insert(5 + index * 6, partial(create_client(listing.seller).post, decline_path))
    return requests


def run_requests(requests):
    responses = run_in_thread_pool(requests)
    error_codes = {get_error(response)[1] for response in responses if response.status_code >= 400}
    assert error_codes <= EXPECTED_ERROR_CODES
    return responses


def test_stored_summary_equals_a_recount(listing, requests):
    responses = run_requests(requests)

    assert_marketplace_invariants()
    listing.refresh_from_db()
    assert listing.top_bid_amount == 44_500_000
    assert listing.bids.count() == 5 + sum(response.status_code == 201 for response in responses)


def test_acceptance_leaves_one_introduction_and_no_open_bid(
    listing, early_bids, requests, create_client
):
    accept_path = f"/bids/{early_bids[3].id}/accept"
    requests.insert(33, partial(create_client(listing.seller).post, accept_path))

    run_requests(requests)

    assert_marketplace_invariants()
    listing.refresh_from_db()
    assert (listing.status, listing.bid_count) == ("offerAccepted", 0)
    assert listing.introductions.get().bid == early_bids[3]


@pytest.mark.parametrize("index", [29, 32, 35], ids=["before", "beside", "after"])
def test_accepting_a_deleted_bidder_leaves_no_open_introduction(
    listing, early_bids, requests, create_client, index
):
    accept_path = f"/bids/{early_bids[4].id}/accept"
    requests.insert(index, partial(create_client(listing.seller).post, accept_path))

    run_requests(requests)

    assert_marketplace_invariants()
    assert not listing.introductions.exclude(status="failed").exists()
