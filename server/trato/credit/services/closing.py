"""Closes an application. The caller holds the application's lock."""

from django.db.models import QuerySet

from trato.core.transitions import change_status
from trato.credit import messages
from trato.credit.models import (
    APPLICATION_TRANSITIONS,
    PENDING_STATUSES,
    CreditApplication,
    LenderResponse,
)
from trato.credit.services.delivery import stop_delivery
from trato.credit.services.events import (
    notify_applicant,
    notify_responsible_advisors,
    publish_application_change,
)


def withdraw_responses(responses: QuerySet[LenderResponse]) -> None:
    stop_delivery(responses)
    responses.update(is_withdrawn=True)


def close_application(application: CreditApplication, status: str) -> None:
    """Set `status`, and withdraw the application from the lenders that have not decided."""
    change_status(application, status, APPLICATION_TRANSITIONS)
    withdraw_responses(application.responses.filter(status__in=PENDING_STATUSES))
    publish_application_change(application)


def close_if_answered(application: CreditApplication) -> None:
    pending_responses = application.responses.filter(
        status__in=PENDING_STATUSES, is_withdrawn=False, partner__is_active=True
    )
    if not pending_responses.exists():
        close_application(application, CreditApplication.Status.ANSWERED)


def expire_application(application: CreditApplication) -> None:
    close_application(application, CreditApplication.Status.EXPIRED)
    notify_applicant(application, messages.APPLICATION_EXPIRED)


def revoke_application(application: CreditApplication) -> None:
    """Cancel the application and end every lender's access, decided or not."""
    assigned_responses = list(
        application.responses.filter(is_withdrawn=False, advisor__isnull=False).exclude(
            status=LenderResponse.Status.REJECTED
        )
    )
    close_application(application, CreditApplication.Status.CANCELLED)
    withdraw_responses(application.responses.all())
    for response in assigned_responses:
        response.is_withdrawn = True
        notify_responsible_advisors(response, messages.APPLICATION_CANCELLED)
