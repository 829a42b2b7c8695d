"""Ends what is open on a listing. Every caller holds the listing lock."""

from django.db.models import QuerySet

from trato.accounts.models import User
from trato.core.events import DEALERS_TOPIC, OPERATORS_TOPIC, get_user_topic, publish_event
from trato.marketplace.models import Consignment, DealerOffer, Listing
from trato.marketplace.models.consignment import OPEN_CONSIGNMENT_STATUSES
from trato.marketplace.services.bids import decline_open_bids
from trato.marketplace.services.events import publish_dealer_offer_change


def expire_dealer_offers(listing: Listing, offers: QuerySet[DealerOffer]) -> None:
    open_offers = offers.filter(status=DealerOffer.Status.OPEN)
    partner_ids = [offer.partner_id for offer in open_offers]
    if open_offers.update(status=DealerOffer.Status.EXPIRED):
        publish_dealer_offer_change(listing, partner_ids)


def end_open_offers(listing: Listing, *, buyer: User | None = None) -> None:
    """Decline every open bid and expire every open dealer offer. `buyer` is not notified."""
    decline_open_bids(listing, buyer=buyer)
    expire_dealer_offers(listing, listing.dealer_offers.all())
    if listing.dealer_offers_enabled:
        publish_event(topics=[DEALERS_TOPIC], resource="dealer-offers")


def cancel_open_consignment(listing: Listing) -> None:
    open_consignments = listing.consignments.filter(status__in=OPEN_CONSIGNMENT_STATUSES)
    if open_consignments.update(status=Consignment.Status.CANCELLED):
        listing.is_in_showroom = False
        listing.save(update_fields=["is_in_showroom"])
        publish_event(
            topics=[OPERATORS_TOPIC, get_user_topic(listing.seller_id)], resource="consignments"
        )
