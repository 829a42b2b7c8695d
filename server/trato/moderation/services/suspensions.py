from uuid import UUID

from django.db import transaction
from django.utils import timezone

from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import OPERATORS_TOPIC, publish_event
from trato.credit.services.removal import cancel_open_application, release_advisor_responses
from trato.marketplace.services.questions import delete_unanswered_questions
from trato.marketplace.services.removal import remove_user_from_market
from trato.moderation.messages import reports as messages
from trato.moderation.services.accounts import lock_account, publish_account_change
from trato.notifications.service import Target, notify_users


@transaction.atomic
def suspend_user(*, user_id: UUID, reason: str) -> None:
    user = lock_account(user_id)
    if user.role == User.Role.OPERATOR:
        raise ConflictError(code="user_is_operator", detail="An operator cannot be suspended.")
    user.suspended_at = timezone.now()
    user.suspension_reason = reason
    _save_suspension(user)
    remove_user_from_market(user, takedown_reason=reason)
    delete_unanswered_questions(author=user)
    cancel_open_application(user=user)
    release_advisor_responses(advisor=user)
    notify_users([user], messages.ACCOUNT_SUSPENDED, Target("Account"), reason=reason)


@transaction.atomic
def lift_suspension(*, user_id: UUID) -> None:
    """What the suspension ended stays ended. An account that is not suspended is left as it is."""
    user = lock_account(user_id)
    if user.suspended_at is not None:
        user.suspended_at = None
        user.suspension_reason = ""
        _save_suspension(user)
        notify_users([user], messages.SUSPENSION_LIFTED, Target("Account"))


def _save_suspension(user: User) -> None:
    user.save(update_fields=["suspended_at", "suspension_reason"])
    publish_account_change([user])
    publish_event(topics=[OPERATORS_TOPIC], resource="reports")
