from uuid import UUID

from django.utils import timezone

from trato.core.events import get_user_topic, publish_event
from trato.core.scheduling import enqueue_on_commit
from trato.notifications.models import Category, Notification
from trato.notifications.service import Target
from trato.notifications.tasks import deliver_notification


class OutboxNotificationService:
    def send(
        self,
        *,
        user_id: UUID,
        title: str,
        body: str,
        category: Category,
        target: Target,
        needs_answer: bool,
    ) -> UUID:
        notification = Notification.objects.create(
            user_id=user_id,
            title=title,
            body=body,
            category=category,
            target_screen=target.screen,
            target_params=dict(target.params),
            next_attempt_at=timezone.now() if needs_answer else None,
        )
        publish_event(topics=[get_user_topic(user_id)], resource="notifications")
        if needs_answer:
            enqueue_on_commit(deliver_notification, str(notification.id))
        return notification.id
