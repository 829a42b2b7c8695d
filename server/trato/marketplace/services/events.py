from collections.abc import Iterable
from uuid import UUID

from trato.core.events import (
    DEALERS_TOPIC,
    OPERATORS_TOPIC,
    get_listing_topic,
    get_partner_topic,
    get_user_topic,
    publish_event,
)
from trato.marketplace.models import Introduction, Listing


def publish_listing_change(listing: Listing) -> None:
    """Send the listing's public bid state to its viewers, and refresh the seller's lists."""
    publish_event(
        topics=[get_listing_topic(listing.id)],
        resource="listings",
        id=str(listing.id),
        changes={
            "status": str(listing.status),
            "asking_price": listing.asking_price,
            "is_in_showroom": listing.is_in_showroom,
            "top_bid_amount": listing.top_bid_amount,
            "bid_count": listing.bid_count,
            "min_bid_amount": listing.min_bid_amount,
            "max_bid_amount": listing.max_bid_amount,
        },
    )
    publish_event(topics=[get_user_topic(listing.seller_id)], resource="my-listings")


def publish_bid_change(listing: Listing, bidder_ids: Iterable[UUID]) -> None:
    user_ids = [listing.seller_id, *bidder_ids]
    publish_event(topics=map(get_user_topic, user_ids), resource="bids")


def publish_dealer_offer_change(listing: Listing, partner_ids: Iterable[UUID]) -> None:
    seller_topic = get_user_topic(listing.seller_id)
    partner_topics = map(get_partner_topic, partner_ids)
    publish_event(topics=[seller_topic, *partner_topics], resource="dealer-offers")
    publish_event(topics=[seller_topic], resource="my-listings")


def publish_dealer_listing_change(listing: Listing) -> None:
    """Refresh every dealer's list of vehicles, if the listing is opted in."""
    if listing.dealer_offers_enabled:
        publish_event(topics=[DEALERS_TOPIC], resource="dealer-offers")


def publish_consignment_change(listing: Listing) -> None:
    topics = [OPERATORS_TOPIC, get_user_topic(listing.seller_id)]
    publish_event(topics=topics, resource="consignments")
    publish_listing_change(listing)
    publish_dealer_listing_change(listing)


def publish_introduction_change(introduction: Introduction) -> None:
    party_topics = map(get_user_topic, [introduction.seller_id, introduction.buyer_id])
    publish_event(topics=[*party_topics, OPERATORS_TOPIC], resource="introductions")
