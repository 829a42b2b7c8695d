from datetime import UTC, datetime

import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.marketplace.tasks.dealer_offers import notify_eligible_sellers
from trato.marketplace.tests.dealer_factories import DealerOfferFactory, EligibleListingFactory
from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db

PUBLISHED_AT = datetime(2026, 1, 1, 4, 30, tzinfo=UTC)
ELIGIBLE_AT = datetime(2026, 3, 2, 4, 30, tzinfo=UTC)
ONE_SECOND_BEFORE_ELIGIBLE = datetime(2026, 3, 2, 4, 29, 59, tzinfo=UTC)


def test_opt_in_is_refused_one_second_before_day_60(create_client, time_machine):
    listing = ListingFactory(published_at=PUBLISHED_AT)
    time_machine.move_to(ONE_SECOND_BEFORE_ELIGIBLE, tick=False)

    response = create_client(listing.seller).put(f"/listings/{listing.id}/dealer-opt-in")

    assert get_error(response) == (409, "dealer_offers_unavailable", None)


@pytest.mark.parametrize("status", ["active", "paused"])
def test_opt_in_is_accepted_at_day_60(create_client, time_machine, status):
    listing = ListingFactory(published_at=PUBLISHED_AT, status=status)
    time_machine.move_to(ELIGIBLE_AT, tick=False)

    response = create_client(listing.seller).put(f"/listings/{listing.id}/dealer-opt-in")

    assert response.json()["is_enabled"] is True


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "draft", "published_at": None},
        {"status": "offerAccepted"},
        {"status": "sold"},
        {"status": "withdrawn"},
        {"is_in_showroom": True},
    ],
)
def test_opt_in_is_refused_for_listing_not_open_to_offers(create_client, fields):
    listing = EligibleListingFactory(**fields)

    response = create_client(listing.seller).put(f"/listings/{listing.id}/dealer-opt-in")

    assert get_error(response) == (409, "dealer_offers_unavailable", None)


def test_opt_in_state_gives_eligibility_time(create_client, time_machine):
    listing = ListingFactory(published_at=PUBLISHED_AT)
    time_machine.move_to(ONE_SECOND_BEFORE_ELIGIBLE, tick=False)

    state = create_client(listing.seller).get(f"/listings/{listing.id}/dealer-opt-in").json()

    assert state["is_eligible"] is False
    assert datetime.fromisoformat(state["available_at"]) == ELIGIBLE_AT


@pytest.mark.parametrize("method", ["get", "put", "delete"])
def test_opt_in_of_another_users_listing_is_not_found(create_client, method):
    listing = EligibleListingFactory()
    client = create_client(UserFactory())

    response = getattr(client, method)(f"/listings/{listing.id}/dealer-opt-in")

    assert response.status_code == 404


def test_repeated_opt_in_notifies_active_dealers_once(create_client, sent_notifications):
    listing = EligibleListingFactory()
    dealer = DealerFactory()
    DealerFactory(partner__is_active=False)
    client = create_client(listing.seller)

    client.put(f"/listings/{listing.id}/dealer-opt-in")
    client.put(f"/listings/{listing.id}/dealer-opt-in")

    assert [notification.user_id for notification in sent_notifications] == [dealer.id]


def test_opt_out_expires_open_offers(create_client):
    offer = DealerOfferFactory()

    create_client(offer.listing.seller).delete(f"/listings/{offer.listing_id}/dealer-opt-in")

    offer.refresh_from_db()
    assert (offer.status, offer.listing.dealer_offers_enabled) == ("expired", False)


def test_seller_is_notified_once_at_day_60(sent_notifications, time_machine):
    listing = ListingFactory(published_at=PUBLISHED_AT)
    time_machine.move_to(ELIGIBLE_AT, tick=False)

    notify_eligible_sellers()
    notify_eligible_sellers()

    assert [(n.user_id, n.target.screen) for n in sent_notifications] == [
        (listing.seller_id, "DealerOffers")
    ]


def test_seller_is_not_notified_before_day_60(sent_notifications, time_machine):
    ListingFactory(published_at=PUBLISHED_AT)
    time_machine.move_to(ONE_SECOND_BEFORE_ELIGIBLE, tick=False)

    notify_eligible_sellers()

    assert sent_notifications == []


@pytest.mark.parametrize(
    "fields", [{"status": "sold"}, {"is_in_showroom": True}, {"dealer_offers_enabled": True}]
)
def test_seller_who_cannot_opt_in_is_not_notified(sent_notifications, fields):
    EligibleListingFactory(**fields)

    notify_eligible_sellers()

    assert sent_notifications == []
