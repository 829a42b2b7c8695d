"""Live events and notifications for a change to an application."""

from uuid import UUID

from trato.core.events import OPERATORS_TOPIC, get_partner_topic, get_user_topic, publish_event
from trato.core.text import format_pesos
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.selectors import list_advisors
from trato.notifications.service import NotificationTemplate, Target, notify_users


def publish_application_change(application: CreditApplication) -> None:
    partner_ids = application.responses.values_list("partner_id", flat=True)
    publish_event(
        topics=[
            get_user_topic(application.user_id),
            OPERATORS_TOPIC,
            *map(get_partner_topic, partner_ids),
        ],
        resource="credit",
    )


def notify_applicant(
    application: CreditApplication, template: NotificationTemplate, **parameters: object
) -> None:
    target = Target("Credit", {"section": "applications"})
    notify_users([application.user], template, target, **parameters)


def notify_responsible_advisors(response: LenderResponse, template: NotificationTemplate) -> None:
    """Notify the row's assigned advisor, or all of the lender's advisors if it has none."""
    notify_users(
        [response.advisor] if response.advisor else list_advisors(response.partner_id),
        template,
        Target("Advisor") if response.is_withdrawn else get_response_target(response.id),
        amount=format_pesos(response.approved_amount or response.application.amount),
    )


def get_response_target(response_id: UUID) -> Target:
    return Target("AdvisorApplication", {"responseId": str(response_id)})
