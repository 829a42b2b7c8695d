import logging
from unittest import mock

import pytest
from django.db import OperationalError
from rest_framework.exceptions import ValidationError

from tests.helpers import get_error
from trato.core.fields import MoneyField
from trato.core.logging import RedactingFormatter


def post_json_text(client, text):
    return client.post("/auth/request", text, content_type="application/json")


def test_unknown_url_is_a_json_404(guest_client):
    assert get_error(guest_client.get("/unknown")) == (404, "not_found", None)


def test_oversized_body_is_a_413(guest_client):
    assert get_error(post_json_text(guest_client, " " * 300_000)) == (413, "body_too_large", None)


@pytest.mark.parametrize("text", ["{", "[" * 100_000], ids=["malformed", "deeply_nested"])
def test_unreadable_json_is_a_400(guest_client, text):
    assert get_error(post_json_text(guest_client, text)) == (400, "parse_error", None)


def test_unreachable_database_is_a_503(guest_client):
    guest_client.raise_request_exception = False
    with mock.patch("trato.core.views.connection") as connection:
        connection.ensure_connection.side_effect = OperationalError
        response = guest_client.get("/health")

    assert get_error(response) == (503, "service_unavailable", None)


@pytest.mark.parametrize("value", ["150.000", "150", 1.5, True, 0, 100_000_000_001])
def test_money_is_a_json_integer_in_range(value):
    with pytest.raises(ValidationError):
        MoneyField().run_validation(value)


def test_log_line_holds_no_contact():
    record = logging.makeLogRecord({"msg": "Refused laura@example.com and +573001234567"})

    assert RedactingFormatter().format(record) == "Refused [redacted] and [redacted]"


def test_lone_surrogate_quoted_in_an_error_is_a_400(guest_client):
    response = post_json_text(guest_client, r'{"contact": "ana@example.com", "language": "\ud800"}')

    assert get_error(response) == (400, "invalid_choice", "language")
