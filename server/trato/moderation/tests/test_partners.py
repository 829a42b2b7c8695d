import pytest
from django.utils import timezone

from tests.helpers import get_error
from trato.accounts.tests.factories import (
    AdvisorFactory,
    DealerFactory,
    PartnerFactory,
    UserFactory,
)
from trato.credit.tests.factories import LenderResponseFactory
from trato.marketplace.tests.dealer_factories import DealerOfferFactory
from trato.moderation.tests.factories import PartnerApplicationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def add_staff(operator_client):
    def post_contact(partner, contact):
        return operator_client.post(f"/operator/partners/{partner.id}/staff", {"contact": contact})

    return post_contact


def remove_staff(client, user):
    return client.delete(f"/operator/partners/{user.partner_id}/staff/{user.id}")


def deactivate_partner(client, partner):
    return client.post(f"/operator/partners/{partner.id}/deactivate")


@pytest.mark.parametrize("contact", ["300 123 4567", "ANA@example.com"])
def test_staff_is_added_by_a_verified_contact_as_typed(add_staff, contact):
    UserFactory(full_name="Ana Ruiz", email="ana@example.com", phone="+573001234567")

    response = add_staff(PartnerFactory(), contact)

    assert [member["full_name"] for member in response.json()["staff"]] == ["Ana Ruiz"]


def test_unverified_phone_matches_no_account(add_staff):
    UserFactory(phone="", unverified_phone="+573001234567")

    response = add_staff(PartnerFactory(), "3001234567")

    assert get_error(response) == (400, "account_not_found", "contact")


def test_staff_of_another_partner_cannot_be_added(add_staff):
    response = add_staff(PartnerFactory(), DealerFactory().email)

    assert get_error(response) == (409, "already_staff", None)


def test_suspended_user_cannot_be_added(add_staff):
    response = add_staff(PartnerFactory(), UserFactory(suspended_at=timezone.now()).email)

    assert get_error(response) == (409, "user_suspended", None)


def test_inactive_partner_takes_no_staff(add_staff):
    response = add_staff(PartnerFactory(is_active=False), UserFactory().email)

    assert get_error(response) == (409, "partner_inactive", None)


def test_adding_an_applicant_approves_their_application(add_staff):
    application = PartnerApplicationFactory()

    add_staff(PartnerFactory(), application.applicant.email)

    application.refresh_from_db()
    assert application.status == "approved"


def test_removed_dealer_loses_access(operator_client, create_client):
    dealer = DealerFactory()

    remove_staff(operator_client, dealer)

    assert create_client(dealer).get("/dealer/listings").status_code == 403


def test_removal_expires_the_offers_that_the_dealer_wrote(operator_client):
    offer = DealerOfferFactory()

    remove_staff(operator_client, offer.author)

    offer.refresh_from_db()
    assert offer.status == "expired"


def test_removal_releases_the_advisors_requests(operator_client):
    advisor = AdvisorFactory()
    lender_response = LenderResponseFactory(partner=advisor.partner, advisor=advisor)

    remove_staff(operator_client, advisor)

    lender_response.refresh_from_db()
    assert lender_response.advisor is None


def test_removal_leaves_the_staff_of_another_partner(operator_client):
    dealer = DealerFactory()

    operator_client.delete(f"/operator/partners/{PartnerFactory().id}/staff/{dealer.id}")

    dealer.refresh_from_db()
    assert dealer.role == "dealer"


def test_deactivation_ends_the_access_of_an_existing_token(operator_client, create_client):
    dealer = DealerFactory()
    dealer_client = create_client(dealer)

    deactivate_partner(operator_client, dealer.partner)

    assert dealer_client.get("/dealer/listings").status_code == 403


def test_deactivation_expires_open_offers(operator_client):
    offer = DealerOfferFactory()

    deactivate_partner(operator_client, offer.partner)

    offer.refresh_from_db()
    assert offer.status == "expired"


def test_deactivation_withdraws_a_lenders_pending_requests(operator_client):
    lender_response = LenderResponseFactory()

    deactivate_partner(operator_client, lender_response.partner)

    lender_response.refresh_from_db()
    assert lender_response.is_withdrawn


def test_deactivation_publishes_an_account_change_to_all_staff(operator_client, capture_events):
    partner = PartnerFactory()
    staff = DealerFactory.create_batch(2, partner=partner)

    events = capture_events(lambda: deactivate_partner(operator_client, partner))

    assert events >= {(f"user.{member.id}", "me") for member in staff}


def test_reactivation_restores_access(operator_client, create_client):
    dealer = DealerFactory(partner__is_active=False)

    operator_client.post(f"/operator/partners/{dealer.partner_id}/reactivate")

    assert create_client(dealer).get("/dealer/listings").status_code == 200
