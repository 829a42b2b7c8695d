from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import get_user_topic, publish_event
from trato.core.transitions import change_status
from trato.marketplace.messages import introductions as messages
from trato.marketplace.models import Bid, Introduction, Listing
from trato.marketplace.models.introduction import INTRODUCTION_TRANSITIONS, IntroductionRole
from trato.marketplace.models.listing import LISTING_TRANSITIONS
from trato.marketplace.selectors.introductions import list_visible_introductions
from trato.marketplace.services.events import (
    publish_bid_change,
    publish_dealer_listing_change,
    publish_introduction_change,
    publish_listing_change,
)
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_introduction_target, get_listing_target
from trato.notifications.service import NotificationTemplate, notify_users


@transaction.atomic
def mark_introduction_contacted(*, user: User, introduction_id: UUID) -> None:
    introduction = lock_introduction(user, introduction_id)
    if introduction.status != Introduction.Status.CONTACTED:
        change_status(introduction, Introduction.Status.CONTACTED, INTRODUCTION_TRANSITIONS)
        publish_introduction_change(introduction)


@transaction.atomic
def fail_introduction(*, user: User, introduction_id: UUID) -> None:
    introduction = lock_introduction(user, introduction_id)
    if introduction.status != Introduction.Status.FAILED:
        fail_locked_introduction(introduction, actor=user)


@transaction.atomic
def close_introduction(*, user: User, introduction_id: UUID) -> None:
    introduction = lock_introduction(user, introduction_id)
    if introduction.get_role(user) == IntroductionRole.BUYER:
        raise PermissionDenied("The buyer cannot close an introduction.", code="seller_only")
    if introduction.status != Introduction.Status.CLOSED:
        change_status(introduction, Introduction.Status.CLOSED, INTRODUCTION_TRANSITIONS)
        change_status(introduction.listing, Listing.Status.SOLD, LISTING_TRANSITIONS)
        _notify_of_outcome(introduction, messages.INTRODUCTION_CLOSED, actor=user)


@transaction.atomic
def set_id_number_sharing(*, user: User, introduction_id: UUID, is_shared: bool) -> None:
    introduction = lock_introduction(user, introduction_id)
    require_current_party(introduction, user)
    field_name = f"{introduction.get_role(user)}_shares_id_number"
    if getattr(introduction, field_name) == is_shared:
        return
    setattr(introduction, field_name, is_shared)
    introduction.save(update_fields=[field_name])
    if is_shared:
        notify_parties(introduction, messages.ID_NUMBER_SHARED, actor=user)
    publish_introduction_change(introduction)


@transaction.atomic
def reopen_listing(*, seller: User, listing_id: UUID) -> Listing:
    """Put a listing whose introduction failed back on sale. An active listing is left as it is."""
    lock_user(seller)
    listing = lock_listing(listing_id, seller=seller)
    if listing.status == Listing.Status.ACTIVE:
        return listing
    if listing.status != Listing.Status.OFFER_ACCEPTED:
        raise ConflictError(
            code="stale_status", detail=f"A listing with status {listing.status} cannot reopen."
        )
    if listing.introductions.exclude(status=Introduction.Status.FAILED).exists():
        raise ConflictError(code="introduction_open", detail="The introduction has not failed.")

    change_status(listing, Listing.Status.ACTIVE, LISTING_TRANSITIONS)
    declined_bids = listing.bids.filter(is_current=True, status=Bid.Status.DECLINED)
    bidders = [bid.bidder for bid in declined_bids.select_related("bidder")]
    notify_users(
        bidders, messages.LISTING_REOPENED, get_listing_target(listing), vehicle=listing.title
    )
    publish_listing_change(listing)
    publish_bid_change(listing, [bidder.id for bidder in bidders])
    publish_event(topics=[get_user_topic(seller.id)], resource="introductions")
    publish_dealer_listing_change(listing)
    return listing


def fail_locked_introduction(introduction: Introduction, *, actor: User | None = None) -> None:
    """Fail an open introduction and notify each party but `actor`.

    The caller holds the listing lock. The listing stays `offerAccepted` until it is reopened or
    withdrawn.
    """
    change_status(
        introduction, Introduction.Status.FAILED, INTRODUCTION_TRANSITIONS, next_reminder_at=None
    )
    _notify_of_outcome(introduction, messages.INTRODUCTION_FAILED, actor=actor)


def lock_introduction(user: User, introduction_id: UUID) -> Introduction:
    """Lock the user and the listing, and return the introduction fresh. A non-party gets a 404."""
    lock_user(user)
    introduction = get_object_or_404(list_visible_introductions(user), id=introduction_id)
    listing = lock_listing(introduction.listing_id)
    return listing.introductions.get(id=introduction_id)


def require_current_party(introduction: Introduction, user: User) -> None:
    if introduction.get_role(user) == IntroductionRole.OPERATOR:
        raise PermissionDenied("Only the seller or the buyer can do this.", code="party_only")
    if introduction.status == Introduction.Status.FAILED:
        raise ConflictError(code="introduction_failed", detail="The introduction has failed.")


def notify_parties(
    introduction: Introduction, template: NotificationTemplate, *, actor: User | None = None
) -> None:
    notify_users(
        introduction.list_parties(excluded_user=actor),
        template,
        get_introduction_target(introduction),
        vehicle=introduction.listing.title,
    )


def _notify_of_outcome(
    introduction: Introduction, template: NotificationTemplate, *, actor: User | None
) -> None:
    notify_parties(introduction, template, actor=actor)
    publish_introduction_change(introduction)
    publish_listing_change(introduction.listing)
    publish_bid_change(introduction.listing, [introduction.buyer_id])
