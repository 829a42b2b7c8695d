import re
from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from dev.models import RecordedMessage
from tests.helpers import get_error
from trato.accounts.models import SessionToken, SignInCode
from trato.accounts.tests.factories import UserFactory
from trato.notifications.models import Notification

EMAIL = "laura@example.com"


@pytest.fixture(autouse=True)
def _record_messages(settings, time_machine):
    settings.EMAIL_BACKEND = "dev.fakes.RecordingEmailBackend"
    time_machine.move_to("2026-06-01T12:00:00Z")


def request_code(client, contact=EMAIL):
    client.post("/auth/request", {"contact": contact})
    return re.search(r"\d{6}", RecordedMessage.objects.latest("id").body).group()


def verify_code(client, code, contact=EMAIL):
    return client.post("/auth/verify", {"contact": contact, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_correct_code_returns_a_working_token(guest_client):
    token = verify_code(guest_client, request_code(guest_client)).json()["token"]

    response = guest_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


@pytest.mark.parametrize(
    "contact", ["300 123 4567", "+57 3001234567", "(300) 123-4567", " Laura@Example.com "]
)
def test_any_spelling_of_a_contact_signs_in_to_one_account(guest_client, contact):
    user = UserFactory(email=EMAIL, phone="+573001234567")

    response = verify_code(guest_client, request_code(guest_client, contact), contact)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("contact", ["laura", "laura@", "300 123", "a@b.co\nBcc: c@d.co"])
def test_malformed_contact_is_rejected(guest_client, contact):
    response = guest_client.post("/auth/request", {"contact": contact})

    assert get_error(response) == (400, "invalid_contact", "contact")


def test_unverified_phone_does_not_sign_in_to_its_account(guest_client):
    user = UserFactory(phone="", unverified_phone="+573001234567")

    response = verify_code(guest_client, request_code(guest_client, "3001234567"), "3001234567")

    assert response.json()["user"]["id"] != str(user.id)


def test_code_is_stored_only_as_a_hash(guest_client):
    request_code(guest_client)

    assert SignInCode.objects.get().code_hash.startswith("pbkdf2_sha256$")
    assert not Notification.objects.exists()


def test_token_is_not_stored(guest_client):
    token = verify_code(guest_client, request_code(guest_client)).json()["token"]

    assert SessionToken.objects.get().key != token


def test_code_is_single_use(guest_client):
    code = request_code(guest_client)
    verify_code(guest_client, code)

    assert get_error(verify_code(guest_client, code)) == (400, "code_expired", "code")


def test_only_the_newest_code_is_valid(guest_client):
    with mock.patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code(guest_client)
        request_code(guest_client)

    assert get_error(verify_code(guest_client, "111111")) == (400, "code_incorrect", "code")


def test_code_expires_after_ten_minutes(guest_client, time_machine):
    code = request_code(guest_client)
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert get_error(verify_code(guest_client, code)) == (400, "code_expired", "code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_tries_end_the_code(guest_client, wrong_count, expected_status):
    code = request_code(guest_client)
    for _ in range(wrong_count):
        verify_code(guest_client, get_wrong_code(code))

    assert verify_code(guest_client, code).status_code == expected_status


def test_new_code_does_not_reset_the_contacts_attempt_limit(guest_client):
    for _ in range(3):
        code = request_code(guest_client)
        for _ in range(5):
            verify_code(guest_client, get_wrong_code(code))

    assert verify_code(guest_client, request_code(guest_client)).status_code == 429


def test_sixth_request_for_a_contact_is_throttled(guest_client):
    responses = [guest_client.post("/auth/request", {"contact": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_forged_forwarded_header_does_not_evade_the_address_limit(
    guest_client, settings, proxy_count
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "code_request_per_address": (2, 3600)}

    responses = [
        guest_client.post(
            "/auth/request",
            {"contact": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}, 198.51.100.7"},
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_failed_send_is_a_503(guest_client):
    guest_client.raise_request_exception = False
    with mock.patch("trato.core.messaging.send_mail", side_effect=ConnectionRefusedError):
        response = guest_client.post("/auth/request", {"contact": EMAIL})

    assert get_error(response) == (503, "code_not_sent", None)


def test_address_that_smtp_cannot_encode_is_a_503(guest_client, settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    guest_client.raise_request_exception = False
    with mock.patch("smtplib.SMTP"):
        response = guest_client.post("/auth/request", {"contact": "ana@a\u05d0.com"})

    assert get_error(response) == (503, "code_not_sent", None)


def test_phone_is_refused_without_an_sms_gateway(guest_client, settings):
    settings.SMS_BACKEND = None

    response = guest_client.post("/auth/request", {"contact": "3001234567"})

    assert get_error(response) == (400, "phone_channel_disabled", "contact")


def test_sign_out_revokes_that_devices_token_only(create_client):
    user = UserFactory()
    phone, tablet = create_client(user), create_client(user)

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_signed_in_user_links_a_phone_with_its_code(create_client):
    client = create_client(UserFactory(phone=""))
    code = request_code(client, "3001234567")

    response = client.post("/me/contacts", {"contact": "300 123 4567", "code": code})

    assert response.json()["phone"] == "+573001234567"


def test_contact_of_another_account_cannot_be_linked(create_client):
    UserFactory(email=EMAIL)
    client = create_client(UserFactory())

    response = client.post("/me/contacts", {"contact": EMAIL, "code": request_code(client)})

    assert get_error(response) == (409, "contact_in_use", None)
