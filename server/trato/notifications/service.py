"""The interface through which every feature notifies a user."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from trato.accounts.models import User
from trato.core.text import LocalizedText
from trato.notifications.models import Category


@dataclass(frozen=True)
class Target:
    """The app route that a notification opens, such as `ListingDetail` with a `listingId`."""

    screen: str
    params: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class NotificationTemplate:
    category: Category
    title: LocalizedText
    body: LocalizedText
    # True for events that need an answer: they also go out by email or SMS.
    needs_answer: bool = False


class NotificationService(Protocol):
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
        """Record a notification in the caller's transaction and return its id."""


def notify_users(
    users: Iterable[User], template: NotificationTemplate, target: Target, **parameters: object
) -> list[UUID]:
    """Send `template` to each user in their language. No parameter may hold a name or contact."""
    service: NotificationService = import_string(settings.NOTIFICATION_SERVICE)()
    return [
        service.send(
            user_id=user.id,
            title=template.title.render(user.language, **parameters),
            body=template.body.render(user.language, **parameters),
            category=template.category,
            target=target,
            needs_answer=template.needs_answer,
        )
        for user in users
        if user.deleted_at is None
    ]
