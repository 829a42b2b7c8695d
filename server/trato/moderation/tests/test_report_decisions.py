import pytest

from tests.helpers import get_error, list_notification_titles
from trato.marketplace.tests.dealer_factories import ApprovedConsignmentFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)
from trato.marketplace.tests.listing_requests import build_listing_body
from trato.moderation.tests.factories import ReportFactory

pytestmark = pytest.mark.django_db


def test_decision_records_its_reason_and_operator(decide_report):
    body = decide_report(ReportFactory(), "dismiss", "Todo coincide.").json()

    assert body["status"] == "dismissed"
    assert (body["decision_reason"], body["decided_by_name"]) == ("Todo coincide.", "Mateo Salazar")


@pytest.mark.parametrize("action", ["dismiss", "take-down", "suspend-seller"])
def test_decision_requires_a_reason(decide_report, action):
    assert get_error(decide_report(ReportFactory(), action, " ")) == (400, "blank", "reason")


@pytest.mark.parametrize("action", ["dismiss", "take-down", "suspend-seller"])
def test_repeated_decision_notifies_nobody(decide_report, sent_notifications, action):
    report = ReportFactory()
    decide_report(report, action)
    sent_notifications.clear()

    response = decide_report(report, action)

    assert (response.status_code, sent_notifications) == (200, [])


@pytest.mark.parametrize("action", ["take-down", "suspend-seller"])
def test_dismissed_report_cannot_remove_the_listing(decide_report, action):
    report = ReportFactory(status="dismissed")

    response = decide_report(report, action)

    report.listing.refresh_from_db()
    assert get_error(response) == (409, "stale_status", None)
    assert report.listing.status == "active"


def test_dismissal_notifies_the_reporter_alone(decide_report, sent_notifications):
    report = ReportFactory()

    decide_report(report, "dismiss")

    assert [record.user_id for record in sent_notifications] == [report.reporter_id]


def test_dismissal_leaves_other_reports_open(decide_report):
    report = ReportFactory()
    ReportFactory(listing=report.listing)

    assert decide_report(report, "dismiss").json()["listing"]["open_report_count"] == 1


def test_dismissed_claim_names_the_plate_and_not_the_vehicle(decide_report, sent_notifications):
    report = ReportFactory(category="plateClaim", listing__plate="ABC123")

    decide_report(report, "dismiss", "En el RUNT figura otra persona.")

    assert sent_notifications[0].body == "Placa ABC123. Motivo: En el RUNT figura otra persona."


def test_takedown_hides_the_listing(decide_report, guest_client):
    report = ReportFactory()

    decide_report(report, "take-down")

    assert guest_client.get(f"/listings/{report.listing_id}").status_code == 404


def test_takedown_tells_the_seller_the_reason(decide_report, sent_notifications):
    report = ReportFactory()

    decide_report(report, "take-down", "Fotos {copiadas}.")

    (record,) = [row for row in sent_notifications if row.user_id == report.listing.seller_id]
    assert record.body.endswith("Motivo: Fotos {copiadas}.")


def test_takedown_declines_open_bids(decide_report):
    report = ReportFactory()
    bid = create_bid(report.listing)

    decide_report(report, "take-down")

    bid.refresh_from_db()
    assert bid.status == "declined"


def test_takedown_removes_the_vehicle_from_the_showroom(decide_report):
    consignment = ApprovedConsignmentFactory()

    decide_report(ReportFactory(listing=consignment.listing), "take-down")

    consignment.refresh_from_db()
    assert consignment.status == "cancelled"


def test_takedown_fails_an_open_introduction(decide_report):
    introduction = create_accepted_bid_introduction()

    response = decide_report(ReportFactory(listing=introduction.listing), "take-down")

    introduction.refresh_from_db()
    assert (introduction.status, response.json()["listing"]["status"]) == ("failed", "withdrawn")


def test_takedown_resolves_the_other_reports_on_the_listing(decide_report, sent_notifications):
    report = ReportFactory()
    claim = ReportFactory(listing=report.listing, category="plateClaim")

    decide_report(report, "take-down")

    titles = list_notification_titles(sent_notifications, claim.reporter)
    assert titles == ["Ya puedes publicar tu placa"]


def test_claimant_can_publish_the_plate_after_a_takedown(decide_report, create_client):
    introduction = create_accepted_bid_introduction(ListingFactory(plate="ABC123"))
    claim = ReportFactory(listing=introduction.listing, category="plateClaim")

    decide_report(claim, "take-down")

    body = build_listing_body(claim.reporter, plate="ABC123")
    assert create_client(claim.reporter).post("/listings", body).status_code == 201


def test_sold_listing_cannot_be_taken_down(decide_report):
    response = decide_report(ReportFactory(listing__status="sold"), "take-down")

    assert get_error(response) == (409, "stale_status", None)
