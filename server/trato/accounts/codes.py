"""Six-digit codes that prove control of an email address or phone number."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction
from django.utils import timezone

from trato.accounts.models import SignInCode
from trato.core.errors import InvalidFieldError, ServiceUnavailableError
from trato.core.messaging import is_email, send_message
from trato.core.rate_limits import enforce_rate_limit
from trato.core.text import LocalizedText

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5

SUBJECT = LocalizedText(es="Tu código de Trato", en="Your Trato code")
BODY = LocalizedText(
    es="Tu código es {code}. Vence en 10 minutos. No lo compartas: nadie de Trato te lo pedirá.",
    en="Your code is {code}. It expires in 10 minutes. Keep it private: Trato never asks for it.",
)


def send_code(*, contact: str, language: str, client_address: str) -> None:
    if not is_email(contact) and settings.SMS_BACKEND is None:
        raise InvalidFieldError(
            field="contact", code="phone_channel_disabled", detail="No SMS gateway is configured."
        )
    enforce_rate_limit(scope="code_request_per_address", subject=client_address)
    enforce_rate_limit(scope="code_request_per_contact", subject=contact)

    code = f"{secrets.randbelow(1_000_000):06}"
    try:
        send_message(
            contact=contact, subject=SUBJECT.render(language), body=BODY.render(language, code=code)
        )
    except OSError as error:
        raise ServiceUnavailableError("The code was not sent.", "code_not_sent") from error

    # Stored after the send, so that a failed send leaves the previous code valid.
    SignInCode.objects.update_or_create(
        contact=contact,
        defaults={
            "code_hash": make_password(code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )


def consume_code(*, contact: str, code: str, client_address: str) -> None:
    """Raise 400 unless `code` is valid. Call it outside a transaction, so that failures count."""
    enforce_rate_limit(scope="code_attempt_per_address", subject=client_address)
    enforce_rate_limit(scope="code_attempt_per_contact", subject=contact)

    with transaction.atomic():
        stored_code = (
            SignInCode.objects.select_for_update()
            .filter(
                contact=contact,
                expires_at__gt=timezone.now(),
                failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
            )
            .first()
        )
        if stored_code is None:
            raise InvalidFieldError(
                field="code", code="code_expired", detail="contact has no valid code."
            )
        if check_password(code, stored_code.code_hash):
            stored_code.delete()
            return
        stored_code.failed_attempt_count += 1
        stored_code.save()
    raise InvalidFieldError(field="code", code="code_incorrect", detail="code does not match.")
