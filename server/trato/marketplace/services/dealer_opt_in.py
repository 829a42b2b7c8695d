"""The seller's choice to receive dealer offers."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import DEALERS_TOPIC, get_user_topic, publish_event
from trato.marketplace.messages import dealer_offers as messages
from trato.marketplace.models import Listing
from trato.marketplace.selectors import dealer_offers as selectors
from trato.marketplace.services.closing import decline_dealer_offers
from trato.marketplace.services.events import publish_listing_change
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import DEALER_TAB_TARGET, get_listing_target
from trato.notifications.service import notify_users


@transaction.atomic
def enable_dealer_offers(*, seller: User, listing_id: UUID) -> Listing:
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    if not listing.is_eligible_for_dealer_offers:
        raise ConflictError(
            code="dealer_offers_unavailable",
            detail="The listing must be active or paused, outside the showroom, "
            "and published at least 60 days ago.",
        )
    if not listing.dealer_offers_enabled:
        _save_opt_in(listing, is_enabled=True)
        notify_users(
            selectors.list_active_dealers().exclude(id=seller.id),
            messages.NEW_DEALER_VEHICLE,
            DEALER_TAB_TARGET,
            vehicle=listing.title,
            city=listing.city_name,
        )
    return listing


@transaction.atomic
def disable_dealer_offers(*, seller: User, listing_id: UUID) -> Listing:
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    decline_dealer_offers(listing)
    _save_opt_in(listing, is_enabled=False)
    return listing


@transaction.atomic
def notify_dealer_eligibility(*, listing_id: UUID) -> None:
    """Tell the seller, once per listing, that dealer offers are available."""
    listing = lock_listing(listing_id)
    due_listings = selectors.list_listings_to_notify_of_eligibility().filter(id=listing_id)
    if due_listings.update(dealer_eligibility_notified_at=timezone.now()):
        notify_users(
            [listing.seller],
            messages.DEALER_OFFERS_AVAILABLE,
            get_listing_target(listing, "DealerOffers"),
            vehicle=listing.title,
        )
        publish_listing_change(listing)


def _save_opt_in(listing: Listing, *, is_enabled: bool) -> None:
    listing.dealer_offers_enabled = is_enabled
    listing.save(update_fields=["dealer_offers_enabled"])
    topics = [DEALERS_TOPIC, get_user_topic(listing.seller_id)]
    publish_event(topics=topics, resource="dealer-offers")
    publish_listing_change(listing)
