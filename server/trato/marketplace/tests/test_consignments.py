from functools import partial

import pytest

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import DealerFactory, OperatorFactory, UserFactory
from trato.marketplace.selectors.consignments import count_pending_consignments
from trato.marketplace.tests.dealer_factories import (
    ApprovedConsignmentFactory,
    ConsignmentFactory,
    DealerOfferFactory,
)
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator_client(create_client):
    return create_client(OperatorFactory())


def decide_consignment(client, consignment, action, **body):
    response = client.post(f"/operator/consignments/{consignment.id}/{action}", body)
    consignment.refresh_from_db()
    return response


@pytest.mark.parametrize("status", ["active", "paused"])
def test_request_is_available_on_day_of_publication(create_client, status):
    listing = ListingFactory(status=status)

    response = create_client(listing.seller).post(f"/listings/{listing.id}/consignment")

    assert (response.status_code, response.json()["status"]) == (201, "requested")


@pytest.mark.parametrize("status", ["draft", "offerAccepted", "sold", "withdrawn"])
def test_request_is_refused_for_listing_not_for_sale(create_client, status):
    listing = ListingFactory(status=status)

    response = create_client(listing.seller).post(f"/listings/{listing.id}/consignment")

    assert get_error(response) == (409, "consignment_unavailable", None)


def test_repeated_request_notifies_operator_once(create_client, sent_notifications):
    operator, listing = OperatorFactory(), ListingFactory()
    client = create_client(listing.seller)

    client.post(f"/listings/{listing.id}/consignment")
    client.post(f"/listings/{listing.id}/consignment")

    assert [notification.user_id for notification in sent_notifications] == [operator.id]


def test_overview_shows_new_request_after_rejection(create_client):
    listing = ConsignmentFactory(status="rejected").listing
    client = create_client(listing.seller)

    client.post(f"/listings/{listing.id}/consignment")

    overview = client.get(f"/listings/{listing.id}/consignment").json()
    assert overview["consignment"]["status"] == "requested"


@pytest.mark.parametrize("method", ["get", "post"])
def test_consignment_of_another_users_listing_is_not_found(create_client, method):
    listing = ListingFactory()

    response = getattr(create_client(UserFactory()), method)(f"/listings/{listing.id}/consignment")

    assert response.status_code == 404


def test_cancellation_takes_vehicle_out_of_showroom(create_client):
    consignment = ApprovedConsignmentFactory()

    create_client(consignment.listing.seller).post(f"/consignments/{consignment.id}/cancel")

    consignment.refresh_from_db()
    assert (consignment.status, consignment.listing.is_in_showroom) == ("cancelled", False)


def test_cancellation_by_another_user_is_not_found(create_client):
    consignment = ConsignmentFactory()

    response = create_client(UserFactory()).post(f"/consignments/{consignment.id}/cancel")

    assert response.status_code == 404


def test_accepting_bid_cancels_pending_request():
    consignment = ConsignmentFactory()

    create_accepted_bid_introduction(consignment.listing)

    consignment.refresh_from_db()
    assert consignment.status == "cancelled"


def test_approval_puts_vehicle_in_showroom(operator_client):
    consignment = ConsignmentFactory()

    decide_consignment(operator_client, consignment, "approve")

    assert (consignment.status, consignment.listing.is_in_showroom) == ("approved", True)


def test_approval_ends_bids_and_dealer_offers(operator_client):
    offer = DealerOfferFactory()
    bid = create_bid(offer.listing)

    decide_consignment(operator_client, ConsignmentFactory(listing=offer.listing), "approve")

    offer.refresh_from_db()
    bid.refresh_from_db()
    assert (bid.status, offer.status) == ("declined", "expired")


@pytest.mark.parametrize(
    ("consignment_factory", "action", "expected_title"),
    [
        (ConsignmentFactory, "approve", "Tu vehículo entró a la vitrina"),
        (ConsignmentFactory, "reject", "No aprobamos la consignación"),
        (ApprovedConsignmentFactory, "remove", "Tu vehículo salió de la vitrina"),
        (ApprovedConsignmentFactory, "close", "¡Vendimos tu vehículo!"),
    ],
)
def test_repeated_decision_notifies_seller_once(
    operator_client, sent_notifications, consignment_factory, action, expected_title
):
    consignment = consignment_factory()
    body = {"note": "Faltan fotos.", "sale_price": 39_000_000}

    responses = [decide_consignment(operator_client, consignment, action, **body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (consignment.listing.seller_id, expected_title)
    ]


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("cancelled", "approve"),
        ("rejected", "approve"),
        ("approved", "reject"),
        ("requested", "remove"),
        ("requested", "close"),
    ],
)
def test_decision_on_stale_status_changes_nothing(operator_client, status, action):
    consignment = ConsignmentFactory(status=status)

    response = decide_consignment(operator_client, consignment, action, note="No.", sale_price=1)

    assert get_error(response) == (409, "stale_status", None)
    assert (consignment.status, consignment.listing.status) == (status, "active")


def test_rejection_requires_note(operator_client):
    response = decide_consignment(operator_client, ConsignmentFactory(), "reject", note="  ")

    assert get_error(response) == (400, "blank", "note")


def test_removal_reopens_listing_to_bids(operator_client):
    consignment = ApprovedConsignmentFactory()

    decide_consignment(operator_client, consignment, "remove", note="No pasó el peritaje.")

    assert create_bid(consignment.listing).status == "active"


def test_closing_sale_stores_price_and_marks_listing_sold(operator_client):
    consignment = ApprovedConsignmentFactory()

    decide_consignment(operator_client, consignment, "close", sale_price=39_000_000)

    assert (consignment.status, consignment.sale_price) == ("sold", 39_000_000)
    assert consignment.listing.status == "sold"


def test_closing_sale_again_with_another_price_is_refused(operator_client):
    consignment = ApprovedConsignmentFactory()
    decide_consignment(operator_client, consignment, "close", sale_price=39_000_000)

    response = decide_consignment(operator_client, consignment, "close", sale_price=1_000_000)

    assert get_error(response) == (409, "stale_status", None)


@pytest.mark.parametrize("action", ["approve", "reject", "remove", "close"])
def test_seller_cannot_decide(create_client, action):
    consignment = ConsignmentFactory()

    response = decide_consignment(create_client(consignment.listing.seller), consignment, action)

    assert response.status_code == 403


def test_dealer_cannot_list_consignments(create_client):
    assert create_client(DealerFactory()).get("/operator/consignments").status_code == 403


def test_operator_opens_paused_listing_to_review_it(operator_client):
    listing = ConsignmentFactory(listing__status="paused").listing

    assert operator_client.get(f"/listings/{listing.id}").status_code == 200


def test_queue_lists_oldest_request_first(operator_client):
    ConsignmentFactory(listing__plate="AAA111")
    ConsignmentFactory(listing__plate="BBB222")
    ApprovedConsignmentFactory()

    rows = operator_client.get("/operator/consignments").json()["results"]

    assert [row["plate"] for row in rows] == ["AAA111", "BBB222"]


@pytest.mark.parametrize("row_count", [1, 10])
def test_queue_query_count_is_constant(operator_client, django_assert_num_queries, row_count):
    ConsignmentFactory.create_batch(row_count)

    with django_assert_num_queries(2):
        operator_client.get("/operator/consignments")


def test_pending_count_includes_requests_only():
    ConsignmentFactory.create_batch(2)
    ApprovedConsignmentFactory()

    assert count_pending_consignments() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_approval_and_bid_acceptance_have_one_winner(create_client, operator_client):
    consignment = ConsignmentFactory()
    bid = create_bid(consignment.listing)

    responses = run_concurrently(
        [
            partial(operator_client.post, f"/operator/consignments/{consignment.id}/approve"),
            partial(create_client(consignment.listing.seller).post, f"/bids/{bid.id}/accept"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
