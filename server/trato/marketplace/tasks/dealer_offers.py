from datetime import timedelta

from trato.core.scheduling import periodic_task
from trato.marketplace.selectors import dealer_offers as selectors
from trato.marketplace.services.dealer_offers import expire_offers_across_listings
from trato.marketplace.services.dealer_opt_in import notify_dealer_eligibility

NOTIFICATION_BATCH_SIZE = 1000


@periodic_task(timedelta(minutes=10))
def expire_overdue_dealer_offers() -> None:
    expire_offers_across_listings(selectors.list_overdue_dealer_offers())


@periodic_task(timedelta(minutes=10))
def notify_eligible_sellers() -> None:
    listings = selectors.list_listings_to_notify_of_eligibility().order_by("published_at")
    for listing_id in listings.values_list("id", flat=True)[:NOTIFICATION_BATCH_SIZE]:
        notify_dealer_eligibility(listing_id=listing_id)
