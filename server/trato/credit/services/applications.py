"""The applicant's changes to an application."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.text import normalize_search_text
from trato.credit import messages
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.selectors import list_active_lenders, list_inactive_applications
from trato.credit.services.closing import close_application, expire_application, revoke_application
from trato.credit.services.delivery import notify_lender_advisors
from trato.credit.services.events import notify_responsible_advisors, publish_application_change
from trato.credit.services.locking import lock_application, lock_response
from trato.credit.services.responses import save_response_status


@transaction.atomic
def submit_application(
    *,
    user: User,
    vehicle_price: int,
    down_payment: int,
    amount: int,
    term_months: int,
    employment: str,
    monthly_income: int,
    monthly_debts: int,
    lender_ids: Collection[UUID],
    consent_version: str,
    credit_bureau_consent: bool,
) -> CreditApplication:
    """Send one application to each active lender that the consent text named in `lender_ids`."""
    user = lock_user(user)
    _require_no_open_application(user)
    lenders = list(list_active_lenders().filter(id__in=lender_ids))
    if not lenders:
        raise ConflictError(code="no_active_lender", detail="lender_ids holds no active lender.")

    application = user.credit_applications.create(
        full_name=user.full_name,
        id_type=user.id_type,
        id_number=user.id_number,
        search_name=normalize_search_text(user.full_name),
        vehicle_price=vehicle_price,
        down_payment=down_payment,
        amount=amount,
        term_months=term_months,
        employment=employment,
        monthly_income=monthly_income,
        monthly_debts=monthly_debts,
        consent_at=timezone.now(),
        consent_version=consent_version,
        consent_lender_names=[lender.name for lender in lenders],
        credit_bureau_consent=credit_bureau_consent,
    )
    for lender in lenders:
        notify_lender_advisors(application.responses.create(partner=lender))
    publish_application_change(application)
    return application


@transaction.atomic
def cancel_application(*, user: User, application_id: UUID) -> None:
    """Cancelling a cancelled application changes nothing."""
    lock_user(user)
    get_object_or_404(CreditApplication, id=application_id, user=user)
    application = lock_application(application_id)
    if application.status != CreditApplication.Status.CANCELLED:
        revoke_application(application)


@transaction.atomic
def reply_to_lender(*, user: User, response_id: UUID, text: str) -> LenderResponse:
    """Answer a needsInfo question. Repeating the last reply changes nothing."""
    lock_user(user)
    response = lock_response(_list_own_responses(user), response_id)
    if response.status != LenderResponse.Status.NEEDS_INFO or response.is_withdrawn:
        last_reply = response.replies.last()
        if last_reply is not None and last_reply.text == text:
            return response
        raise ConflictError(code="no_open_question", detail="The response awaits no reply.")

    response.replies.create(question=response.message, text=text)
    save_response_status(response, LenderResponse.Status.REVIEWING, message="")
    notify_responsible_advisors(response, messages.APPLICANT_REPLIED)
    return response


@transaction.atomic
def choose_approval(*, user: User, response_id: UUID) -> LenderResponse:
    """Choosing the chosen approval changes nothing."""
    lock_user(user)
    response = lock_response(_list_own_responses(user), response_id)
    if response.is_chosen:
        return response
    if not response.can_be_chosen:
        raise ConflictError(
            code="approval_unavailable",
            detail="Only an active lender's approval, on an open or answered application, "
            "can be chosen.",
        )

    response.is_chosen = True
    response.save(update_fields=["is_chosen"])
    close_application(response.application, CreditApplication.Status.CHOSEN)
    notify_responsible_advisors(response, messages.APPROVAL_CHOSEN)
    return response


def _require_no_open_application(user: User) -> None:
    for application in list_inactive_applications().filter(user=user).select_for_update():
        expire_application(application)
    if user.credit_applications.filter(status=CreditApplication.Status.OPEN).exists():
        raise ConflictError(
            code="application_already_open", detail="The user already has an open application."
        )


def _list_own_responses(user: User) -> QuerySet[LenderResponse]:
    return LenderResponse.objects.filter(application__user=user)
