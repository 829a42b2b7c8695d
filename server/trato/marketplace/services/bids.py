from uuid import UUID

from django.db import transaction
from django.db.models import Max, Q, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound, PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.text import format_pesos
from trato.marketplace.messages import bids as messages
from trato.marketplace.models import Bid, Listing
from trato.marketplace.models.bid import OPEN_BID_STATUSES
from trato.marketplace.services.events import publish_bid_change, publish_listing_change
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_listing_target
from trato.notifications.service import notify_users


@transaction.atomic
def place_bid(*, bidder: User, listing_id: UUID, amount: int) -> Bid:
    """Repeating the amount of one's own open bid returns that bid."""
    lock_user(bidder)
    listing = lock_listing(listing_id)
    if listing.seller_id == bidder.id:
        raise PermissionDenied("A seller cannot bid on their own listing.", code="own_listing")
    if listing.published_at is None:
        raise NotFound

    own_bids = list(listing.bids.filter(Q(is_current=True) | Q(amount=amount), bidder=bidder))
    if repeated_bid := next((b for b in own_bids if b.is_open and b.amount == amount), None):
        return repeated_bid
    _validate_bid(listing, amount)

    previous_top_bid = (
        listing.bids.filter(status=Bid.Status.ACTIVE).select_related("bidder").first()
    )
    if previous_top_bid is not None:
        previous_top_bid.status = Bid.Status.OUTBID
        previous_top_bid.save(update_fields=["status"])
    if own_bids:
        listing.bids.filter(bidder=bidder, is_current=True).update(is_current=False)
    bid = listing.bids.create(
        bidder=bidder,
        bidder_number=own_bids[0].bidder_number if own_bids else _get_next_bidder_number(listing),
        amount=amount,
    )
    _save_bid_summary(listing, top_bid_amount=amount, bid_count=listing.bid_count + 1)
    _announce_bid(bid, previous_top_bid)
    return bid


@transaction.atomic
def withdraw_bid(*, bidder: User, bid_id: UUID) -> Bid:
    """Withdraw all of the bidder's open bids on that bid's listing."""
    lock_user(bidder)
    bid = get_object_or_404(Bid, id=bid_id, bidder=bidder)
    listing = lock_listing(bid.listing_id)
    bid.refresh_from_db()
    if bid.status != Bid.Status.WITHDRAWN:
        require_open_bid(bid)
        withdraw_open_bids(listing, bidder=bidder)
        bid.refresh_from_db()
    return bid


@transaction.atomic
def decline_bid(*, seller: User, bid_id: UUID) -> Bid:
    """Decline all of that bidder's open bids on the listing."""
    lock_user(seller)
    bid = get_object_or_404(Bid, id=bid_id)
    listing = lock_listing(bid.listing_id, seller=seller)
    bid.refresh_from_db()
    if bid.status != Bid.Status.DECLINED:
        require_open_bid(bid)
        _decline_bids(listing, list_open_bids(listing).filter(bidder_id=bid.bidder_id))
        bid.refresh_from_db()
    return bid


def list_open_bids(listing: Listing) -> QuerySet[Bid]:
    return listing.bids.filter(status__in=OPEN_BID_STATUSES)


def require_open_bid(bid: Bid) -> None:
    if not bid.is_open:
        raise ConflictError(code="bid_not_open", detail=f"The bid's status is {bid.status}.")


def withdraw_open_bids(listing: Listing, *, bidder: User) -> None:
    """The caller holds the listing lock."""
    list_open_bids(listing).filter(bidder=bidder).update(status=Bid.Status.WITHDRAWN)
    _promote_highest_bid(listing, changed_bidder_ids=[bidder.id])


def decline_open_bids(listing: Listing, *, buyer: User | None = None) -> None:
    """Decline every open bid and notify each bidder but `buyer`. The caller holds the lock."""
    _decline_bids(listing, list_open_bids(listing), buyer=buyer)


def _decline_bids(listing: Listing, bids: QuerySet[Bid], *, buyer: User | None = None) -> None:
    bidders = list(User.objects.filter(id__in=bids.values("bidder_id")))
    bids.update(status=Bid.Status.DECLINED)
    _promote_highest_bid(listing, changed_bidder_ids=[bidder.id for bidder in bidders])
    notify_users(
        [bidder for bidder in bidders if bidder != buyer],
        messages.BID_DECLINED,
        get_listing_target(listing),
        vehicle=listing.title,
    )


def _promote_highest_bid(listing: Listing, *, changed_bidder_ids: list[UUID]) -> None:
    open_bids = list_open_bids(listing)
    top_bid = open_bids.order_by("-amount").first()
    if top_bid is not None:
        open_bids.filter(id=top_bid.id).update(status=Bid.Status.ACTIVE)
    _save_bid_summary(
        listing, top_bid_amount=top_bid.amount if top_bid else 0, bid_count=open_bids.count()
    )
    publish_bid_change(listing, [*changed_bidder_ids, *_list_open_bidder_ids(listing)])


def _list_open_bidder_ids(listing: Listing) -> list[UUID]:
    """Each of them sees the top bid in My Bids."""
    return list(list_open_bids(listing).filter(is_current=True).values_list("bidder_id", flat=True))


def _save_bid_summary(listing: Listing, *, top_bid_amount: int, bid_count: int) -> None:
    listing.top_bid_amount = top_bid_amount
    listing.bid_count = bid_count
    listing.save(update_fields=["top_bid_amount", "bid_count"])
    publish_listing_change(listing)


def _validate_bid(listing: Listing, amount: int) -> None:
    if listing.status != Listing.Status.ACTIVE or listing.is_in_showroom:
        raise ConflictError(code="listing_not_open", detail="The listing takes no bids.")
    if listing.is_bid_limit_reached:
        raise InvalidFieldError(
            field="amount",
            code="bid_limit_reached",
            detail=f"min_bid_amount exceeds max_bid_amount {listing.max_bid_amount}.",
        )
    if amount < listing.min_bid_amount:
        raise InvalidFieldError(
            field="amount",
            code="bid_below_minimum",
            detail=f"amount must be at least {listing.min_bid_amount}.",
        )
    if amount > listing.max_bid_amount:
        raise InvalidFieldError(
            field="amount",
            code="bid_above_maximum",
            detail=f"amount must be at most {listing.max_bid_amount}.",
        )


def _get_next_bidder_number(listing: Listing) -> int:
    return int(listing.bids.aggregate(last=Max("bidder_number", default=0))["last"]) + 1


def _announce_bid(bid: Bid, previous_top_bid: Bid | None) -> None:
    listing = bid.listing
    parameters = {"vehicle": listing.title, "amount": format_pesos(bid.amount)}
    inbox = get_listing_target(listing, "BidsInbox")
    notify_users(
        [listing.seller], messages.NEW_BID, inbox, bidder_number=bid.bidder_number, **parameters
    )
    if listing.is_bid_limit_reached:
        notify_users([listing.seller], messages.BID_LIMIT_REACHED, inbox, **parameters)

    if previous_top_bid is not None and previous_top_bid.bidder_id != bid.bidder_id:
        target = get_listing_target(listing)
        notify_users([previous_top_bid.bidder], messages.OUTBID, target, **parameters)
    publish_bid_change(listing, _list_open_bidder_ids(listing))
