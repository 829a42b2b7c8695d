"""Sends outbox rows by email, or by SMS to an account with no email."""

import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from trato.core.errors import RecipientRejectedError
from trato.core.messaging import send_message
from trato.notifications.models import Notification
from trato.notifications.selectors import get_notification_settings

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# About three hours of retries, because a misconfigured relay also rejects recipients.
MAX_REJECTED_ATTEMPT_COUNT = 10


def get_retry_delay(attempt_count: int) -> timedelta:
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, 10)
    return min(delay, MAX_RETRY_DELAY)


def send_outbox_row(notification_id: str) -> None:
    """Send the row if it is due. No lock is held during the send, so no request waits for it."""
    notification = _start_attempt(notification_id)
    if notification is None:
        return
    outbox_row = Notification.objects.filter(id=notification.id)
    user = notification.user
    try:
        send_message(
            contact=user.email or user.phone, subject=notification.title, body=notification.body
        )
    except OSError as error:
        logger.warning("Notification %s was not delivered: %r", notification.id, error)
        is_rejected = isinstance(error, RecipientRejectedError)
        if is_rejected and notification.attempt_count >= MAX_REJECTED_ATTEMPT_COUNT:
            outbox_row.update(next_attempt_at=None)
    else:
        outbox_row.update(next_attempt_at=None, delivered_at=timezone.now())


@transaction.atomic
def _start_attempt(notification_id: str) -> Notification | None:
    """Return the row with its retry already scheduled, or None if it is not due or is muted."""
    now = timezone.now()
    notification = (
        Notification.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("user")
        .filter(id=notification_id, next_attempt_at__lte=now)
        .first()
    )
    if notification is None:
        return None
    if notification.category in get_notification_settings(notification.user).muted_messages:
        notification.next_attempt_at = None
        notification.save(update_fields=["next_attempt_at"])
        return None
    notification.attempt_count += 1
    notification.next_attempt_at = now + get_retry_delay(notification.attempt_count)
    notification.save(update_fields=["attempt_count", "next_attempt_at"])
    return notification
