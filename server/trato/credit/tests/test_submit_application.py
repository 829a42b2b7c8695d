from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import AdvisorFactory, PartnerFactory, UserFactory
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.tests.factories import (
    CreditApplicationFactory,
    LenderFactory,
    build_application_body,
)

pytestmark = pytest.mark.django_db


def submit_application(client, **overrides):
    return client.post("/credit/applications", build_application_body(**overrides))


def list_lender_statuses(response):
    return [(row["lender"]["name"], row["status"]) for row in response.json()["responses"]]


def test_guest_lists_active_lenders_only(guest_client):
    LenderFactory(name="Financiera Guadua")
    LenderFactory(name="Banco Ceiba")
    LenderFactory(name="Banco Cerrado", is_active=False)
    PartnerFactory(name="Autos del Valle")

    response = guest_client.get("/credit/lenders")

    names = [lender["name"] for lender in response.json()["results"]]
    assert names == ["Banco Ceiba", "Financiera Guadua"]


def test_application_creates_one_sent_row_per_active_lender(applicant_client):
    LenderFactory(name="Banco Ceiba")
    LenderFactory(name="Financiera Guadua")

    response = submit_application(applicant_client)

    assert response.status_code == 201
    assert list_lender_statuses(response) == [
        ("Banco Ceiba", "sent"),
        ("Financiera Guadua", "sent"),
    ]


def test_inactive_lender_and_dealer_receive_nothing(applicant_client):
    partners = [LenderFactory(name="Banco Ceiba"), LenderFactory(is_active=False), PartnerFactory()]

    response = submit_application(applicant_client, lender_ids=[str(p.id) for p in partners])

    assert list_lender_statuses(response) == [("Banco Ceiba", "sent")]


def test_lender_added_after_consent_receives_nothing(applicant_client):
    LenderFactory(name="Banco Ceiba")
    body = build_application_body()
    LenderFactory(name="Banco Nuevo")

    response = applicant_client.post("/credit/applications", body)

    assert list_lender_statuses(response) == [("Banco Ceiba", "sent")]


@time_machine.travel(datetime(2027, 1, 8, 15, tzinfo=UTC), tick=False)
def test_consent_is_stored_with_its_time_version_and_lenders(applicant_client, advisor):
    submit_application(applicant_client)

    application = CreditApplication.objects.get()
    assert application.consent_at == datetime(2027, 1, 8, 15, tzinfo=UTC)
    assert application.consent_version == "2027-01"
    assert application.consent_lender_names == ["Banco Ceiba"]


def test_credit_bureau_consent_defaults_to_refused(applicant_client, advisor):
    submit_application(applicant_client)

    assert CreditApplication.objects.get().credit_bureau_consent is False


def test_application_without_active_lender_stores_nothing(applicant_client):
    response = submit_application(applicant_client)

    assert get_error(response) == (409, "no_active_lender", None)
    assert not CreditApplication.objects.exists()


def test_every_advisor_is_notified_without_the_applicant_identity(
    applicant_client, advisor, sent_notifications
):
    colleague = AdvisorFactory(partner=advisor.partner)

    submit_application(applicant_client)

    expected_body = "Solicitan $ 50.000.000 a 60 meses. Revísala en Trato."
    assert {(n.user_id, n.body) for n in sent_notifications} == {
        (advisor.id, expected_body),
        (colleague.id, expected_body),
    }


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amount", 999_999, "min_value"),
        ("amount", 500_000_001, "max_value"),
        ("amount", "50.000", "invalid"),
        ("term_months", 11, "min_value"),
        ("term_months", 85, "max_value"),
        ("vehicle_price", 0, "min_value"),
        ("down_payment", -1, "min_value"),
        ("down_payment", 62_500_000, "down_payment_too_high"),
        ("monthly_income", 0, "min_value"),
        ("monthly_income", 100_000_000_001, "max_value"),
        ("monthly_debts", -1, "min_value"),
        ("employment", "student", "invalid_choice"),
        ("consent", False, "consent_required"),
        ("consent_version", "1999-01", "invalid_choice"),
    ],
)
def test_invalid_value_names_its_field(applicant_client, advisor, field, value, expected_code):
    response = submit_application(applicant_client, **{field: value})

    assert get_error(response) == (400, expected_code, field)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", 1_000_000),
        ("amount", 500_000_000),
        ("term_months", 12),
        ("term_months", 84),
        ("down_payment", 0),
        ("down_payment", 62_499_999),
        ("monthly_debts", 0),
    ],
)
def test_boundary_value_is_stored(applicant_client, advisor, field, value):
    response = submit_application(applicant_client, **{field: value})

    assert response.json()[field] == value


def test_guest_cannot_apply(guest_client, advisor):
    assert submit_application(guest_client).status_code == 401


def test_incomplete_profile_cannot_apply(create_client, advisor):
    client = create_client(UserFactory(privacy_accepted_at=None))

    assert get_error(submit_application(client)) == (403, "profile_incomplete", None)


def test_second_open_application_is_refused(applicant_client, lender_response):
    response = submit_application(applicant_client)

    assert get_error(response) == (409, "application_already_open", None)


@pytest.mark.parametrize("status", ["answered", "chosen", "expired", "cancelled"])
def test_closed_application_allows_a_new_one(applicant, applicant_client, advisor, status):
    CreditApplicationFactory(user=applicant, status=status)

    assert submit_application(applicant_client).status_code == 201


def test_inactive_application_allows_a_new_one_before_the_expiry_task_runs(
    applicant, applicant_client, advisor
):
    CreditApplicationFactory(user=applicant, last_activity_at=timezone.now() - timedelta(days=30))

    assert submit_application(applicant_client).status_code == 201


def test_submissions_are_rate_limited(applicant_client, advisor, settings):
    settings.RATE_LIMITS = {"credit_application": (1, 86400)}
    submit_application(applicant_client)

    assert submit_application(applicant_client).status_code == 429


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_create_one_application(applicant, advisor, create_client):
    clients = [create_client(applicant), create_client(applicant)]

    responses = run_concurrently([lambda c=client: submit_application(c) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (CreditApplication.objects.count(), LenderResponse.objects.count()) == (1, 1)
