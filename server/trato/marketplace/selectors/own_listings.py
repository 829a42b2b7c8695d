from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.marketplace.models import Consignment, Introduction, Listing, Question
from trato.marketplace.models.listing import PLATE_RESERVING_STATUSES
from trato.marketplace.selectors.dealer_offers import list_open_dealer_offers


@dataclass(frozen=True)
class PlateAvailability:
    is_available: bool
    own_listing_id: UUID | None


def _count_per_listing(rows: QuerySet[Any]) -> Subquery:
    """A subquery runs for one page's listings only; a join would group all of the seller's."""
    row_count = Func("id", function="COUNT", output_field=IntegerField())
    return Subquery(rows.filter(listing=OuterRef("id")).values(row_count=row_count))


def _select_latest(model: type[Introduction | Consignment], column: str) -> Subquery:
    rows = model.objects.filter(listing=OuterRef("id")).order_by("-created_at")
    return Subquery(rows.values(column)[:1])


# Built once: resolving the subqueries costs more than running them.
OWN_LISTINGS = (
    Listing.objects.exclude(status=Listing.Status.WITHDRAWN, takedown_reason="")
    .annotate(
        introduction_id=_select_latest(Introduction, "id"),
        introduction_status=_select_latest(Introduction, "status"),
        consignment_status=_select_latest(Consignment, "status"),
        unanswered_question_count=_count_per_listing(Question.objects.filter(answered_at=None)),
    )
    .order_by("-created_at")
)


def list_own_listings(seller: User) -> QuerySet[Listing]:
    """Deleted listings are left out. One that the operator took down stays, with its reason."""
    return OWN_LISTINGS.filter(seller=seller).annotate(
        dealer_offer_count=_count_per_listing(list_open_dealer_offers())
    )


def get_own_listing(seller: User, listing_id: UUID) -> Listing:
    return get_object_or_404(list_own_listings(seller), id=listing_id)


def get_plate_availability(*, seller: User, plate: str) -> PlateAvailability:
    """A draft reserves no plate, but is returned as `own_listing_id` to its seller."""
    listings = Listing.objects.filter(
        Q(status__in=PLATE_RESERVING_STATUSES) | Q(status=Listing.Status.DRAFT, seller=seller),
        plate=plate,
    )
    rows = list(listings.values_list("id", "seller_id"))
    return PlateAvailability(
        is_available=all(seller_id == seller.id for _, seller_id in rows),
        own_listing_id=next((id_ for id_, seller_id in rows if seller_id == seller.id), None),
    )
