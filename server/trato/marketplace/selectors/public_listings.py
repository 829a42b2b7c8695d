"""What a buyer or a guest may read of a listing."""

from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, Expression, OuterRef, Q, QuerySet, Subquery, Value
from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.marketplace.models import Bid, Favourite, Listing
from trato.marketplace.models.bid import OPEN_BID_STATUSES
from trato.marketplace.models.listing import IS_OPEN_TO_DEALERS
from trato.pricing.models import PriceReference

PUBLIC_STATUSES = (Listing.Status.ACTIVE, Listing.Status.OFFER_ACCEPTED, Listing.Status.SOLD)

REFERENCE_PRICES = ArraySubquery(
    PriceReference.objects.filter(model=OuterRef("model_id"), year=OuterRef("year")).values(
        "median_price"
    )
)

# Built once: resolving the columns and the subquery costs more than running the query.
CARD_ROWS = Listing.objects.values(
    "id",
    "status",
    "vehicle_type",
    "model_id",
    "year",
    "km",
    "owner_count",
    "accident_count",
    "transmission",
    "city_id",
    "cover_thumbnail",
    "asking_price",
    "top_bid_amount",
    "bid_count",
    "is_in_showroom",
    "published_at",
    reference_prices=REFERENCE_PRICES,
)


def list_visible_listings(viewer: User | None) -> QuerySet[Listing]:
    """A paused listing keeps its bids, so it stays visible to its seller and its bidders.

    The operator sees it too, and so do dealers after an opt-in.
    """
    is_visible = Q(status__in=PUBLIC_STATUSES)
    if viewer is not None:
        has_bid = Exists(Bid.objects.filter(listing=OuterRef("id"), bidder=viewer))
        is_visible |= Q(Q(seller=viewer) | has_bid, status=Listing.Status.PAUSED)
        if viewer.effective_role == User.Role.DEALER:
            is_visible |= IS_OPEN_TO_DEALERS
        if viewer.role == User.Role.OPERATOR:
            is_visible |= Q(status=Listing.Status.PAUSED)
    return Listing.objects.filter(is_visible)


def list_card_rows(viewer: User | Expression | None) -> QuerySet[Listing, Any]:
    """Return the columns of a card, as dicts, for listings of every status."""
    return CARD_ROWS.annotate(is_favourite=_build_is_favourite(viewer))


def list_favourite_rows(user: User) -> QuerySet[Favourite, Any]:
    favourites = Favourite.objects.filter(user=user, listing__status__in=PUBLIC_STATUSES)
    return favourites.order_by("-created_at").values("id", "created_at", "listing_id")


def get_listing_detail(listing_id: UUID, *, viewer: User | None) -> Listing:
    """Return the listing with `reference_prices`, `is_favourite` and `own_bid_amount`."""
    own_bids = Bid.objects.filter(
        listing=OuterRef("id"), bidder=viewer, status__in=OPEN_BID_STATUSES
    )
    listings = (
        list_visible_listings(viewer)
        .prefetch_related("photos")
        .annotate(
            reference_prices=REFERENCE_PRICES,
            is_favourite=_build_is_favourite(viewer),
            own_bid_amount=Subquery(own_bids.order_by("-amount").values("amount")[:1]),
        )
    )
    return get_object_or_404(listings, id=listing_id)


def _build_is_favourite(viewer: User | Expression | None) -> Exists | Value:
    if viewer is None:
        return Value(False)
    return Exists(Favourite.objects.filter(user=viewer, listing=OuterRef("id")))
