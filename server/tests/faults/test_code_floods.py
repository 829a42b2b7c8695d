from collections import Counter
from functools import partial

import pytest
from django.contrib.auth.hashers import make_password
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from tests.helpers import get_error, run_in_thread_pool
from trato.accounts.codes import CODE_LIFETIME
from trato.accounts.models import SignInCode

pytestmark = pytest.mark.django_db(transaction=True)

EMAIL = "laura@example.com"


@pytest.fixture(autouse=True)
def _stay_in_one_rate_limit_window(time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z")


def request_code(contact, **environ):
    return APIClient().post("/auth/request", {"contact": contact}, **environ)


def verify_code(code):
    return APIClient().post("/auth/verify", {"contact": EMAIL, "code": code})


def count_statuses(requests):
    return Counter(response.status_code for response in run_in_thread_pool(requests))


def test_flood_for_one_contact_from_many_addresses_sends_five_codes():
    requests = [partial(request_code, EMAIL, REMOTE_ADDR=f"192.0.2.{index}") for index in range(40)]

    assert count_statuses(requests) == {204: 5, 429: 35}
    assert len(mail.outbox) == 5


def test_flood_with_forged_forwarded_headers_sends_sixty_codes():
    requests = [
        partial(request_code, f"user{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")
        for index in range(80)
    ]

    assert count_statuses(requests) == {204: 60, 429: 20}


def test_addresses_of_one_ipv6_network_share_a_limit(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "code_request_per_address": (2, 3600)}
    addresses = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:1::3", "2001:db8:0:2::1"]

    responses = [request_code(EMAIL, REMOTE_ADDR=address) for address in addresses]

    assert [response.status_code for response in responses] == [204, 204, 429, 204]


def test_concurrent_guesses_get_five_attempts():
    SignInCode.objects.create(
        contact=EMAIL, code_hash=make_password("999999"), expires_at=timezone.now() + CODE_LIFETIME
    )

    responses = run_in_thread_pool([partial(verify_code, f"{index:06}") for index in range(30)])

    error_codes = Counter(get_error(response)[1] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 10, "throttled": 15}
