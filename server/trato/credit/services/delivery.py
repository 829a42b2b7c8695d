"""Delivery of applications to lenders. The outbox retries each failed email or SMS itself."""

from django.db.models import QuerySet

from trato.core.text import format_pesos
from trato.credit import messages
from trato.credit.models import LenderResponse
from trato.credit.selectors import list_advisors
from trato.credit.services.events import get_response_target
from trato.notifications.models import Notification
from trato.notifications.service import notify_users


def notify_lender_advisors(response: LenderResponse) -> None:
    """Write one outbox row for each advisor of the lender who has none for `response` yet."""
    advisors = list_advisors(response.partner_id).exclude(
        id__in=response.notifications.values("user_id")
    )
    notification_ids = notify_users(
        advisors,
        messages.NEW_APPLICATION,
        get_response_target(response.id),
        amount=format_pesos(response.application.amount),
        term_months=response.application.term_months,
    )
    response.notifications.add(*notification_ids)  # type: ignore[arg-type]


def stop_delivery(responses: QuerySet[LenderResponse]) -> None:
    Notification.objects.filter(
        lender_responses__in=responses, next_attempt_at__isnull=False
    ).update(next_attempt_at=None)
