"""Consignment. Repeating a request or a decision returns the first result."""

from uuid import UUID

from django.db import transaction
from django.db.models import Min
from django.shortcuts import get_object_or_404

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.selectors import list_operators
from trato.core.errors import ConflictError
from trato.core.events import OPERATORS_TOPIC, publish_event
from trato.core.text import format_pesos
from trato.core.transitions import change_status
from trato.marketplace.messages import consignments as messages
from trato.marketplace.models import Consignment, Listing
from trato.marketplace.models.consignment import CONSIGNMENT_TRANSITIONS, OPEN_CONSIGNMENT_STATUSES
from trato.marketplace.models.listing import LISTING_TRANSITIONS
from trato.marketplace.services.closing import end_open_offers
from trato.marketplace.services.events import publish_consignment_change
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_listing_target
from trato.notifications.service import NotificationTemplate, Target, notify_users

Status = Consignment.Status


@transaction.atomic
def request_consignment(*, seller: User, listing_id: UUID) -> Consignment:
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    if not listing.is_for_sale:
        raise ConflictError(
            code="consignment_unavailable", detail=f"The listing's status is {listing.status}."
        )
    if consignment := listing.consignments.filter(status__in=OPEN_CONSIGNMENT_STATUSES).first():
        return consignment

    consignment = listing.consignments.create()
    target = Target("OperatorConsignments")
    notify_users(list_operators(), messages.CONSIGNMENT_REQUESTED, target, vehicle=listing.title)
    publish_consignment_change(listing)
    return consignment


@transaction.atomic
def cancel_consignment(*, seller: User, consignment_id: UUID) -> Consignment:
    lock_user(seller)
    consignment = _lock_consignment(consignment_id, seller=seller)
    if consignment.status == Status.APPROVED:
        notify_users(
            list_operators(),
            messages.CONSIGNMENT_CANCELLED,
            Target("OperatorShowroom"),
            vehicle=consignment.listing.title,
        )
    if consignment.status != Status.CANCELLED:
        _change_consignment_status(consignment, Status.CANCELLED)
    return consignment


@transaction.atomic
def approve_consignment(*, consignment_id: UUID) -> Consignment:
    """Put the vehicle first in the showroom, decline its bids and expire its dealer offers."""
    consignment = _lock_consignment(consignment_id)
    if consignment.status != Status.APPROVED:
        showroom = Consignment.objects.filter(status=Status.APPROVED)
        min_position = showroom.aggregate(value=Min("showroom_position", default=0))["value"]
        _change_consignment_status(consignment, Status.APPROVED, showroom_position=min_position - 1)
        end_open_offers(consignment.listing)
        _notify_seller(consignment, messages.CONSIGNMENT_APPROVED)
    return consignment


@transaction.atomic
def reject_consignment(*, consignment_id: UUID, note: str) -> Consignment:
    consignment = _lock_consignment(consignment_id)
    if consignment.status != Status.REJECTED:
        _change_consignment_status(consignment, Status.REJECTED, operator_note=note)
        _notify_seller(consignment, messages.CONSIGNMENT_REJECTED)
    return consignment


@transaction.atomic
def remove_from_showroom(*, consignment_id: UUID, note: str) -> Consignment:
    consignment = _lock_consignment(consignment_id)
    if consignment.status != Status.CANCELLED:
        _require_approved(consignment)
        _change_consignment_status(consignment, Status.CANCELLED, operator_note=note)
        _notify_seller(consignment, messages.CONSIGNMENT_REMOVED)
    return consignment


@transaction.atomic
def close_consignment_sale(*, consignment_id: UUID, sale_price: int) -> Consignment:
    consignment = _lock_consignment(consignment_id)
    if (consignment.status, consignment.sale_price) != (Status.SOLD, sale_price):
        change_status(consignment.listing, Listing.Status.SOLD, LISTING_TRANSITIONS)
        _change_consignment_status(consignment, Status.SOLD, sale_price=sale_price)
        _notify_seller(consignment, messages.CONSIGNMENT_SOLD, amount=format_pesos(sale_price))
    return consignment


@transaction.atomic
def move_in_showroom(*, consignment_id: UUID, index: int) -> None:
    """Move the vehicle to the zero-based `index`, or to the end when `index` is past it."""
    # The order spans listings, so this locks the consignment rows and no listing.
    approved = Consignment.objects.select_for_update(no_key=True).filter(status=Status.APPROVED)
    showroom = sorted(approved.order_by("id"), key=lambda row: row.showroom_position)
    consignment = get_object_or_404(Consignment, id=consignment_id)
    _require_approved(consignment)

    showroom = [row for row in showroom if row != consignment]
    showroom.insert(index, consignment)
    for position, row in enumerate(showroom):
        row.showroom_position = position
    Consignment.objects.bulk_update(showroom, ["showroom_position"])
    publish_event(topics=[OPERATORS_TOPIC], resource="consignments")


def _lock_consignment(consignment_id: UUID, *, seller: User | None = None) -> Consignment:
    listing_id = get_object_or_404(Consignment, id=consignment_id).listing_id
    return lock_listing(listing_id, seller=seller).consignments.get(id=consignment_id)


def _require_approved(consignment: Consignment) -> None:
    if consignment.status != Status.APPROVED:
        raise ConflictError(
            code="stale_status", detail=f"The consignment's status is {consignment.status}."
        )


def _change_consignment_status(consignment: Consignment, status: str, **changes: object) -> None:
    change_status(consignment, status, CONSIGNMENT_TRANSITIONS, **changes)
    listing = consignment.listing
    listing.is_in_showroom = status == Status.APPROVED
    listing.save(update_fields=["is_in_showroom"])
    publish_consignment_change(listing)


def _notify_seller(
    consignment: Consignment, template: NotificationTemplate, **parameters: object
) -> None:
    listing = consignment.listing
    target = get_listing_target(listing, "Consignment")
    notify_users([listing.seller], template, target, vehicle=listing.title, **parameters)
