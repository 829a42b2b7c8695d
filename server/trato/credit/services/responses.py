"""An advisor's changes to a lender response."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.transitions import change_status
from trato.credit import messages
from trato.credit.models import RESPONSE_TRANSITIONS, LenderResponse
from trato.credit.selectors import list_advisor_responses
from trato.credit.services.closing import close_if_answered
from trato.credit.services.delivery import stop_delivery
from trato.credit.services.events import notify_applicant, publish_application_change
from trato.credit.services.locking import lock_response


@transaction.atomic
def answer_application(
    *,
    advisor: User,
    response_id: UUID,
    version: int,
    status: str,
    message: str = "",
    approved_amount: int | None = None,
    approved_monthly_rate: Decimal | None = None,
    approved_term_months: int | None = None,
) -> None:
    """Save the lender's answer in `advisor`'s name. `version` is the one that they last read.

    Repeating the saved answer changes nothing.
    """
    advisor = lock_user(advisor)
    response = lock_response(list_advisor_responses(advisor), response_id)
    answer: dict[str, Any] = {
        "status": status,
        "advisor": advisor,
        "message": message,
        "approved_amount": approved_amount,
        "approved_monthly_rate": approved_monthly_rate,
        "approved_term_months": approved_term_months,
    }
    if response.version != version:
        if all(getattr(response, name) == value for name, value in answer.items()):
            return
        raise ConflictError(
            code="stale_response",
            detail=f"version is {version}, but the response is at version {response.version}.",
        )
    save_response_status(response, **answer)
    stop_delivery(LenderResponse.objects.filter(id=response.id))
    close_if_answered(response.application)
    notify_applicant(
        response.application, messages.LENDER_ANSWERS[status], lender=response.partner.name
    )


def save_response_status(response: LenderResponse, status: str, **changes: Any) -> None:
    """Save a new version of a locked response, which counts as activity on its application."""
    now = timezone.now()
    change_status(
        response,
        status,
        RESPONSE_TRANSITIONS,
        version=response.version + 1,
        updated_at=now,
        **changes,
    )
    response.application.last_activity_at = now
    response.application.save(update_fields=["last_activity_at"])
    publish_application_change(response.application)
