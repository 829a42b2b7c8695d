from datetime import timedelta

from django.utils import timezone

from trato.core.scheduling import periodic_task
from trato.marketplace.models import Introduction
from trato.marketplace.services.checklist import send_transfer_reminder


@periodic_task(timedelta(hours=1))
def send_due_transfer_reminders() -> None:
    due_introductions = Introduction.objects.filter(next_reminder_at__lte=timezone.now())
    for listing_id in due_introductions.values_list("listing_id", flat=True):
        send_transfer_reminder(listing_id=listing_id)
