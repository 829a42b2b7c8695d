import pytest
from django.utils import timezone

from tests.helpers import get_error
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.services.bids import withdraw_bid
from trato.marketplace.tests.factories import ListingFactory, create_bid

pytestmark = pytest.mark.django_db


@pytest.fixture
def post_bid(create_client):
    def post_amount(listing, amount, bidder=None):
        client = create_client(bidder or UserFactory())
        return client.post(f"/listings/{listing.id}/bids", {"amount": amount})

    return post_amount


def create_listing_with_top_bid(top_bid_amount):
    listing = ListingFactory(asking_price=40_000_000)
    if top_bid_amount:
        create_bid(listing, top_bid_amount)
    return listing


@pytest.mark.parametrize(
    ("top_bid_amount", "amount"),
    [(None, 100_001), (30_000_000, 30_100_001), (30_000_000, 60_000_000)],
)
def test_amount_within_the_limits_is_accepted(post_bid, top_bid_amount, amount):
    response = post_bid(create_listing_with_top_bid(top_bid_amount), amount)

    assert (response.status_code, response.json()["amount"]) == (201, amount)


@pytest.mark.parametrize(
    ("top_bid_amount", "amount", "expected_code"),
    [
        (None, 100_000, "bid_below_minimum"),
        (30_000_000, 30_050_000, "bid_below_minimum"),
        (30_000_000, 30_100_000, "bid_below_minimum"),
        (30_000_000, 60_000_001, "bid_above_maximum"),
        (59_900_000, 60_000_000, "bid_limit_reached"),
        (59_900_000, 60_000_001, "bid_limit_reached"),
    ],
)
def test_amount_outside_the_limits_is_rejected(post_bid, top_bid_amount, amount, expected_code):
    response = post_bid(create_listing_with_top_bid(top_bid_amount), amount)

    assert get_error(response) == (400, expected_code, "amount")


def test_amount_beyond_32_bits_is_stored_exactly(post_bid):
    listing = ListingFactory(asking_price=1_500_000_000)

    post_bid(listing, 2_250_000_000)

    assert listing.bids.get().amount == 2_250_000_000


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("150.000", "invalid"),
        (30_000_000.5, "invalid"),
        (True, "invalid"),
        (None, "null"),
        (-1, "min_value"),
        (10**30, "max_value"),
    ],
)
def test_malformed_amount_is_rejected(post_bid, amount, expected_code):
    assert get_error(post_bid(ListingFactory(), amount)) == (400, expected_code, "amount")


def test_response_has_the_next_bid_limits(post_bid):
    listing = post_bid(ListingFactory(asking_price=40_000_000), 30_000_000).json()["listing"]

    assert (listing["min_bid_amount"], listing["max_bid_amount"]) == (30_100_001, 60_000_000)


def test_higher_bid_marks_the_previous_top_bid_outbid():
    listing = ListingFactory()
    previous_bid = create_bid(listing, 30_000_000)

    create_bid(listing, 31_000_000)

    previous_bid.refresh_from_db()
    assert previous_bid.status == "outbid"


def test_listing_stores_the_top_bid_and_count():
    listing = ListingFactory()
    create_bid(listing, 30_000_000)

    create_bid(listing, 31_000_000)

    assert (listing.top_bid_amount, listing.bid_count) == (31_000_000, 2)


def test_repeated_amount_returns_the_first_bid(post_bid):
    listing = ListingFactory()
    first_bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000)

    response = post_bid(listing, 30_000_000, first_bid.bidder)

    assert response.json()["id"] == str(first_bid.id)
    assert listing.bids.count() == 2


def test_bidder_number_is_assigned_at_the_first_bid():
    listing = ListingFactory()
    first_bid = create_bid(listing, 30_000_000)
    second_bid = create_bid(listing, 31_000_000)
    withdraw_bid(bidder=first_bid.bidder, bid_id=first_bid.id)

    third_bid = create_bid(listing, 32_000_000, first_bid.bidder)

    assert [bid.bidder_number for bid in (first_bid, second_bid, third_bid)] == [1, 2, 1]


def test_bidder_number_restarts_on_each_listing():
    listing = ListingFactory()
    create_bid(listing, 30_000_000)
    bidder = create_bid(listing, 31_000_000).bidder

    assert create_bid(ListingFactory(), bidder=bidder).bidder_number == 1


def test_guest_cannot_bid(guest_client):
    response = guest_client.post(f"/listings/{ListingFactory().id}/bids", {"amount": 30_000_000})

    assert response.status_code == 401


def test_seller_cannot_bid(post_bid):
    listing = ListingFactory()

    assert get_error(post_bid(listing, 30_000_000, listing.seller)) == (403, "own_listing", None)


def test_suspended_user_cannot_bid(post_bid):
    response = post_bid(ListingFactory(), 30_000_000, UserFactory(suspended_at=timezone.now()))

    assert get_error(response) == (403, "account_suspended", None)


def test_incomplete_profile_cannot_bid(post_bid):
    response = post_bid(ListingFactory(), 30_000_000, UserFactory(privacy_accepted_at=None))

    assert get_error(response) == (403, "profile_incomplete", None)


@pytest.mark.parametrize("status", ["paused", "offerAccepted", "sold", "withdrawn"])
def test_inactive_listing_takes_no_bids(post_bid, status):
    response = post_bid(ListingFactory(status=status), 30_000_000)

    assert get_error(response) == (409, "listing_not_open", None)


def test_showroom_listing_takes_no_bids(post_bid):
    response = post_bid(ListingFactory(is_in_showroom=True), 30_000_000)

    assert get_error(response) == (409, "listing_not_open", None)


def test_draft_is_not_found(post_bid):
    listing = ListingFactory(status="draft", published_at=None)

    assert post_bid(listing, 30_000_000).status_code == 404


def test_bids_are_rate_limited(post_bid, settings, time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "bid": (1, 3600)}
    listing, bidder = ListingFactory(), UserFactory()
    post_bid(listing, 30_000_000, bidder)

    assert post_bid(listing, 31_000_000, bidder).status_code == 429
