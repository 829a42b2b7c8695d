from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.marketplace.models import Introduction, Listing
from trato.marketplace.selectors.relations import VEHICLE_RELATIONS


def list_visible_introductions(user: User) -> QuerySet[Introduction]:
    if user.role == User.Role.OPERATOR and user.suspended_at is None:
        return Introduction.objects.all()
    return list_party_introductions(user)


def list_party_introductions(user: User) -> QuerySet[Introduction]:
    return Introduction.objects.filter(Q(seller=user) | Q(buyer=user))


def get_introduction(*, user: User, introduction_id: UUID) -> Introduction:
    return get_object_or_404(select_details(list_visible_introductions(user)), id=introduction_id)


def select_details(introductions: QuerySet[Introduction]) -> QuerySet[Introduction]:
    """Load everything that IntroductionSerializer reads, newest first."""
    current_introductions = Introduction.objects.filter(listing=OuterRef("listing")).exclude(
        status=Introduction.Status.FAILED
    )
    return (
        introductions.select_related(
            *VEHICLE_RELATIONS,
            "seller__city",
            "buyer__city",
            "dealer_offer__partner",
        )
        .prefetch_related("completed_steps")
        .annotate(
            is_listing_reopenable=Q(
                ~Exists(current_introductions), listing__status=Listing.Status.OFFER_ACCEPTED
            )
        )
        .order_by("-created_at")
    )
