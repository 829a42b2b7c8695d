from datetime import date

import pytest

from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Listing
from trato.marketplace.tests.factories import ListingFactory, PhotoFactory, create_bid
from trato.pricing.tests.factories import PriceReferenceFactory

pytestmark = pytest.mark.django_db


def get_detail(client, listing):
    return client.get(f"/listings/{listing.id}").json()


def test_detail_identifies_neither_seller_nor_bidder(create_client):
    listing = ListingFactory(plate="QWE789")
    PhotoFactory(listing=listing, owner=listing.seller)
    users = [listing.seller, create_bid(listing).bidder]

    body = create_client(UserFactory()).get(f"/listings/{listing.id}").content.decode()

    private_values = [
        str(value)
        for user in users
        for value in (user.id, user.full_name, user.phone, user.email, user.id_number)
    ]
    assert "Nissan Kicks 2021" in body
    assert [value for value in [*private_values, "QWE"] if value in body] == []


@pytest.mark.parametrize(("plate", "expected_digit"), [("ABC127", "7"), ("ABC12D", "2")])
def test_plate_last_digit(guest_client, plate, expected_digit):
    listing = ListingFactory(plate=plate)

    assert get_detail(guest_client, listing)["plate_last_digit"] == expected_digit


def test_photos_follow_their_position(guest_client):
    listing = ListingFactory()
    PhotoFactory(listing=listing, position=1, image="photos/back.webp")
    PhotoFactory(listing=listing, position=0, image="photos/front.webp")

    assert [photo["url"] for photo in get_detail(guest_client, listing)["photos"]] == [
        "http://testserver/media/photos/front.webp",
        "http://testserver/media/photos/back.webp",
    ]


def test_bid_limits_follow_the_top_bid_and_the_asking_price(guest_client):
    listing = ListingFactory(asking_price=40_000_000)
    create_bid(listing, 30_000_000)

    detail = get_detail(guest_client, listing)

    assert (detail["min_bid_amount"], detail["max_bid_amount"]) == (30_100_001, 60_000_000)


def test_undeclared_papers_are_null(guest_client):
    listing = ListingFactory(has_lien=False, soat_expires_on=date(2027, 3, 1))

    assert get_detail(guest_client, listing)["legal_declaration"] == {
        "has_lien": False,
        "has_unpaid_fines": None,
        "has_unpaid_taxes": None,
        "soat_expires_on": "2027-03-01",
        "roadworthiness_expires_on": None,
    }


def test_price_is_rated_against_the_guide(guest_client):
    listing = ListingFactory(asking_price=40_000_000, km=0)
    PriceReferenceFactory(median_price=60_000_000)

    detail = get_detail(guest_client, listing)

    assert detail["price_rating"] == "suspicious"
    assert detail["guide_prices"] == {
        "fast": 55_200_000,
        "balanced": 60_000_000,
        "patient": 63_600_000,
    }


def test_no_reference_gives_no_rating(guest_client):
    detail = get_detail(guest_client, ListingFactory())

    assert (detail["price_rating"], detail["guide_prices"]) == (None, None)


def test_is_owner_is_true_for_the_seller_only(create_client, guest_client):
    listing = ListingFactory()
    clients = [create_client(listing.seller), create_client(UserFactory()), guest_client]

    assert [get_detail(client, listing)["is_owner"] for client in clients] == [True, False, False]


def test_own_bid_amount_is_the_viewers_highest_open_bid(create_client, guest_client):
    listing = ListingFactory()
    bidder = create_bid(listing, 30_000_000).bidder
    create_bid(listing, 31_000_000, bidder=bidder)
    create_bid(listing, 32_000_000)

    assert get_detail(create_client(bidder), listing)["own_bid_amount"] == 31_000_000
    assert get_detail(guest_client, listing)["own_bid_amount"] is None


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [
        ("active", 200),
        ("offerAccepted", 200),
        ("sold", 200),
        ("paused", 404),
        ("draft", 404),
        ("withdrawn", 404),
    ],
)
def test_visibility_to_a_guest(guest_client, status, expected_status_code):
    listing = ListingFactory(status=status)

    assert guest_client.get(f"/listings/{listing.id}").status_code == expected_status_code


def test_paused_listing_is_visible_to_its_seller_and_bidders_only(create_client):
    listing = ListingFactory()
    viewers = [listing.seller, create_bid(listing).bidder, UserFactory()]
    Listing.objects.update(status=Listing.Status.PAUSED)

    responses = [create_client(viewer).get(f"/listings/{listing.id}") for viewer in viewers]

    assert [response.status_code for response in responses] == [200, 200, 404]


@pytest.mark.parametrize("photo_count", [1, 10])
def test_detail_takes_two_queries(guest_client, django_assert_num_queries, photo_count):
    listing = ListingFactory()
    PhotoFactory.create_batch(photo_count, listing=listing, owner=listing.seller)

    with django_assert_num_queries(2):
        get_detail(guest_client, listing)
