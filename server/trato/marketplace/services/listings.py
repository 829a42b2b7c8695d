"""A seller's changes to their own listing. `fields` are `Listing` columns, already parsed."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.transitions import change_status
from trato.marketplace.models import Listing
from trato.marketplace.models.introduction import OPEN_INTRODUCTION_STATUSES
from trato.marketplace.models.listing import LISTING_TRANSITIONS
from trato.marketplace.plates import get_plate_vehicle_type
from trato.marketplace.public_text import validate_seller_text
from trato.marketplace.selectors.dealer_offers import list_open_dealer_offers
from trato.marketplace.selectors.own_listings import get_plate_availability
from trato.marketplace.services.bids import list_open_bids
from trato.marketplace.services.closing import cancel_open_consignment, end_open_offers
from trato.marketplace.services.events import (
    publish_bid_change,
    publish_dealer_listing_change,
    publish_listing_change,
)
from trato.marketplace.services.favourites import notify_price_drop
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.photos import set_listing_photos

# Bids and dealer offers were made on these facts, so changing one ends them.
MATERIAL_FIELD_NAMES = ("model", "year", "km", "owner_count", "accident_count")

# Narrower than LISTING_TRANSITIONS: resuming must not publish a draft or reopen an introduction.
PAUSE_TRANSITIONS = {
    Listing.Status.ACTIVE: {Listing.Status.PAUSED},
    Listing.Status.PAUSED: {Listing.Status.ACTIVE},
}


@transaction.atomic
def create_listing(*, seller: User, photo_ids: Sequence[UUID], **fields: Any) -> Listing:
    """Publish the listing, or save it as a draft when it has no `asking_price`."""
    lock_user(seller)
    listing = Listing(seller=seller)
    _save_fields(listing, fields)
    set_listing_photos(listing, photo_ids)
    if listing.asking_price is not None:
        _publish_draft(listing)
    publish_listing_change(listing)
    return listing


@transaction.atomic
def update_listing(
    *,
    seller: User,
    listing_id: UUID,
    photo_ids: Sequence[UUID],
    confirms_ending_offers: bool = False,
    **fields: Any,
) -> Listing:
    """Replace the listing's fields and photos. A draft that gets an `asking_price` is published."""
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    is_draft = listing.status == Listing.Status.DRAFT
    previous_price = listing.asking_price
    if not is_draft:
        _validate_published_edit(listing, fields)
        if any(getattr(listing, name) != fields[name] for name in MATERIAL_FIELD_NAMES):
            _end_offers_for_edit(listing, is_confirmed=confirms_ending_offers)

    _save_fields(listing, fields)
    set_listing_photos(listing, photo_ids)
    if is_draft and listing.asking_price is not None:
        _publish_draft(listing)
    notify_price_drop(listing, previous_price=previous_price)
    _publish_seller_change(listing)
    return listing


def pause_listing(*, seller: User, listing_id: UUID) -> None:
    _set_pause_status(seller, listing_id, Listing.Status.PAUSED)


def resume_listing(*, seller: User, listing_id: UUID) -> None:
    _set_pause_status(seller, listing_id, Listing.Status.ACTIVE)


@transaction.atomic
def delete_listing(*, seller: User, listing_id: UUID) -> None:
    """Withdraw the listing. One that the operator took down leaves the seller's list."""
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    if listing.introductions.filter(status__in=OPEN_INTRODUCTION_STATUSES).exists():
        raise ConflictError(
            code="introduction_open", detail="The listing has an open introduction."
        )
    if listing.status != Listing.Status.WITHDRAWN:
        withdraw_locked_listing(listing)
    elif listing.takedown_reason:
        # The report keeps the reason for the operator.
        listing.takedown_reason = ""
        listing.save(update_fields=["takedown_reason"])
        publish_listing_change(listing)


def withdraw_locked_listing(listing: Listing) -> None:
    """Withdraw the listing, and end its bids, dealer offers and consignment.

    The caller holds the listing lock and has ended any open introduction.
    """
    change_status(listing, Listing.Status.WITHDRAWN, LISTING_TRANSITIONS)
    cancel_open_consignment(listing)
    end_open_offers(listing)
    publish_listing_change(listing)


@transaction.atomic
def _set_pause_status(seller: User, listing_id: UUID, status: Listing.Status) -> None:
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    if listing.status != status:
        change_status(listing, status, PAUSE_TRANSITIONS)
        _publish_seller_change(listing)


def _publish_seller_change(listing: Listing) -> None:
    """My Bids and the dealers' list also show the listing's price and status."""
    publish_listing_change(listing)
    publish_dealer_listing_change(listing)
    publish_bid_change(listing, list_open_bids(listing).values_list("bidder_id", flat=True))


def _save_fields(listing: Listing, fields: dict[str, Any]) -> None:
    if fields["plate"] != listing.plate:
        _require_no_own_listing(listing.seller, fields["plate"])
    for name, value in fields.items():
        setattr(listing, name, value)
    listing.make_id = listing.model.make_id
    listing.vehicle_type = listing.model.vehicle_type

    if get_plate_vehicle_type(listing.plate) != listing.vehicle_type:
        raise InvalidFieldError(
            field="plate",
            code="plate_type_mismatch",
            detail=f"plate must have the format of the model's type, {listing.vehicle_type}.",
        )
    validate_seller_text(field="description", text=listing.description, plate=listing.plate)
    listing.save()


def _require_no_own_listing(seller: User, plate: str) -> None:
    if get_plate_availability(seller=seller, plate=plate).own_listing_id is not None:
        raise ConflictError(
            code="listing_exists", detail="The seller already has a listing with this plate."
        )


def _publish_draft(listing: Listing) -> None:
    try:
        change_status(
            listing, Listing.Status.ACTIVE, LISTING_TRANSITIONS, published_at=timezone.now()
        )
    except IntegrityError:
        # `listing_plate_unique` decides, so that only one of two simultaneous requests wins.
        raise ConflictError(code="plate_taken", detail="Another listing has this plate.") from None


def _validate_published_edit(listing: Listing, fields: dict[str, Any]) -> None:
    if not listing.is_for_sale:
        raise ConflictError(
            code="stale_status", detail=f"A listing with status {listing.status} cannot be edited."
        )
    if fields["plate"] != listing.plate:
        raise InvalidFieldError(
            field="plate", code="plate_immutable", detail="plate cannot change after publication."
        )
    if fields.get("asking_price") is None:
        raise InvalidFieldError(
            field="asking_price", code="required", detail="A published listing needs asking_price."
        )


def _end_offers_for_edit(listing: Listing, *, is_confirmed: bool) -> None:
    open_dealer_offers = list_open_dealer_offers().filter(listing=listing)
    if not listing.bid_count and not open_dealer_offers.exists():
        return
    if not is_confirmed:
        raise ConflictError(
            code="edit_ends_offers",
            detail="This edit ends open bids and dealer offers. Set confirms_ending_offers.",
        )
    end_open_offers(listing)
