import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.marketplace.services.questions import ask_question
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def look_up_account(operator_client):
    def post_contact(contact):
        return operator_client.post("/operator/account-lookup", {"contact": contact})

    return post_contact


@pytest.mark.parametrize("contact", [" Laura@Example.com ", "310 555 1234"])
def test_verified_contact_finds_its_account(look_up_account, contact):
    user = UserFactory(email="laura@example.com", phone="+573105551234")

    assert look_up_account(contact).json()["account"]["id"] == str(user.id)


def test_unverified_phone_finds_no_account(look_up_account):
    UserFactory(phone="", unverified_phone="+573105551234")

    assert look_up_account("310 555 1234").json() == {"account": None}


def test_deleted_account_is_not_found(look_up_account, create_client):
    create_client(UserFactory(email="laura@example.com")).delete("/me")

    assert look_up_account("laura@example.com").json() == {"account": None}


def test_malformed_contact_is_rejected(look_up_account):
    assert get_error(look_up_account("Laura")) == (400, "invalid_contact", "contact")


def test_staff_account_names_its_partner(look_up_account):
    dealer = DealerFactory()

    account = look_up_account(dealer.email).json()["account"]

    assert (account["role"], account["partner_name"]) == ("dealer", dealer.partner.name)


def test_account_counts_what_a_suspension_would_end(look_up_account):
    user, other_listing = UserFactory(), ListingFactory()
    ListingFactory(seller=user, status="sold")
    create_accepted_bid_introduction(ListingFactory(seller=user))
    create_accepted_bid_introduction(buyer=user)
    create_bid(other_listing, 30_000_000, user)
    create_bid(other_listing, 31_000_000, user)
    ask_question(author=user, listing_id=other_listing.id, text="¿Tiene dos llaves?")

    account = look_up_account(user.email).json()["account"]

    assert account["open_counts"] == {"listings": 1, "bids": 1, "introductions": 2, "questions": 1}
