from uuid import UUID

from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.marketplace.models import Listing


def lock_listing(listing_id: UUID, *, seller: User | None = None) -> Listing:
    """Lock the listing's row and return it fresh. With `seller`, anyone else's listing is a 404.

    Every change to a listing, its bids, dealer offers, consignment or introduction takes this
    lock after `lock_user`, and then rechecks state.
    """
    listings = Listing.objects.select_for_update(no_key=True)
    if seller is not None:
        listings = listings.filter(seller=seller)
    return get_object_or_404(listings, id=listing_id)
