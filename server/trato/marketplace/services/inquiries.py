from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.selectors import list_operators
from trato.core.errors import ConflictError
from trato.core.events import OPERATORS_TOPIC, get_user_topic, publish_event
from trato.marketplace.messages import inquiries as messages
from trato.marketplace.models import Inquiry, Listing
from trato.marketplace.services.locking import lock_listing
from trato.notifications.service import Target, notify_users


@transaction.atomic
def create_inquiry(*, author: User, listing_id: UUID, message: str) -> Inquiry:
    """Repeating one's own unanswered message returns that inquiry."""
    lock_user(author)
    listing = lock_listing(listing_id)
    if listing.seller_id == author.id:
        raise PermissionDenied("A seller cannot ask about their own listing.", code="own_listing")
    if listing.published_at is None:
        raise NotFound
    if listing.status != Listing.Status.ACTIVE or not listing.is_in_showroom:
        raise ConflictError(code="not_in_showroom", detail="The listing is not in the showroom.")

    inquiry, is_created = listing.inquiries.get_or_create(
        author=author, message=message, answered_at=None
    )
    if is_created:
        target = Target("OperatorInquiries")
        notify_users(list_operators(), messages.NEW_INQUIRY, target, vehicle=listing.title)
        _publish_inquiry_change(inquiry)
    return inquiry


@transaction.atomic
def answer_inquiry(*, inquiry_id: UUID, answer: str) -> Inquiry:
    """An inquiry takes one answer, so that two operators never overwrite each other."""
    inquiry = get_object_or_404(Inquiry.objects.select_for_update(), id=inquiry_id)
    if inquiry.answer == answer:
        return inquiry
    if inquiry.answered_at is not None:
        raise ConflictError(code="inquiry_answered", detail="The inquiry already has an answer.")

    inquiry.answer = answer
    inquiry.answered_at = timezone.now()
    inquiry.save(update_fields=["answer", "answered_at"])
    target = Target("MyInquiries")
    notify_users([inquiry.author], messages.INQUIRY_ANSWERED, target, vehicle=inquiry.listing.title)
    _publish_inquiry_change(inquiry)
    return inquiry


def _publish_inquiry_change(inquiry: Inquiry) -> None:
    publish_event(topics=[OPERATORS_TOPIC, get_user_topic(inquiry.author_id)], resource="inquiries")
