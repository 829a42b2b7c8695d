import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.models import Partner
from trato.accounts.tests.factories import DealerFactory, PartnerFactory, UserFactory
from trato.catalog.tests.factories import CityFactory
from trato.moderation.models import PartnerApplication
from trato.moderation.tests.factories import PartnerApplicationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def submit_application(create_client):
    def post_application(applicant, **overrides):
        body = {
            "kind": "dealer",
            "company_name": "Autos del Valle",
            "tax_id": "9001234568",
            "city_id": CityFactory().id,
            **overrides,
        }
        return create_client(applicant).post("/me/partner-application", body)

    return post_application


def approve_application(client, application):
    return client.post(f"/operator/partner-applications/{application.id}/approve")


def reject_application(client, application):
    path = f"/operator/partner-applications/{application.id}/reject"
    return client.post(path, {"reason": "El NIT no existe."})


def test_user_without_an_application_reads_null(create_client):
    response = create_client(UserFactory()).get("/me/partner-application")

    assert response.json() == {"application": None}


def test_tax_id_is_stored_without_punctuation(submit_application):
    response = submit_application(UserFactory(), tax_id="900.123.456-8")

    assert response.json()["tax_id"] == "9001234568"


@pytest.mark.parametrize("tax_id", ["90012345", "90012345678", "NIT900123456"])
def test_malformed_tax_id_is_refused(submit_application, tax_id):
    response = submit_application(UserFactory(), tax_id=tax_id)

    assert get_error(response) == (400, "invalid_tax_id", "tax_id")


def test_repeated_application_returns_the_first(submit_application):
    applicant = UserFactory()
    first_response = submit_application(applicant)

    second_response = submit_application(applicant)

    assert second_response.json()["id"] == first_response.json()["id"]


def test_application_notifies_the_operator(submit_application, operator, sent_notifications):
    submit_application(UserFactory())

    assert list_notification_titles(sent_notifications, operator) == ["Nueva solicitud de aliado"]


def test_staff_member_cannot_apply(submit_application):
    assert get_error(submit_application(DealerFactory())) == (409, "already_staff", None)


@pytest.mark.parametrize(("kind", "role"), [("dealer", "dealer"), ("lender", "advisor")])
def test_approval_gives_the_role_of_the_kind(operator_client, create_client, kind, role):
    application = PartnerApplicationFactory(kind=kind)

    approve_application(operator_client, application)

    profile = create_client(application.applicant).get("/me").json()
    assert (profile["role"], profile["partner"]["name"]) == (role, "Autos del Valle")


def test_approval_notifies_the_applicant(operator_client, sent_notifications):
    application = PartnerApplicationFactory()

    approve_application(operator_client, application)

    titles = list_notification_titles(sent_notifications, application.applicant)
    assert titles == ["Ya eres aliado de Trato"]


def test_approval_publishes_an_account_change(operator_client, capture_events):
    application = PartnerApplicationFactory()

    events = capture_events(lambda: approve_application(operator_client, application))

    assert (f"user.{application.applicant_id}", "me") in events


def test_repeated_approval_creates_one_partner(operator_client):
    application = PartnerApplicationFactory()
    approve_application(operator_client, application)

    response = approve_application(operator_client, application)

    assert (response.status_code, Partner.objects.count()) == (200, 1)


def test_approval_of_an_existing_name_changes_nothing(operator_client):
    PartnerFactory(name="AUTOS DEL VALLE")
    application = PartnerApplicationFactory()

    response = approve_application(operator_client, application)

    assert get_error(response) == (409, "partner_exists", None)
    assert PartnerApplication.objects.get().status == "pending"


def test_rejected_application_cannot_be_approved(operator_client):
    application = PartnerApplicationFactory(status="rejected")

    response = approve_application(operator_client, application)

    assert get_error(response) == (409, "stale_status", None)


def test_applicant_reads_the_rejection_reason(operator_client, create_client):
    application = PartnerApplicationFactory()

    reject_application(operator_client, application)

    body = create_client(application.applicant).get("/me/partner-application").json()
    assert body["application"]["decision_reason"] == "El NIT no existe."


def test_rejected_applicant_can_apply_again(submit_application):
    application = PartnerApplicationFactory(status="rejected")

    response = submit_application(application.applicant)

    assert (response.status_code, response.json()["status"]) == (201, "pending")
