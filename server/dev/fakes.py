import uuid
from collections.abc import Sequence
from types import SimpleNamespace
from typing import Any, ClassVar

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.models import RecordedMessage


def record_message(*, recipient: str, subject: str = "", body: str) -> None:
    RecordedMessage.objects.create(recipient=recipient, subject=subject, body=body)
    print(f"Message to {recipient}: {body}", flush=True)


class RecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.to:
                record_message(
                    recipient=recipient, subject=str(message.subject), body=str(message.body)
                )
        return len(email_messages)


class RecordingSmsBackend:
    def send_message(self, *, phone: str, body: str) -> None:
        record_message(recipient=phone, body=body)


class InMemoryNotificationService:
    records: ClassVar[list[SimpleNamespace]] = []

    def send(self, **notification: Any) -> uuid.UUID:
        self.records.append(SimpleNamespace(**notification))
        return uuid.uuid4()
