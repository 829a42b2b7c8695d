"""What a buyer or a guest may read of a listing."""

from django.db.models import Exists, OuterRef, Q, QuerySet

from trato.accounts.models import User
from trato.marketplace.models import Bid, Listing

PUBLIC_STATUSES = (Listing.Status.ACTIVE, Listing.Status.OFFER_ACCEPTED, Listing.Status.SOLD)


def list_visible_listings(viewer: User | None) -> QuerySet[Listing]:
    """A paused listing keeps its bids, so it stays visible to its seller and its bidders."""
    is_visible = Q(status__in=PUBLIC_STATUSES)
    if viewer is not None:
        has_bid = Exists(Bid.objects.filter(listing=OuterRef("id"), bidder=viewer))
        is_visible |= Q(Q(seller=viewer) | has_bid, status=Listing.Status.PAUSED)
    return Listing.objects.filter(is_visible)
