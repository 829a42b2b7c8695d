from unittest import mock

import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import DealerFactory, OperatorFactory, UserFactory
from trato.marketplace.tests.dealer_factories import ApprovedConsignmentFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def client(listing, create_client):
    return create_client(listing.seller)


def test_pause_keeps_bids(listing, client):
    create_bid(listing)

    body = client.post(f"/me/listings/{listing.id}/pause").json()

    assert (body["status"], body["bid_count"]) == ("paused", 1)


def test_pause_refreshes_lists_of_bidders(listing, client):
    bid = create_bid(listing)

    with mock.patch("trato.marketplace.services.listings.publish_bid_change") as publish_bid_change:
        client.post(f"/me/listings/{listing.id}/pause")

    assert list(publish_bid_change.call_args.args[1]) == [bid.bidder_id]


def test_repeated_pause_succeeds(listing, client):
    client.post(f"/me/listings/{listing.id}/pause")

    assert client.post(f"/me/listings/{listing.id}/pause").status_code == 200


def test_resume_keeps_publication_time(listing, client):
    paused = client.post(f"/me/listings/{listing.id}/pause").json()

    resumed = client.post(f"/me/listings/{listing.id}/resume").json()

    assert (resumed["status"], resumed["published_at"]) == ("active", paused["published_at"])


@pytest.mark.parametrize("status", ["draft", "offerAccepted", "sold", "withdrawn"])
@pytest.mark.parametrize("action", ["pause", "resume"])
def test_only_listing_for_sale_pauses_or_resumes(create_client, status, action):
    listing = ListingFactory(status=status)

    response = create_client(listing.seller).post(f"/me/listings/{listing.id}/{action}")

    assert get_error(response) == (409, "stale_status", None)


def test_delete_withdraws_listing(listing, client):
    response = client.delete(f"/me/listings/{listing.id}")

    listing.refresh_from_db()
    assert (response.status_code, listing.status) == (204, "withdrawn")


def test_repeated_delete_succeeds(listing, client):
    client.delete(f"/me/listings/{listing.id}")

    assert client.delete(f"/me/listings/{listing.id}").status_code == 204


def test_delete_declines_bids(listing, client):
    create_bid(listing)

    client.delete(f"/me/listings/{listing.id}")

    assert listing.bids.get().status == "declined"


def test_delete_expires_dealer_offers(listing, client):
    dealer = DealerFactory()
    listing.dealer_offers.create(
        partner=dealer.partner, author=dealer, amount=35_000_000, valid_until="2099-01-01"
    )

    client.delete(f"/me/listings/{listing.id}")

    assert listing.dealer_offers.get().status == "expired"


def test_delete_cancels_consignment(listing, client):
    listing.consignments.create()

    client.delete(f"/me/listings/{listing.id}")

    assert listing.consignments.get().status == "cancelled"


def test_delete_of_showroom_vehicle_notifies_operator(create_client, sent_notifications):
    operator = OperatorFactory()
    listing = ApprovedConsignmentFactory().listing

    create_client(listing.seller).delete(f"/me/listings/{listing.id}")

    titles = list_notification_titles(sent_notifications, operator)
    assert titles == ["Un vehículo salió de la vitrina"]


def test_delete_removes_taken_down_listing_from_own_list(create_client):
    listing = ListingFactory(status="withdrawn", takedown_reason="Fotos de otro carro")
    client = create_client(listing.seller)

    client.delete(f"/me/listings/{listing.id}")

    assert client.get("/me/listings").json()["results"] == []


def test_delete_is_refused_during_open_introduction(listing, client):
    create_accepted_bid_introduction(listing)

    assert get_error(client.delete(f"/me/listings/{listing.id}")) == (
        409,
        "introduction_open",
        None,
    )


def test_delete_is_allowed_after_failed_introduction(listing, client):
    create_accepted_bid_introduction(listing)
    listing.introductions.update(status="failed")

    assert client.delete(f"/me/listings/{listing.id}").status_code == 204


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("delete", ""), ("post", "/pause"), ("post", "/resume")]
)
def test_listing_of_another_user_is_not_found(listing, create_client, method, suffix):
    send_request = getattr(create_client(UserFactory()), method)

    assert send_request(f"/me/listings/{listing.id}{suffix}").status_code == 404
