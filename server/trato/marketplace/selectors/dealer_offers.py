from typing import Any

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import JSONObject
from django.utils import timezone

from trato.accounts.models import User
from trato.marketplace.models import DealerOffer, Introduction, Listing
from trato.marketplace.models.listing import (
    DEALER_OFFER_DELAY,
    FOR_SALE_STATUSES,
    IS_OPEN_TO_DEALERS,
)
from trato.marketplace.selectors.public_listings import list_card_rows


def list_open_dealer_offers() -> QuerySet[DealerOffer]:
    return DealerOffer.objects.filter(_get_open_condition())


def list_overdue_dealer_offers() -> QuerySet[DealerOffer]:
    """Offers still stored as open after their last valid day."""
    return DealerOffer.objects.filter(
        status=DealerOffer.Status.OPEN, valid_until__lt=timezone.localdate()
    )


def list_received_offers(listing: Listing) -> QuerySet[DealerOffer]:
    """Each firm's latest offer on `listing`, highest first."""
    newer_offers = listing.dealer_offers.filter(
        partner=OuterRef("partner"), created_at__gt=OuterRef("created_at")
    )
    introductions = Introduction.objects.filter(dealer_offer=OuterRef("id"))
    return (
        listing.dealer_offers.exclude(Exists(newer_offers))
        .select_related("partner")
        .annotate(introduction_id=Subquery(introductions.values("id")))
        .order_by("-amount")
    )


def list_firm_offers(dealer: User, *, status: str | None = None) -> QuerySet[DealerOffer]:
    """`status` matches `DealerOffer.current_status`, not the stored column."""
    is_chosen = Q(status=DealerOffer.Status.CHOSEN)
    conditions: dict[str | None, Q] = {
        None: Q(),
        DealerOffer.Status.OPEN: _get_open_condition(),
        DealerOffer.Status.CHOSEN: is_chosen,
        DealerOffer.Status.EXPIRED: ~_get_open_condition() & ~is_chosen,
    }
    return (
        DealerOffer.objects.filter(conditions[status], partner=dealer.partner)
        .select_related("author", "introduction", "listing")
        .order_by("-created_at")
    )


def list_dealer_listing_rows(dealer: User) -> QuerySet[Listing, Any]:
    """Card rows of the listings open to `dealer`, each with the firm's open offer, if any."""
    firm_offers = (
        list_open_dealer_offers()
        .filter(listing=OuterRef("id"), partner=dealer.partner)
        .values(terms=JSONObject(id="id", amount="amount", valid_until="valid_until"))
    )
    return (
        list_card_rows(dealer)
        .filter(IS_OPEN_TO_DEALERS)
        .exclude(seller=dealer)
        .annotate(firm_offer=Subquery(firm_offers))
        .order_by("-published_at")
    )


def list_listings_to_notify_of_eligibility() -> QuerySet[Listing]:
    return Listing.objects.filter(
        status__in=FOR_SALE_STATUSES,
        published_at__lte=timezone.now() - DEALER_OFFER_DELAY,
        dealer_eligibility_notified_at=None,
        dealer_offers_enabled=False,
        is_in_showroom=False,
    )


def list_active_dealers() -> QuerySet[User]:
    return User.objects.filter(role=User.Role.DEALER, partner__is_active=True, suspended_at=None)


def _get_open_condition() -> Q:
    return Q(status=DealerOffer.Status.OPEN, valid_until__gte=timezone.localdate())
