from typing import Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

from trato.core.errors import RecipientRejectedError

GATEWAY_TIMEOUT_SECONDS = 10
REJECTION_STATUS_CODES = (httpx.codes.BAD_REQUEST, httpx.codes.UNPROCESSABLE_ENTITY)


class SmsBackend(Protocol):
    def send_message(self, *, phone: str, body: str) -> None:
        """Send one SMS, or raise OSError."""


class GatewaySmsBackend:
    def send_message(self, *, phone: str, body: str) -> None:
        token = settings.SMS_GATEWAY_TOKEN
        try:
            response = httpx.post(
                settings.SMS_GATEWAY_URL,
                json={"to": phone, "body": body},
                headers={"Authorization": f"Bearer {token}"} if token else {},
                timeout=GATEWAY_TIMEOUT_SECONDS,
            )
            if response.status_code in REJECTION_STATUS_CODES:
                raise RecipientRejectedError(f"SMS gateway answered {response.status_code}.")
            response.raise_for_status()
        except httpx.HTTPError as error:
            # The httpx message quotes the URL, which may hold the gateway's credentials.
            raise OSError(f"SMS gateway request failed: {type(error).__name__}") from None


def get_sms_backend() -> SmsBackend:
    if settings.SMS_BACKEND is None:
        raise OSError("SMS_GATEWAY_URL is not configured.")
    backend: SmsBackend = import_string(settings.SMS_BACKEND)()
    return backend
