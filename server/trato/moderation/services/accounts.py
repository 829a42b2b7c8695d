"""Helpers for the operator's changes to another user's account."""

from collections.abc import Iterable
from uuid import UUID

from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.core.events import get_user_topic, publish_event


def lock_account(user_id: UUID) -> User:
    """Unlike `lock_user`, a deleted account is a 404: a 401 would sign the operator out."""
    return get_object_or_404(
        User.objects.select_for_update(no_key=True), id=user_id, deleted_at=None
    )


def publish_account_change(users: Iterable[User]) -> None:
    """Make each user's devices reconnect, which gives them their new topics and profile."""
    publish_event(topics=[get_user_topic(user.id) for user in users], resource="me")
