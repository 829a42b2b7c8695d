"""Filing reports. Repeating one's own open report replaces its details and notifies nobody."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.selectors import list_operators
from trato.core.errors import ConflictError
from trato.core.events import OPERATORS_TOPIC, publish_event
from trato.marketplace.models import Listing
from trato.marketplace.models.listing import PLATE_RESERVING_STATUSES
from trato.marketplace.selectors.public_listings import list_visible_listings
from trato.marketplace.services.locking import lock_listing
from trato.moderation.messages import reports as messages
from trato.moderation.models import Report
from trato.notifications.service import Target, notify_users


@transaction.atomic
def report_listing(*, reporter: User, listing_id: UUID, category: str, details: str) -> Report:
    lock_user(reporter)
    lock_listing(listing_id)
    listing = get_object_or_404(list_visible_listings(reporter), id=listing_id)
    return _save_report(listing, reporter=reporter, category=category, details=details)


@transaction.atomic
def claim_plate(*, claimant: User, plate: str, details: str) -> Report:
    """Report the listing that reserves `plate`, which the claimant may be unable to see."""
    lock_user(claimant)
    listings = Listing.objects.select_for_update(no_key=True)
    listing = listings.filter(plate=plate, status__in=PLATE_RESERVING_STATUSES).first()
    if listing is None:
        raise ConflictError(code="plate_available", detail="No listing reserves plate.")
    return _save_report(
        listing, reporter=claimant, category=Report.Category.PLATE_CLAIM, details=details
    )


def _save_report(listing: Listing, *, reporter: User, category: str, details: str) -> Report:
    if listing.seller_id == reporter.id:
        raise PermissionDenied("A seller cannot report their own listing.", code="own_listing")
    report, is_created = listing.reports.update_or_create(
        reporter=reporter,
        category=category,
        status=Report.Status.OPEN,
        defaults={"details": details},
    )
    if is_created:
        target = Target("OperatorReport", {"reportId": str(report.id)})
        notify_users(list_operators(), messages.NEW_REPORT, target, vehicle=listing.title)
    publish_event(topics=[OPERATORS_TOPIC], resource="reports")
    return report
