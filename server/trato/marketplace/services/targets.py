"""The app routes that marketplace notifications open."""

from trato.marketplace.models import Introduction, Listing
from trato.notifications.service import Target

DEALER_TAB_TARGET = Target("Dealer")


def get_listing_target(listing: Listing, screen: str = "ListingDetail") -> Target:
    return Target(screen, {"listingId": str(listing.id)})


def get_introduction_target(introduction: Introduction) -> Target:
    return Target("Introduction", {"introductionId": str(introduction.id)})
