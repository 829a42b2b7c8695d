from contextlib import suppress

import pytest
from rest_framework.exceptions import PermissionDenied

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.credit.tests.factories import CreditApplicationFactory
from trato.marketplace.models import Bid
from trato.marketplace.services.bids import place_bid
from trato.marketplace.tests.dealer_factories import DealerOfferFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)
from trato.marketplace.tests.listing_requests import build_listing_body
from trato.moderation.services.suspensions import suspend_user
from trato.moderation.tests.factories import ReportFactory

pytestmark = pytest.mark.django_db

SUSPENDED_ERROR = (403, "account_suspended", None)


@pytest.fixture
def suspend_seller(decide_report):
    def suspend_through_report(user):
        return decide_report(ReportFactory(listing__seller=user), "suspend-seller", "Estafa.")

    return suspend_through_report


@pytest.fixture
def suspended_user(suspend_seller):
    user = UserFactory()
    suspend_seller(user)
    return user


def test_suspended_user_reads_the_reason(suspended_user, create_client):
    assert create_client(suspended_user).get("/me").json()["suspension_reason"] == "Estafa."


def test_suspended_user_cannot_bid(suspended_user, create_client):
    path = f"/listings/{ListingFactory().id}/bids"

    response = create_client(suspended_user).post(path, {"amount": 30_000_000})

    assert get_error(response) == SUSPENDED_ERROR


def test_suspended_user_cannot_publish(suspended_user, create_client):
    response = create_client(suspended_user).post("/listings", build_listing_body(suspended_user))

    assert get_error(response) == SUSPENDED_ERROR


def test_suspended_user_cannot_ask(suspended_user, create_client):
    path = f"/listings/{ListingFactory().id}/questions"

    response = create_client(suspended_user).post(path, {"text": "¿Tiene llave de repuesto?"})

    assert get_error(response) == SUSPENDED_ERROR


@pytest.mark.parametrize("status", ["active", "paused", "offerAccepted"])
def test_suspension_takes_down_a_published_listing(suspend_seller, status):
    listing = ListingFactory(status=status)

    suspend_seller(listing.seller)

    listing.refresh_from_db()
    assert (listing.status, listing.takedown_reason) == ("withdrawn", "Estafa.")


def test_suspension_promotes_the_next_bid(suspend_seller):
    listing = ListingFactory()
    create_bid(listing, 30_000_000)
    top_bid = create_bid(listing, 35_000_000)

    suspend_seller(top_bid.bidder)

    listing.refresh_from_db()
    assert (listing.top_bid_amount, listing.bid_count) == (30_000_000, 1)


@pytest.mark.parametrize("party", ["seller", "buyer"])
def test_suspension_fails_an_open_introduction(suspend_seller, party):
    introduction = create_accepted_bid_introduction()

    suspend_seller(getattr(introduction, party))

    introduction.refresh_from_db()
    assert introduction.status == "failed"


def test_suspension_expires_the_users_dealer_offers(suspend_seller):
    offer = DealerOfferFactory()

    suspend_seller(offer.author)

    offer.refresh_from_db()
    assert offer.status == "expired"


def test_suspension_cancels_an_open_credit_application(suspend_seller):
    application = CreditApplicationFactory()

    suspend_seller(application.user)

    application.refresh_from_db()
    assert application.status == "cancelled"


def test_suspension_resolves_reports_on_the_sellers_other_listings(suspend_seller):
    report = ReportFactory()

    suspend_seller(report.listing.seller)

    report.refresh_from_db()
    assert report.status == "sellerSuspended"


def test_suspension_publishes_an_account_change(suspend_seller, capture_events):
    user = UserFactory()

    assert (f"user.{user.id}", "me") in capture_events(lambda: suspend_seller(user))


def test_operator_cannot_be_suspended(suspend_seller):
    assert get_error(suspend_seller(OperatorFactory())) == (409, "user_is_operator", None)


def test_suspensions_list_holds_suspended_users_alone(suspended_user, operator_client):
    rows = operator_client.get("/operator/suspensions").json()["results"]

    assert [row["id"] for row in rows] == [str(suspended_user.id)]


def test_lifting_a_suspension_allows_publishing(suspended_user, operator_client, create_client):
    operator_client.delete(f"/operator/suspensions/{suspended_user.id}")

    response = create_client(suspended_user).post("/listings", build_listing_body(suspended_user))
    assert response.status_code == 201


def test_bid_authenticated_before_the_suspension_is_refused():
    bidder = UserFactory()
    suspend_user(user_id=bidder.id, reason="Estafa.")

    with pytest.raises(PermissionDenied):
        place_bid(bidder=bidder, listing_id=ListingFactory().id, amount=30_000_000)


@pytest.mark.django_db(transaction=True)
def test_bid_during_a_suspension_does_not_stay_open():
    bidder = UserFactory()
    listing = ListingFactory()

    def attempt_bid():
        with suppress(PermissionDenied):
            place_bid(bidder=bidder, listing_id=listing.id, amount=30_000_000)

    run_concurrently([attempt_bid, lambda: suspend_user(user_id=bidder.id, reason="Estafa.")])

    assert not Bid.objects.filter(status="active").exists()


@pytest.mark.django_db(transaction=True)
def test_users_who_bid_on_each_other_are_suspended_without_a_deadlock():
    first_listing, second_listing = ListingFactory.create_batch(2)
    create_bid(first_listing, bidder=second_listing.seller)
    create_bid(second_listing, bidder=first_listing.seller)

    run_concurrently(
        [
            lambda: suspend_user(user_id=first_listing.seller_id, reason="Estafa."),
            lambda: suspend_user(user_id=second_listing.seller_id, reason="Estafa."),
        ]
    )

    assert not Bid.objects.filter(status="active").exists()
