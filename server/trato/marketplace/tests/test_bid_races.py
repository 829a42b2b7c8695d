from functools import partial

import pytest

from tests.helpers import run_concurrently
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)

pytestmark = pytest.mark.django_db(transaction=True)


def list_status_codes(requests):
    return sorted(response.status_code for response in run_concurrently(requests))


def test_one_of_eight_equal_bids_wins(create_client):
    listing = ListingFactory()
    requests = [
        partial(create_client(bidder).post, f"/listings/{listing.id}/bids", {"amount": 30_000_000})
        for bidder in UserFactory.create_batch(8)
    ]

    assert list_status_codes(requests) == [201, 400, 400, 400, 400, 400, 400, 400]
    assert listing.bids.count() == 1


def test_one_of_two_accepts_wins(create_client):
    listing = ListingFactory()
    requests = [
        partial(create_client(listing.seller).post, f"/bids/{bid.id}/accept")
        for bid in (create_bid(listing, 30_000_000), create_bid(listing, 31_000_000))
    ]

    assert list_status_codes(requests) == [200, 409]
    assert listing.introductions.count() == 1


def test_one_of_accept_and_withdraw_wins(create_client):
    bid = create_bid(ListingFactory())
    requests = [
        partial(create_client(bid.listing.seller).post, f"/bids/{bid.id}/accept"),
        partial(create_client(bid.bidder).post, f"/bids/{bid.id}/withdraw"),
    ]

    assert list_status_codes(requests) == [200, 409]


def test_one_of_close_and_fail_wins(create_client):
    introduction = create_accepted_bid_introduction()
    requests = [
        partial(create_client(introduction.seller).post, f"/introductions/{introduction.id}/close"),
        partial(create_client(introduction.buyer).post, f"/introductions/{introduction.id}/fail"),
    ]

    assert list_status_codes(requests) == [200, 409]
