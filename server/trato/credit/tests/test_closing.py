from datetime import UTC, datetime

import pytest
import time_machine

from trato.credit.models import ApplicantReply, CreditApplication, LenderResponse
from trato.credit.services import removal
from trato.credit.tasks import expire_inactive_applications
from trato.credit.tests.factories import CreditApplicationFactory, LenderResponseFactory

pytestmark = pytest.mark.django_db


def get_status(application):
    application.refresh_from_db()
    return application.status


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-01-31T11:59:59Z", "open"), ("2027-01-31T12:00:00Z", "expired")],
)
def test_application_expires_after_30_days_without_activity(now, expected_status):
    application = CreditApplicationFactory(last_activity_at=datetime(2027, 1, 1, 12, tzinfo=UTC))

    with time_machine.travel(now, tick=False):
        expire_inactive_applications()

    assert get_status(application) == expected_status


def test_answer_restarts_the_30_days(advisor, advisor_client):
    row = LenderResponseFactory(
        partner=advisor.partner, application__last_activity_at=datetime(2027, 1, 1, tzinfo=UTC)
    )
    with time_machine.travel("2027-01-20T00:00:00Z"):
        advisor_client.put(f"/lender-responses/{row.id}", {"version": 1, "status": "reviewing"})

    with time_machine.travel("2027-02-10T00:00:00Z"):
        expire_inactive_applications()

    assert get_status(row.application) == "open"


def test_expiry_notifies_the_applicant(applicant, sent_notifications):
    CreditApplicationFactory(user=applicant, last_activity_at=datetime(2020, 1, 1, tzinfo=UTC))

    expire_inactive_applications()

    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (applicant.id, "Tu solicitud venció")
    ]


def test_deactivating_the_last_undecided_lender_closes_the_application(lender_response):
    LenderResponseFactory(application=lender_response.application, approved=True)

    removal.withdraw_lender_responses(partner=lender_response.partner)

    assert get_status(lender_response.application) == "answered"


def test_deactivating_one_of_two_undecided_lenders_keeps_the_application_open(lender_response):
    LenderResponseFactory(application=lender_response.application)

    removal.withdraw_lender_responses(partner=lender_response.partner)

    assert get_status(lender_response.application) == "open"


def test_removed_advisor_is_no_longer_shown_to_the_applicant(applicant, applicant_client, advisor):
    LenderResponseFactory(application__user=applicant, advisor=advisor, status="reviewing")

    removal.release_advisor_responses(advisor=advisor)

    (row,) = applicant_client.get("/credit/applications").json()["results"][0]["responses"]
    assert (row["advisor_name"], row["advisor_phone"], row["advisor_email"]) == (None, None, None)


def test_cancel_open_application_leaves_past_ones(applicant):
    past_application = CreditApplicationFactory(user=applicant, status="chosen")
    open_application = CreditApplicationFactory(user=applicant)

    removal.cancel_open_application(user=applicant)

    assert (get_status(past_application), get_status(open_application)) == ("chosen", "cancelled")


def test_erasure_deletes_applications_responses_and_replies(applicant, lender_response):
    lender_response.replies.create(question="¿Empleo?", text="Trabajo en Cali.")
    CreditApplicationFactory(user=applicant, status="cancelled")

    removal.erase_credit_data(user=applicant)

    models = [CreditApplication, LenderResponse, ApplicantReply]
    assert [model.objects.count() for model in models] == [0, 0, 0]


def test_erasing_an_advisor_keeps_the_applicant_data(advisor):
    row = LenderResponseFactory(partner=advisor.partner, advisor=advisor, approved=True)

    removal.erase_credit_data(user=advisor)

    row.refresh_from_db()
    assert (row.status, row.advisor) == ("approved", None)
