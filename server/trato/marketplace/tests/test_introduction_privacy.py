"""Who sees what of an introduction."""

from datetime import date

import pytest
from django.utils import timezone

from tests.helpers import get_error, list_notification_titles
from trato.accounts.models import User
from trato.accounts.tests.factories import DealerFactory, OperatorFactory, UserFactory
from trato.marketplace.services.acceptance import create_introduction
from trato.marketplace.services.introductions import fail_introduction, set_id_number_sharing
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def introduction():
    seller = UserFactory(
        full_name="Laura Gómez",
        phone="+573001112233",
        email="laura@example.com",
        id_number="1020304050",
    )
    return create_accepted_bid_introduction(ListingFactory(seller=seller, plate="JKL427"))


@pytest.fixture
def get_as(create_client, introduction):
    return lambda user: create_client(user).get(f"/introductions/{introduction.id}").json()


def share_seller_id_number(introduction):
    set_id_number_sharing(user=introduction.seller, introduction_id=introduction.id, is_shared=True)


def test_buyer_sees_the_seller_contacts_without_the_id_number(introduction, get_as):
    assert get_as(introduction.buyer)["seller"] == {
        "full_name": "Laura Gómez",
        "phone": "+573001112233",
        "email": "laura@example.com",
        "city_name": "Medellín",
        "shares_id_number": False,
        "id_type": None,
        "id_number": None,
    }


def test_buyer_sees_the_full_plate_and_vehicle_facts(introduction, get_as):
    assert get_as(introduction.buyer)["vehicle"] == {
        "plate": "JKL427",
        "make_name": "Nissan",
        "model_name": "Kicks",
        "year": 2021,
        "km": 48_300,
        "fuel": "gasoline",
        "vehicle_type": "car",
    }


def test_unverified_phone_is_the_contact_of_an_email_account(introduction, get_as):
    User.objects.filter(id=introduction.buyer_id).update(phone="", unverified_phone="+573004445566")

    assert get_as(introduction.seller)["buyer"]["phone"] == "+573004445566"


def test_operator_sees_the_contacts(get_as):
    body = get_as(OperatorFactory())

    assert (body["role"], body["seller"]["phone"]) == ("operator", "+573001112233")


def test_non_party_gets_not_found(introduction, create_client):
    assert create_client(UserFactory()).get(f"/introductions/{introduction.id}").status_code == 404


def test_party_sees_their_own_id_number(introduction, get_as):
    assert get_as(introduction.seller)["seller"]["id_number"] == "1020304050"


def test_shared_id_number_is_visible_to_the_other_party(introduction, create_client, get_as):
    create_client(introduction.seller).put(
        f"/introductions/{introduction.id}/id-number-sharing", {"is_shared": True}
    )

    assert get_as(introduction.buyer)["seller"]["id_number"] == "1020304050"


def test_sharing_does_not_reveal_the_other_party_id_number(introduction, get_as):
    share_seller_id_number(introduction)

    assert get_as(introduction.seller)["buyer"]["id_number"] is None


def test_shared_id_number_is_hidden_from_the_operator(introduction, get_as):
    share_seller_id_number(introduction)

    assert get_as(OperatorFactory())["seller"]["id_number"] is None


def test_sharing_can_be_revoked(introduction, create_client, get_as):
    share_seller_id_number(introduction)

    create_client(introduction.seller).put(
        f"/introductions/{introduction.id}/id-number-sharing", {"is_shared": False}
    )

    assert get_as(introduction.buyer)["seller"]["id_number"] is None


def test_repeated_sharing_notifies_the_other_party_once(introduction, sent_notifications):
    share_seller_id_number(introduction)
    share_seller_id_number(introduction)

    assert list_notification_titles(sent_notifications, introduction.buyer) == [
        "Te compartieron un documento"
    ]


def test_operator_cannot_share_an_id_number(introduction, create_client):
    response = create_client(OperatorFactory()).put(
        f"/introductions/{introduction.id}/id-number-sharing", {"is_shared": True}
    )

    assert get_error(response) == (403, "party_only", None)


def test_failure_hides_contacts_and_plate(introduction, get_as):
    fail_introduction(user=introduction.seller, introduction_id=introduction.id)

    body = get_as(introduction.buyer)

    assert (body["seller"], body["buyer"], body["vehicle"]) == (None, None, None)


def test_deleted_party_is_anonymous(introduction, get_as):
    User.objects.filter(id=introduction.seller_id).update(deleted_at=timezone.now())

    assert get_as(introduction.buyer)["seller"] is None


def test_dealer_introduction_names_the_firm(create_client):
    listing, dealer = ListingFactory(), DealerFactory(partner__name="Autos del Valle")
    offer = listing.dealer_offers.create(
        partner=dealer.partner, author=dealer, amount=35_000_000, valid_until=date(2099, 1, 1)
    )
    introduction = create_introduction(listing, buyer=dealer, amount=35_000_000, dealer_offer=offer)

    response = create_client(listing.seller).get(f"/introductions/{introduction.id}")

    assert response.json()["dealer_name"] == "Autos del Valle"
