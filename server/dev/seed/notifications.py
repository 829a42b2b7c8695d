from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from trato.notifications.models import Notification

UNREAD_PERIOD = timedelta(days=2)


def mark_notifications_delivered() -> None:
    """Mark the outbox as delivered, so that seeding sends nothing, and older rows as read."""
    Notification.objects.filter(next_attempt_at__isnull=False).update(
        next_attempt_at=None, delivered_at=F("created_at")
    )
    Notification.objects.filter(created_at__lt=timezone.now() - UNREAD_PERIOD).update(
        read_at=F("created_at")
    )
