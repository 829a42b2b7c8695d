from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.models import User
from trato.notifications.models import NotificationSettings


def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    notification = get_object_or_404(user.notifications, id=notification_id)
    user.notifications.filter(id=notification.id, read_at=None).update(read_at=timezone.now())


def mark_all_notifications_read(*, user: User) -> None:
    user.notifications.filter(read_at=None).update(read_at=timezone.now())


def save_notification_settings(
    *, user: User, muted_alerts: list[str], muted_messages: list[str]
) -> NotificationSettings:
    settings, _ = NotificationSettings.objects.update_or_create(
        user=user, defaults={"muted_alerts": muted_alerts, "muted_messages": muted_messages}
    )
    return settings


def erase_notifications(*, user: User) -> None:
    user.notifications.all().delete()
    NotificationSettings.objects.filter(user=user).delete()
