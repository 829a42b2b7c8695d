"""The seller's inbox and the bidder's own list."""

import pytest

from trato.accounts.tests.factories import UserFactory
from trato.marketplace.services.acceptance import accept_bid
from trato.marketplace.services.bids import decline_bid
from trato.marketplace.tests.factories import ListingFactory, create_bid

pytestmark = pytest.mark.django_db


def list_rows(response, *field_names):
    return [tuple(row[name] for name in field_names) for row in response.json()["results"]]


def test_inbox_shows_the_highest_bid_of_each_bidder(create_client):
    listing = ListingFactory()
    first_bidder = create_bid(listing, 30_000_000).bidder
    create_bid(listing, 31_000_000)
    create_bid(listing, 32_000_000, first_bidder)

    response = create_client(listing.seller).get(f"/listings/{listing.id}/bids")

    assert list_rows(response, "bidder_number", "amount") == [(1, 32_000_000), (2, 31_000_000)]


def test_inbox_row_holds_no_identity(create_client):
    listing = ListingFactory()
    create_bid(listing)

    response = create_client(listing.seller).get(f"/listings/{listing.id}/bids")

    assert set(response.json()["results"][0]) == {
        "id",
        "bidder_number",
        "amount",
        "status",
        "created_at",
        "introduction_id",
        "introduction_status",
    }


def test_inbox_omits_declined_bids_while_the_listing_is_for_sale(create_client):
    listing = ListingFactory()
    decline_bid(seller=listing.seller, bid_id=create_bid(listing).id)

    response = create_client(listing.seller).get(f"/listings/{listing.id}/bids")

    assert response.json()["results"] == []


def test_inbox_shows_the_outcome_after_acceptance(create_client):
    listing = ListingFactory()
    create_bid(listing, 30_000_000)
    accept_bid(seller=listing.seller, bid_id=create_bid(listing, 31_000_000).id)

    response = create_client(listing.seller).get(f"/listings/{listing.id}/bids")

    assert list_rows(response, "bidder_number", "status") == [(2, "accepted"), (1, "declined")]


def test_inbox_is_not_found_for_a_bidder(create_client):
    bid = create_bid(ListingFactory())

    assert create_client(bid.bidder).get(f"/listings/{bid.listing_id}/bids").status_code == 404


def test_inbox_needs_a_session(guest_client):
    assert guest_client.get(f"/listings/{ListingFactory().id}/bids").status_code == 401


@pytest.mark.parametrize("row_count", [1, 10])
def test_inbox_query_count_is_constant(create_client, django_assert_num_queries, row_count):
    listing = ListingFactory()
    for index in range(row_count):
        create_bid(listing, 30_000_000 + index * 200_000)
    client = create_client(listing.seller)

    with django_assert_num_queries(3):
        client.get(f"/listings/{listing.id}/bids")


def test_own_list_shows_the_newest_bid_of_each_listing(create_client):
    bidder, listing = UserFactory(), ListingFactory()
    create_bid(listing, 30_000_000, bidder)
    create_bid(ListingFactory(), 20_000_000, bidder)
    create_bid(listing, 31_000_000, bidder)
    create_bid(listing, 32_000_000)

    response = create_client(bidder).get("/me/bids")

    assert list_rows(response, "amount", "status") == [
        (31_000_000, "outbid"),
        (20_000_000, "active"),
    ]


def test_own_list_shows_an_accepted_bid_in_place_of_a_newer_one(create_client):
    listing = ListingFactory()
    bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000, bid.bidder)
    introduction = accept_bid(seller=listing.seller, bid_id=bid.id)

    response = create_client(bid.bidder).get("/me/bids")

    assert list_rows(response, "amount", "introduction_id") == [(30_000_000, str(introduction.id))]


def test_own_list_holds_no_seller_identity_or_plate(create_client):
    listing = ListingFactory()
    seller = listing.seller

    body = create_client(create_bid(listing).bidder).get("/me/bids").content.decode()

    private_values = [str(seller.id), seller.full_name, seller.phone, seller.email, listing.plate]
    assert [value for value in private_values if value in body] == []


@pytest.mark.parametrize("row_count", [1, 10])
def test_own_list_query_count_is_constant(create_client, django_assert_num_queries, row_count):
    bidder = UserFactory()
    for listing in ListingFactory.create_batch(row_count):
        create_bid(listing, bidder=bidder)
    client = create_client(bidder)

    with django_assert_num_queries(2):
        client.get("/me/bids")
