from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from trato.accounts.models import User
from trato.marketplace.models import DealerOffer, Listing
from trato.marketplace.models.listing import IS_OPEN_TO_DEALERS
from trato.marketplace.selectors.dealer_offers import list_open_dealer_offers


@dataclass(frozen=True)
class OpenListing:
    id: UUID
    firm_offer: DealerOffer | None


def list_open_listings(dealer: User, *, listing_ids: Collection[UUID]) -> list[OpenListing]:
    """Those of `listing_ids` on which `dealer` can offer, each with the firm's open offer."""
    open_ids = (
        Listing.objects.filter(IS_OPEN_TO_DEALERS, id__in=listing_ids)
        .exclude(seller=dealer)
        .values_list("id", flat=True)
    )
    firm_offers = list_open_dealer_offers().filter(partner=dealer.partner, listing__in=listing_ids)
    offers_by_listing_id = {offer.listing_id: offer for offer in firm_offers}
    return [
        OpenListing(listing_id, offers_by_listing_id.get(listing_id)) for listing_id in open_ids
    ]
