from django.db.models import QuerySet

from trato.accounts.models import User
from trato.marketplace.models import Bid, Listing
from trato.marketplace.models.bid import OPEN_BID_STATUSES


def list_inbox_bids(listing: Listing) -> QuerySet[Bid]:
    """One bid per bidder: the highest open one or, once the listing is off sale, the outcome."""
    bids = listing.bids.filter(is_current=True).select_related("introduction").order_by("-amount")
    return bids.filter(status__in=OPEN_BID_STATUSES) if listing.is_for_sale else bids


def list_user_bids(user: User) -> QuerySet[Bid]:
    """One bid per listing, newest first."""
    return (
        user.bids.filter(is_current=True)
        .select_related("introduction", "listing")
        .order_by("-created_at")
    )
