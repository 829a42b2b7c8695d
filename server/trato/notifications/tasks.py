from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from trato.core.scheduling import periodic_task
from trato.notifications.delivery import send_outbox_row
from trato.notifications.models import Notification

DELIVERY_BATCH_SIZE = 500
RETENTION_PERIOD = timedelta(days=180)


@shared_task
def deliver_notification(notification_id: str) -> None:
    send_outbox_row(notification_id)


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
