from dataclasses import dataclass

from django.db.models import QuerySet

from trato.accounts.models import User
from trato.notifications.models import Notification, NotificationSettings

MAX_UNREAD_COUNT = 100
MAX_ALERT_COUNT = 5


@dataclass(frozen=True)
class UnreadSummary:
    unread_count: int
    alerts: list[Notification]


def list_notifications(user: User) -> QuerySet[Notification]:
    return user.notifications.order_by("-created_at")


def get_notification_settings(user: User) -> NotificationSettings:
    return NotificationSettings.objects.filter(user=user).first() or NotificationSettings(user=user)


def get_unread_summary(user: User) -> UnreadSummary:
    """`alerts` are the newest unread notifications of the categories that may raise an alert."""
    unread = list_notifications(user).filter(read_at=None)
    alerts = unread.exclude(category__in=get_notification_settings(user).muted_alerts)
    return UnreadSummary(
        unread_count=unread.order_by()[:MAX_UNREAD_COUNT].count(),
        alerts=list(alerts[:MAX_ALERT_COUNT]),
    )
