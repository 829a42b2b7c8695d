import pytest
import time_machine

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import ListingFactory
from trato.moderation.models import Report


@pytest.fixture
def reporter_client(create_client):
    return create_client(UserFactory())


def report_listing(client, listing, **overrides):
    return client.post(f"/listings/{listing.id}/reports", {"category": "fraud", **overrides})


def claim_plate(client, plate):
    return client.post("/plate-claims", {"plate": plate, "details": "Está a mi nombre."})


def test_report_enters_the_operators_queue(reporter_client, operator_client):
    report_listing(reporter_client, ListingFactory(), details="Pide un anticipo.")

    (row,) = operator_client.get("/operator/reports").json()["results"]
    assert (row["category"], row["details"]) == ("fraud", "Pide un anticipo.")


def test_report_notifies_the_operator_alone(reporter_client, operator, sent_notifications):
    report_listing(reporter_client, ListingFactory())

    assert [record.user_id for record in sent_notifications] == [operator.id]


def test_repeated_report_replaces_the_details(reporter_client):
    listing = ListingFactory()
    report_listing(reporter_client, listing, details="Primero.")

    report_listing(reporter_client, listing, details="Segundo.")

    assert [report.details for report in Report.objects.all()] == ["Segundo."]


def test_repeated_report_notifies_once(reporter_client, operator, sent_notifications):
    listing = ListingFactory()
    report_listing(reporter_client, listing)

    report_listing(reporter_client, listing)

    assert list_notification_titles(sent_notifications, operator) == ["Nuevo reporte"]


def test_category_other_requires_details(reporter_client):
    response = report_listing(reporter_client, ListingFactory(), category="other", details=" ")

    assert get_error(response) == (400, "required", "details")


def test_listing_report_cannot_be_a_plate_claim(reporter_client):
    response = report_listing(reporter_client, ListingFactory(), category="plateClaim")

    assert get_error(response) == (400, "invalid_choice", "category")


def test_details_over_500_characters_are_refused(reporter_client):
    response = report_listing(reporter_client, ListingFactory(), details="a" * 501)

    assert get_error(response) == (400, "max_length", "details")


def test_guest_cannot_report(guest_client):
    assert report_listing(guest_client, ListingFactory()).status_code == 401


def test_seller_cannot_report_their_own_listing(create_client):
    listing = ListingFactory()

    response = report_listing(create_client(listing.seller), listing)

    assert get_error(response) == (403, "own_listing", None)


def test_hidden_listing_cannot_be_reported(reporter_client):
    assert report_listing(reporter_client, ListingFactory(status="paused")).status_code == 404


@time_machine.travel("2026-06-01T12:00:00Z")
def test_reports_and_claims_share_a_limit_of_ten_an_hour(reporter_client):
    listing = ListingFactory()
    for _ in range(10):
        report_listing(reporter_client, listing)

    assert claim_plate(reporter_client, listing.plate).status_code == 429


@pytest.mark.parametrize("status", ["active", "paused", "offerAccepted"])
def test_claim_reports_the_listing_that_reserves_the_plate(reporter_client, status):
    listing = ListingFactory(plate="ABC123", status=status)

    claim_plate(reporter_client, "abc-123")

    assert listing.reports.get().category == "plateClaim"


def test_claim_response_reveals_nothing(reporter_client):
    response = claim_plate(reporter_client, ListingFactory().plate)

    assert (response.status_code, response.content) == (204, b"")


def test_claim_of_an_available_plate_is_a_conflict(reporter_client):
    ListingFactory(plate="ABC123", status="withdrawn")

    assert get_error(claim_plate(reporter_client, "ABC123")) == (409, "plate_available", None)
