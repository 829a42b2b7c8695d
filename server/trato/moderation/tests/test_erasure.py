import pytest

from trato.moderation.models import PartnerApplication, Report
from trato.moderation.services.erasure import erase_moderation_data
from trato.moderation.tests.factories import PartnerApplicationFactory, ReportFactory

pytestmark = pytest.mark.django_db


def test_erasure_deletes_the_users_partner_applications():
    erase_moderation_data(user=PartnerApplicationFactory().applicant)

    assert not PartnerApplication.objects.exists()


def test_erasure_deletes_reports_on_the_users_listings():
    erase_moderation_data(user=ReportFactory().listing.seller)

    assert not Report.objects.exists()


def test_erasure_anonymises_the_users_reports():
    report = ReportFactory(details="Soy Laura Gómez.", decision_reason="Laura no es la dueña.")

    erase_moderation_data(user=report.reporter)

    report.refresh_from_db()
    assert (report.reporter, report.details, report.decision_reason) == (None, "", "")


def test_anonymised_report_can_still_be_decided(decide_report):
    report = ReportFactory()
    erase_moderation_data(user=report.reporter)

    body = decide_report(report, "take-down").json()

    assert (body["status"], body["reporter"]) == ("takenDown", None)
