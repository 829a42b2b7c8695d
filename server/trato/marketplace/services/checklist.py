from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from trato.accounts.models import User
from trato.marketplace.messages.introductions import TRANSFER_REGISTERED, TRANSFER_REMINDER
from trato.marketplace.models import Introduction
from trato.marketplace.models.checklist import ChecklistStep
from trato.marketplace.models.introduction import (
    TRANSFER_REMINDER_INTERVAL,
    TRANSFER_REMINDER_PERIOD,
    IntroductionRole,
)
from trato.marketplace.services.events import publish_introduction_change
from trato.marketplace.services.introductions import (
    lock_introduction,
    notify_parties,
    require_current_party,
)
from trato.marketplace.services.locking import lock_listing


@transaction.atomic
def set_step_completion(
    *, user: User, introduction_id: UUID, step: str, is_completed: bool
) -> None:
    introduction = lock_introduction(user, introduction_id)
    require_current_party(introduction, user)
    role = introduction.get_role(user)
    # A buyer could present their own mark of the payment step as proof of payment.
    if step == ChecklistStep.PAYMENT and role != IntroductionRole.SELLER:
        raise PermissionDenied("Only the seller can mark the payment step.", code="seller_only")

    completed_step = introduction.completed_steps.filter(step=step)
    if completed_step.exists() == is_completed:
        return
    if is_completed:
        introduction.completed_steps.create(step=step, completed_by=role)
    else:
        completed_step.delete()

    if step == ChecklistStep.TRANSFER_REGISTRATION:
        if is_completed:
            _cancel_reminder(introduction)
            notify_parties(introduction, TRANSFER_REGISTERED, actor=user)
        else:
            _schedule_reminder(introduction)
    publish_introduction_change(introduction)


@transaction.atomic
def send_transfer_reminder(*, listing_id: UUID) -> None:
    """Remind both parties of the listing's introduction, if its reminder is still due."""
    listing = lock_listing(listing_id)
    introduction = listing.introductions.filter(next_reminder_at__lte=timezone.now()).first()
    if introduction is not None:
        notify_parties(introduction, TRANSFER_REMINDER)
        _schedule_reminder(introduction)


def _schedule_reminder(introduction: Introduction) -> None:
    due_at = timezone.now() + TRANSFER_REMINDER_INTERVAL
    is_within_period = due_at <= introduction.created_at + TRANSFER_REMINDER_PERIOD
    introduction.next_reminder_at = due_at if is_within_period else None
    introduction.save(update_fields=["next_reminder_at"])


def _cancel_reminder(introduction: Introduction) -> None:
    introduction.next_reminder_at = None
    introduction.save(update_fields=["next_reminder_at"])
