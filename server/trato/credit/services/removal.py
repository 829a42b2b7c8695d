"""Credit changes for a removed user, advisor or lender. Call them after any listing lock."""

from django.db import transaction
from django.db.models import F, QuerySet

from trato.accounts.models import Partner, User
from trato.credit import messages
from trato.credit.models import PENDING_STATUSES, CreditApplication, LenderResponse
from trato.credit.services.closing import close_if_answered, revoke_application, withdraw_responses
from trato.credit.services.events import notify_applicant, publish_application_change


@transaction.atomic
def cancel_open_application(*, user: User) -> None:
    for application in _lock_applications(
        user.credit_applications.filter(status=CreditApplication.Status.OPEN)
    ):
        revoke_application(application)


@transaction.atomic
def erase_credit_data(*, user: User) -> None:
    """Delete the user's applications with their finances and replies, and release their rows."""
    # An advisor's message often holds their own name or phone.
    response_ids = list(LenderResponse.objects.filter(advisor=user).values_list("id", flat=True))
    release_advisor_responses(advisor=user)
    LenderResponse.objects.filter(id__in=response_ids).update(message="")
    for application in _lock_applications(
        user.credit_applications.exclude(status=CreditApplication.Status.CANCELLED)
    ):
        revoke_application(application)
    user.credit_applications.all().delete()


@transaction.atomic
def release_advisor_responses(*, advisor: User) -> None:
    """Take a removed advisor's name and contact off every row, for a colleague to continue."""
    responses = LenderResponse.objects.filter(advisor=advisor)
    open_applications = _lock_applications(
        CreditApplication.objects.filter(
            status=CreditApplication.Status.OPEN, responses__in=responses
        )
    )
    responses.update(advisor=None, version=F("version") + 1)
    for application in open_applications:
        publish_application_change(application)


@transaction.atomic
def withdraw_lender_responses(*, partner: Partner) -> None:
    """Stop waiting for a deactivated lender, and close what waited for that lender alone."""
    pending_responses = LenderResponse.objects.filter(
        partner=partner, status__in=PENDING_STATUSES, is_withdrawn=False
    )
    applications = _lock_applications(
        CreditApplication.objects.filter(
            status=CreditApplication.Status.OPEN, responses__in=pending_responses
        )
    )
    withdraw_responses(pending_responses)
    for application in applications:
        close_if_answered(application)
        notify_applicant(application, messages.LENDER_DEACTIVATED, lender=partner.name)
        publish_application_change(application)


def _lock_applications(applications: QuerySet[CreditApplication]) -> list[CreditApplication]:
    return list(applications.select_for_update(of=["self"], no_key=True).order_by("id"))
