import uuid
from datetime import date

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from trato.accounts.tests.factories import DealerFactory, PartnerFactory, UserFactory
from trato.catalog.models import RegulatoryRate
from trato.catalog.snapshot import get_catalog_snapshot
from trato.credit.tests.factories import LenderResponseFactory
from trato.marketplace.tests.dealer_factories import ConsignmentFactory, InquiryFactory
from trato.marketplace.tests.factories import create_accepted_bid_introduction
from trato.moderation.tests.factories import PartnerApplicationFactory, ReportFactory
from trato.moderation.urls import urlpatterns

OPERATOR_ROUTES = [str(url.pattern) for url in urlpatterns if "operator/" in str(url.pattern)]


def count_queries(client, path):
    get_catalog_snapshot()
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


@pytest.mark.parametrize("route", OPERATOR_ROUTES)
def test_operator_route_refuses_other_roles(create_client, route):
    segments = [str(uuid.uuid4()) if "<" in segment else segment for segment in route.split("/")]

    assert create_client(DealerFactory()).get("/" + "/".join(segments)).status_code == 403


@pytest.mark.parametrize(
    ("path", "create_row"),
    [
        ("/operator/reports", ReportFactory),
        ("/operator/partner-applications", PartnerApplicationFactory),
        ("/operator/partners", DealerFactory),
        ("/operator/suspensions", lambda: UserFactory(suspended_at=timezone.now())),
    ],
)
def test_list_query_count_is_the_same_for_1_row_and_10(operator_client, path, create_row):
    create_row()
    single_row_count = count_queries(operator_client, path)
    for _ in range(9):
        create_row()

    assert count_queries(operator_client, path) == single_row_count


def test_report_history_holds_decided_reports_newest_first(operator_client, decide_report):
    first_report, second_report, _ = ReportFactory.create_batch(3)
    decide_report(second_report, "dismiss")
    decide_report(first_report, "take-down")

    rows = operator_client.get("/operator/reports?is_resolved=true").json()["results"]

    assert [row["status"] for row in rows] == ["takenDown", "dismissed"]


def test_summary_counts_each_kind_of_pending_work(operator_client):
    ReportFactory.create_batch(2)
    ReportFactory(status="dismissed")
    PartnerApplicationFactory()
    ConsignmentFactory.create_batch(3)
    InquiryFactory()
    create_accepted_bid_introduction()
    LenderResponseFactory()

    assert operator_client.get("/operator/summary").json()["pending_counts"] == {
        "reports": 2,
        "partner_applications": 1,
        "consignments": 3,
        "inquiries": 1,
        "introductions": 1,
        "lender_deliveries": 1,
    }


def test_inactive_partner_does_not_complete_the_setup(operator_client):
    PartnerFactory(is_active=False)

    assert operator_client.get("/operator/summary").json()["setup"]["has_dealer"] is False


@pytest.mark.parametrize(("today", "is_current"), [("2026-03-31", True), ("2026-04-01", False)])
def test_usury_cap_is_current_during_its_month(operator_client, today, is_current):
    RegulatoryRate.objects.create(kind="usuryCap", value=25, effective_date=date(2026, 3, 1))

    with time_machine.travel(f"{today}T17:00:00Z"):
        setup = operator_client.get("/operator/summary").json()["setup"]

    assert setup["has_current_usury_cap"] is is_current
