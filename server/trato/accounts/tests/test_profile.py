import pytest

from tests.helpers import get_error
from trato.accounts.services import get_or_create_user
from trato.accounts.tests.factories import DealerFactory
from trato.catalog.tests.factories import CityFactory


@pytest.fixture
def new_user(db):
    return get_or_create_user(contact="laura@example.com")


@pytest.fixture
def put_profile(create_client, new_user):
    def put_with_fields(**fields):
        profile = {
            "full_name": "Laura Gómez",
            "id_type": "CC",
            "id_number": "1020304050",
            "city_id": CityFactory().id,
            "privacy_accepted": True,
        }
        return create_client(new_user).put("/me", {**profile, **fields})

    return put_with_fields


def test_saving_the_profile_completes_it(put_profile):
    assert put_profile().json()["is_profile_complete"] is True


def test_profile_completion_records_the_policy_version(put_profile, new_user, settings):
    settings.PRIVACY_POLICY_VERSION = "2030-05"

    put_profile()

    new_user.refresh_from_db()
    assert new_user.privacy_policy_version == "2030-05"


@pytest.mark.parametrize(
    ("id_type", "typed_number", "expected"),
    [("CC", "1.020.304.050", "1020304050"), ("PAS", "ab 123456", "AB123456")],
)
def test_id_number_is_normalized(put_profile, id_type, typed_number, expected):
    assert put_profile(id_type=id_type, id_number=typed_number).json()["id_number"] == expected


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"id_number": "10203A"}, "invalid_id_number"),
        ({"privacy_accepted": False}, "privacy_not_accepted"),
        ({"full_name": "Laura\0"}, "null_characters_not_allowed"),
        ({"city_id": 10**30}, "max_value"),
        ({"unverified_phone": "123"}, "invalid_phone"),
    ],
)
def test_bad_value_is_rejected_under_its_field(put_profile, fields, expected_code):
    assert get_error(put_profile(**fields)) == (400, expected_code, *fields)


def test_profile_cannot_set_role_or_verified_contacts(put_profile):
    user = put_profile(role="operator", email="other@example.com", phone="+573001234567").json()

    assert (user["role"], user["email"], user["phone"]) == ("user", "laura@example.com", "")


def test_staff_of_an_inactive_partner_is_an_ordinary_user(create_client):
    dealer = DealerFactory(partner__is_active=False)

    assert create_client(dealer).get("/me").json()["role"] == "user"


def test_language_is_saved(create_client, new_user):
    client = create_client(new_user)

    client.put("/me/language", {"language": "en"})

    assert client.get("/me").json()["language"] == "en"
