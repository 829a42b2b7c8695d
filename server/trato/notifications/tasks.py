import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from trato.core.messaging import send_message
from trato.core.scheduling import periodic_task
from trato.notifications.models import Notification
from trato.notifications.selectors import get_notification_settings

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
DELIVERY_BATCH_SIZE = 500
RETENTION_PERIOD = timedelta(days=180)


def get_retry_delay(attempt_count: int) -> timedelta:
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, 10)
    return min(delay, MAX_RETRY_DELAY)


@shared_task
@transaction.atomic
def deliver_notification(notification_id: str) -> None:
    """Send a due outbox row by email, or by SMS to an account with no email."""
    notification = (
        Notification.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("user")
        .filter(id=notification_id, next_attempt_at__lte=timezone.now())
        .first()
    )
    if notification is None:
        return
    if notification.category in get_notification_settings(notification.user).muted_messages:
        notification.next_attempt_at = None
        notification.save(update_fields=["next_attempt_at"])
        return

    notification.attempt_count += 1
    try:
        send_message(
            contact=notification.user.email or notification.user.phone,
            subject=notification.title,
            body=notification.body,
        )
    except OSError as error:
        logger.warning("Notification %s was not delivered: %r", notification.id, error)
        notification.next_attempt_at = timezone.now() + get_retry_delay(notification.attempt_count)
    else:
        notification.next_attempt_at = None
        notification.delivered_at = timezone.now()
    notification.save(update_fields=["attempt_count", "next_attempt_at", "delivered_at"])


@periodic_task(timedelta(seconds=30))
def deliver_due_notifications() -> None:
    due_ids = (
        Notification.objects.filter(next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .values_list("id", flat=True)
    )
    for notification_id in due_ids[:DELIVERY_BATCH_SIZE]:
        deliver_notification.delay(str(notification_id))


@periodic_task(timedelta(hours=6))
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
