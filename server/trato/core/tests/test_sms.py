from unittest import mock

import httpx
import pytest

from trato.core.errors import RecipientRejectedError
from trato.core.sms import GatewaySmsBackend

GATEWAY_URL = "https://sms.example/send"


@pytest.fixture
def post(settings):
    settings.SMS_GATEWAY_URL = GATEWAY_URL
    settings.SMS_GATEWAY_TOKEN = "secret"
    with mock.patch("httpx.post") as mocked_post:
        yield mocked_post


def test_message_is_posted_to_the_gateway(post):
    GatewaySmsBackend().send_message(phone="+573001234567", body="Hola")

    post.assert_called_once_with(
        GATEWAY_URL,
        json={"to": "+573001234567", "body": "Hola"},
        headers={"Authorization": "Bearer secret"},
        timeout=10,
    )


def test_gateway_refusal_raises_os_error(post):
    post.return_value = httpx.Response(500, request=httpx.Request("POST", GATEWAY_URL))

    with pytest.raises(OSError, match="SMS gateway request failed"):
        GatewaySmsBackend().send_message(phone="+573001234567", body="Hola")


def test_gateway_422_is_a_rejected_recipient(post):
    post.return_value = httpx.Response(422)

    with pytest.raises(RecipientRejectedError):
        GatewaySmsBackend().send_message(phone="+573001234567", body="Hola")


def test_config_omits_the_phone_channel_without_a_gateway(guest_client, settings):
    settings.SMS_BACKEND = None

    assert guest_client.get("/config").json()["sign_in_channels"] == ["email"]
