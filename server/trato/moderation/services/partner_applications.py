"""Applications to become a partner. Each changes under the lock of its applicant's row."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import Partner, User
from trato.accounts.selectors import list_operators
from trato.core.errors import ConflictError
from trato.core.transitions import change_status
from trato.moderation.messages import partners as messages
from trato.moderation.models import PARTNER_APPLICATION_TRANSITIONS, PartnerApplication
from trato.moderation.services.accounts import lock_account
from trato.moderation.services.partners import (
    PARTNER_STATUS_TARGET,
    assign_staff_role,
    publish_partner_change,
    require_no_staff_role,
)
from trato.notifications.service import Target, notify_users

Status = PartnerApplication.Status


@transaction.atomic
def submit_partner_application(*, applicant: User, **fields: Any) -> PartnerApplication:
    """While the user has a pending application, this returns it unchanged."""
    applicant = lock_user(applicant)
    require_no_staff_role(applicant)
    application, is_created = applicant.partner_applications.get_or_create(
        status=Status.PENDING, defaults=fields
    )
    if is_created:
        target = Target("OperatorPartnerApplication", {"applicationId": str(application.id)})
        notify_users(list_operators(), messages.NEW_APPLICATION, target, city=application.city.name)
        publish_partner_change(applicant)
    return application


@transaction.atomic
def approve_partner_application(*, operator: User, application_id: UUID) -> PartnerApplication:
    """Create the partner, with the applicant as its first staff member."""
    application = _lock_application(application_id)
    if application.status == Status.APPROVED:
        return application
    _save_decision(application, Status.APPROVED, operator=operator)

    name = application.company_name
    if Partner.objects.filter(kind=application.kind, name__iexact=name).exists():
        raise ConflictError(
            code="partner_exists", detail="A partner has this kind and company_name."
        )
    partner = Partner.objects.create(kind=application.kind, name=name)
    assign_staff_role(application.applicant, partner)
    notify_users(
        [application.applicant], messages.APPLICATION_APPROVED, PARTNER_STATUS_TARGET, partner=name
    )
    return application


@transaction.atomic
def reject_partner_application(
    *, operator: User, application_id: UUID, reason: str
) -> PartnerApplication:
    application = _lock_application(application_id)
    if application.status != Status.REJECTED:
        _save_decision(application, Status.REJECTED, operator=operator, reason=reason)
        applicant = application.applicant
        notify_users(
            [applicant], messages.APPLICATION_REJECTED, PARTNER_STATUS_TARGET, reason=reason
        )
        publish_partner_change(applicant)
    return application


def _lock_application(application_id: UUID) -> PartnerApplication:
    applicant_id = get_object_or_404(PartnerApplication, id=application_id).applicant_id
    return lock_account(applicant_id).partner_applications.get(id=application_id)


def _save_decision(
    application: PartnerApplication, status: str, *, operator: User, reason: str = ""
) -> None:
    change_status(
        application,
        status,
        PARTNER_APPLICATION_TRANSITIONS,
        decided_by=operator,
        decided_at=timezone.now(),
        decision_reason=reason,
    )
