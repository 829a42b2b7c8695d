from django.db import transaction

from trato.accounts.models import User
from trato.core.events import OPERATORS_TOPIC, publish_event
from trato.moderation.models import Report


@transaction.atomic
def erase_moderation_data(*, user: User) -> None:
    """Delete what the user wrote and what others wrote about them. Call it after any listing lock.

    Their reports on other listings stay, with the category and the outcome alone.
    """
    user.partner_applications.all().delete()
    Report.objects.filter(listing__seller=user).delete()
    user.reports.update(reporter=None, details="", decision_reason="")
    publish_event(topics=[OPERATORS_TOPIC], resource="partners")
    publish_event(topics=[OPERATORS_TOPIC], resource="reports")
