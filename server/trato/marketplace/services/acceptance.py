from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.selectors import list_operators
from trato.core.text import format_pesos
from trato.core.transitions import change_status
from trato.marketplace.messages.bids import OFFER_ACCEPTED
from trato.marketplace.messages.introductions import NEW_INTRODUCTION
from trato.marketplace.models import Bid, DealerOffer, Introduction, Listing
from trato.marketplace.models.introduction import TRANSFER_REMINDER_INTERVAL
from trato.marketplace.models.listing import LISTING_TRANSITIONS
from trato.marketplace.services.bids import require_open_bid
from trato.marketplace.services.closing import cancel_open_consignment, end_open_offers
from trato.marketplace.services.events import publish_bid_change, publish_introduction_change
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_introduction_target
from trato.notifications.service import Target, notify_users


@transaction.atomic
def accept_bid(*, seller: User, bid_id: UUID) -> Introduction:
    """Accepting the same bid again returns the first introduction."""
    lock_user(seller)
    bid = get_object_or_404(Bid, id=bid_id)
    listing = lock_listing(bid.listing_id, seller=seller)
    bid.refresh_from_db()
    if bid.status == Bid.Status.ACCEPTED:
        return Introduction.objects.get(bid=bid)
    require_open_bid(bid)

    listing.bids.filter(bidder_id=bid.bidder_id, is_current=True).update(is_current=False)
    bid.status = Bid.Status.ACCEPTED
    bid.is_current = True
    bid.save(update_fields=["status", "is_current"])
    publish_bid_change(listing, [bid.bidder_id])
    return create_introduction(listing, buyer=bid.bidder, amount=bid.amount, bid=bid)


def create_introduction(
    listing: Listing,
    *,
    buyer: User,
    amount: int,
    bid: Bid | None = None,
    dealer_offer: DealerOffer | None = None,
) -> Introduction:
    """End everything else that is open on the locked listing, and introduce the two parties."""
    change_status(listing, Listing.Status.OFFER_ACCEPTED, LISTING_TRANSITIONS)
    end_open_offers(listing, buyer=buyer)
    cancel_open_consignment(listing)
    introduction = listing.introductions.create(
        seller_id=listing.seller_id,
        buyer=buyer,
        amount=amount,
        bid=bid,
        dealer_offer=dealer_offer,
        next_reminder_at=timezone.now() + TRANSFER_REMINDER_INTERVAL,
    )
    notify_users(
        [buyer],
        OFFER_ACCEPTED,
        get_introduction_target(introduction),
        vehicle=listing.title,
        amount=format_pesos(amount),
    )
    notify_users(
        list_operators(), NEW_INTRODUCTION, Target("OperatorIntroductions"), vehicle=listing.title
    )
    publish_introduction_change(introduction)
    return introduction
