from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from trato.accounts.models import User
from trato.marketplace.models import Question
from trato.marketplace.selectors.public_listings import list_visible_listings


def list_visible_questions(*, viewer: User | None, listing_id: UUID) -> QuerySet[Question]:
    """The seller sees every question; anyone else sees the answered ones and their own."""
    listing = get_object_or_404(list_visible_listings(viewer), id=listing_id)
    questions = listing.questions.order_by("-created_at")
    if viewer is not None and viewer.id == listing.seller_id:
        return questions
    return questions.filter(Q(answered_at__isnull=False) | Q(author=viewer))
