from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, OuterRef

from trato.accounts.models import User
from trato.core.scheduling import periodic_task
from trato.credit.models import CreditApplication
from trato.credit.selectors import list_inactive_applications, list_undelivered_responses
from trato.credit.services.closing import expire_application
from trato.credit.services.delivery import notify_lender_advisors
from trato.notifications.models import Notification


@periodic_task(timedelta(minutes=1))
def notify_new_advisors() -> None:
    """Notify advisors who joined an unreachable lender after the application was sent."""
    notifications = Notification.objects.filter(
        user=OuterRef("id"), lender_responses=OuterRef(OuterRef("id"))
    )
    new_advisors = User.objects.filter(
        ~Exists(notifications), partner=OuterRef("partner_id"), suspended_at=None
    )
    open_applications = CreditApplication.objects.filter(status=CreditApplication.Status.OPEN)
    for response in list_undelivered_responses().filter(Exists(new_advisors)):
        with transaction.atomic():
            if open_applications.select_for_update().filter(id=response.application_id).first():
                notify_lender_advisors(response)


@periodic_task(timedelta(minutes=10))
def expire_inactive_applications() -> None:
    for application_id in list_inactive_applications().values_list("id", flat=True):
        with transaction.atomic():
            # The filter is evaluated again under the lock, in case a lender has just answered.
            applications = list_inactive_applications().select_for_update()
            if application := applications.filter(id=application_id).first():
                expire_application(application)
