"""Ends what is open on a listing. Every caller holds the listing lock."""

from django.db.models import QuerySet

from trato.accounts.models import User
from trato.accounts.selectors import list_operators
from trato.marketplace.messages.consignments import CONSIGNMENT_CANCELLED
from trato.marketplace.messages.dealer_offers import DEALER_OFFER_DECLINED
from trato.marketplace.models import Consignment, DealerOffer, Listing
from trato.marketplace.models.consignment import OPEN_CONSIGNMENT_STATUSES
from trato.marketplace.selectors.dealer_offers import list_open_dealer_offers
from trato.marketplace.services.bids import decline_open_bids
from trato.marketplace.services.events import (
    publish_consignment_change,
    publish_dealer_listing_change,
    publish_dealer_offer_change,
)
from trato.marketplace.services.targets import DEALER_TAB_TARGET
from trato.notifications.service import Target, notify_users


def expire_dealer_offers(listing: Listing, offers: QuerySet[DealerOffer]) -> None:
    open_offers = offers.filter(status=DealerOffer.Status.OPEN)
    partner_ids = [offer.partner_id for offer in open_offers]
    if open_offers.update(status=DealerOffer.Status.EXPIRED):
        publish_dealer_offer_change(listing, partner_ids)


def decline_dealer_offers(listing: Listing) -> None:
    """Expire every open dealer offer and notify its author."""
    open_offers = list_open_dealer_offers().filter(listing=listing)
    authors = User.objects.filter(id__in=open_offers.values("author_id"))
    notify_users(authors, DEALER_OFFER_DECLINED, DEALER_TAB_TARGET, vehicle=listing.title)
    expire_dealer_offers(listing, listing.dealer_offers.all())


def end_open_offers(listing: Listing, *, buyer: User | None = None) -> None:
    """Decline every open bid and dealer offer. `buyer` is not notified of their other bids."""
    decline_open_bids(listing, buyer=buyer)
    decline_dealer_offers(listing)
    publish_dealer_listing_change(listing)


def cancel_open_consignment(listing: Listing) -> None:
    open_consignments = listing.consignments.filter(status__in=OPEN_CONSIGNMENT_STATUSES)
    if not open_consignments.update(status=Consignment.Status.CANCELLED):
        return
    if listing.is_in_showroom:
        target = Target("OperatorShowroom")
        notify_users(list_operators(), CONSIGNMENT_CANCELLED, target, vehicle=listing.title)
        listing.is_in_showroom = False
        listing.save(update_fields=["is_in_showroom"])
    publish_consignment_change(listing)
