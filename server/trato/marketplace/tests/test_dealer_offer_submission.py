from datetime import UTC, date, datetime

import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import AdvisorFactory, DealerFactory, UserFactory
from trato.marketplace.models import DealerOffer
from trato.marketplace.services.dealer_offers import (
    choose_dealer_offer,
    expire_author_offers,
    expire_partner_offers,
)
from trato.marketplace.tests.dealer_factories import (
    DealerOfferFactory,
    EligibleListingFactory,
    OptedInListingFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    """It is still March 2 in Bogotá."""
    time_machine.move_to(datetime(2026, 3, 3, 4, 30, tzinfo=UTC), tick=False)


def submit_offer(client, listing, **changes):
    body = {"amount": 36_000_000, "valid_until": "2026-03-10", **changes}
    return client.post(f"/listings/{listing.id}/dealer-offers", body)


def test_dealer_submits_open_offer(create_client):
    response = submit_offer(create_client(DealerFactory()), OptedInListingFactory())

    offer = response.json()
    assert (offer["amount"], offer["valid_until"], offer["status"]) == (
        36_000_000,
        "2026-03-10",
        "open",
    )


def test_offer_notifies_seller(create_client, sent_notifications):
    listing = OptedInListingFactory()

    submit_offer(create_client(DealerFactory()), listing)

    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (listing.seller_id, "Un concesionario ofrece $ 36.000.000")
    ]


def test_colleagues_new_offer_expires_firms_previous_offer(create_client):
    previous_offer = DealerOfferFactory()
    colleague = DealerFactory(partner=previous_offer.partner)

    submit_offer(create_client(colleague), previous_offer.listing)

    assert dict(DealerOffer.objects.values_list("amount", "status")) == {
        35_000_000: "expired",
        36_000_000: "open",
    }


def test_repeated_offer_returns_first_offer(create_client):
    client, listing = create_client(DealerFactory()), OptedInListingFactory()

    responses = [submit_offer(client, listing), submit_offer(client, listing)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


@pytest.mark.parametrize("valid_until", ["2026-03-02", "2026-05-31"])
def test_validity_from_today_to_90_days_is_accepted(create_client, valid_until):
    client = create_client(DealerFactory())

    response = submit_offer(client, OptedInListingFactory(), valid_until=valid_until)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("valid_until", "2026-03-01", "valid_until_out_of_range"),
        ("valid_until", "2026-06-01", "valid_until_out_of_range"),
        ("valid_until", "10/03/2026", "invalid"),
        ("amount", 0, "min_value"),
        ("amount", 100_000_000_001, "max_value"),
        ("amount", "150.000", "invalid"),
    ],
)
def test_invalid_terms_are_refused(create_client, field, value, expected_code):
    client = create_client(DealerFactory())

    response = submit_offer(client, OptedInListingFactory(), **{field: value})

    assert get_error(response) == (400, expected_code, field)


def test_offer_on_listing_without_opt_in_is_not_found(create_client):
    response = submit_offer(create_client(DealerFactory()), EligibleListingFactory())

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"status": "offerAccepted"}, {"is_in_showroom": True}])
def test_offer_on_closed_listing_is_refused(create_client, fields):
    response = submit_offer(create_client(DealerFactory()), OptedInListingFactory(**fields))

    assert get_error(response) == (409, "listing_not_open", None)


def test_offer_on_own_listing_is_refused(create_client):
    dealer = DealerFactory()

    response = submit_offer(create_client(dealer), OptedInListingFactory(seller=dealer))

    assert get_error(response) == (403, "own_listing", None)


@pytest.mark.parametrize(
    ("user_factory", "fields"),
    [(UserFactory, {}), (AdvisorFactory, {}), (DealerFactory, {"partner__is_active": False})],
)
def test_offer_requires_staff_of_active_dealer(create_client, user_factory, fields):
    response = submit_offer(create_client(user_factory(**fields)), OptedInListingFactory())

    assert response.status_code == 403


def test_withdrawal_expires_offer(create_client):
    offer = DealerOfferFactory()

    response = create_client(offer.author).post(f"/dealer-offers/{offer.id}/withdraw")

    assert response.json()["status"] == "expired"


@pytest.mark.parametrize(("status", "expected"), [("open", True), ("expired", False)])
def test_seller_sees_withdrawal_of_open_offer_only(create_client, status, expected):
    offer = DealerOfferFactory(status=status)

    create_client(offer.author).post(f"/dealer-offers/{offer.id}/withdraw")

    page = create_client(offer.listing.seller).get(f"/listings/{offer.listing_id}/dealer-offers")
    assert page.json()["results"][0]["is_withdrawn"] is expected


def test_repeated_withdrawal_notifies_seller_once(create_client, sent_notifications):
    offer = DealerOfferFactory()

    for _ in range(2):
        create_client(offer.author).post(f"/dealer-offers/{offer.id}/withdraw")

    assert list_notification_titles(sent_notifications, offer.listing.seller) == [
        "Un concesionario retiró su oferta"
    ]


def test_withdrawal_of_competitors_offer_is_not_found(create_client):
    offer = DealerOfferFactory()

    response = create_client(DealerFactory()).post(f"/dealer-offers/{offer.id}/withdraw")

    assert response.status_code == 404


def test_withdrawal_of_chosen_offer_is_refused(create_client):
    offer = DealerOfferFactory()
    choose_dealer_offer(seller=offer.listing.seller, offer_id=offer.id)

    response = create_client(offer.author).post(f"/dealer-offers/{offer.id}/withdraw")

    assert get_error(response) == (409, "dealer_offer_chosen", None)


def test_firm_offers_exclude_competitors(create_client):
    offer = DealerOfferFactory()
    DealerOfferFactory(listing=offer.listing)

    response = create_client(offer.author).get("/dealer/offers")

    assert [row["id"] for row in response.json()["results"]] == [str(offer.id)]


@pytest.mark.parametrize(("status", "expected_count"), [("open", 0), ("expired", 1)])
def test_firm_offer_filter_treats_overdue_offer_as_expired(create_client, status, expected_count):
    offer = DealerOfferFactory(valid_until=date(2026, 3, 1))

    response = create_client(offer.author).get("/dealer/offers", {"status": status})

    assert len(response.json()["results"]) == expected_count


def test_won_offer_links_introduction_for_its_author_only(create_client):
    offer = DealerOfferFactory()
    introduction = choose_dealer_offer(seller=offer.listing.seller, offer_id=offer.id)
    staff = [offer.author, DealerFactory(partner=offer.partner)]

    rows = [create_client(user).get("/dealer/offers").json()["results"][0] for user in staff]

    assert [row["introduction_id"] for row in rows] == [str(introduction.id), None]


@pytest.mark.parametrize("row_count", [1, 10])
def test_firm_offers_query_count_is_constant(create_client, django_assert_num_queries, row_count):
    dealer = DealerFactory()
    DealerOfferFactory.create_batch(row_count, author=dealer)
    client = create_client(dealer)

    with django_assert_num_queries(2):
        client.get("/dealer/offers")


def test_expire_partner_offers_keeps_competitors_offers():
    offer = DealerOfferFactory(amount=1)
    DealerOfferFactory(amount=2, listing=offer.listing)

    expire_partner_offers(offer.partner)

    assert dict(DealerOffer.objects.values_list("amount", "status")) == {1: "expired", 2: "open"}


def test_expire_author_offers_keeps_colleagues_offers():
    offer = DealerOfferFactory(amount=1)
    DealerOfferFactory(amount=2, author__partner=offer.partner)

    expire_author_offers(offer.author)

    assert dict(DealerOffer.objects.values_list("amount", "status")) == {1: "expired", 2: "open"}
