"""Ends a listing, or everything that a user has open, regardless of open introductions."""

from uuid import UUID

from trato.accounts.models import User
from trato.marketplace.models import DealerOffer, Listing
from trato.marketplace.models.bid import OPEN_BID_STATUSES
from trato.marketplace.models.introduction import OPEN_INTRODUCTION_STATUSES
from trato.marketplace.models.listing import PLATE_RESERVING_STATUSES
from trato.marketplace.services.bids import withdraw_open_bids
from trato.marketplace.services.closing import expire_dealer_offers
from trato.marketplace.services.introductions import fail_locked_introduction
from trato.marketplace.services.listings import withdraw_locked_listing
from trato.marketplace.services.locking import lock_listing


def take_down_locked_listing(listing: Listing, *, reason: str) -> None:
    """Withdraw the listing even during an introduction, which frees its plate."""
    for introduction in listing.introductions.filter(status__in=OPEN_INTRODUCTION_STATUSES):
        fail_locked_introduction(introduction, actor=listing.seller)
    listing.takedown_reason = reason
    listing.save(update_fields=["takedown_reason"])
    withdraw_locked_listing(listing)


def remove_user_from_market(user: User, *, takedown_reason: str) -> None:
    """End the user's published listings, bids, dealer offers and open introductions.

    The caller holds the lock of `user`'s row. Listings are locked in ascending id order.
    """
    for listing_id in sorted(_find_involved_listing_ids(user)):
        listing = lock_listing(listing_id)
        if listing.seller_id != user.id:
            _end_purchase(listing, buyer=user)
        elif listing.status in PLATE_RESERVING_STATUSES:
            take_down_locked_listing(listing, reason=takedown_reason)


def _find_involved_listing_ids(user: User) -> set[UUID]:
    # Introductions are read last, so a bid or an offer accepted meanwhile is found as one.
    own_listings = user.listings.filter(status__in=PLATE_RESERVING_STATUSES)
    bids = user.bids.filter(status__in=OPEN_BID_STATUSES)
    offers = user.dealer_offers.filter(status=DealerOffer.Status.OPEN)
    introductions = user.buyer_introductions.filter(status__in=OPEN_INTRODUCTION_STATUSES)
    return {
        *own_listings.values_list("id", flat=True),
        *bids.values_list("listing_id", flat=True),
        *offers.values_list("listing_id", flat=True),
        *introductions.values_list("listing_id", flat=True),
    }


def _end_purchase(listing: Listing, *, buyer: User) -> None:
    withdraw_open_bids(listing, bidder=buyer)
    expire_dealer_offers(listing, listing.dealer_offers.filter(author=buyer))
    for introduction in listing.introductions.filter(
        buyer=buyer, status__in=OPEN_INTRODUCTION_STATUSES
    ):
        fail_locked_introduction(introduction, actor=buyer)
