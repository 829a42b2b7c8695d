from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import get_listing_topic, get_user_topic, publish_event
from trato.marketplace.messages.questions import NEW_QUESTION, QUESTION_ANSWERED
from trato.marketplace.models import Listing, Question
from trato.marketplace.public_text import validate_buyer_text, validate_seller_text
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.targets import get_listing_target
from trato.notifications.service import notify_users


@transaction.atomic
def ask_question(*, author: User, listing_id: UUID, text: str) -> Question:
    """Repeating the text of one's own question returns that question."""
    lock_user(author)
    listing = lock_listing(listing_id)
    if listing.seller_id == author.id:
        raise PermissionDenied("A seller cannot ask on their own listing.", code="own_listing")
    if listing.published_at is None:
        raise NotFound
    if listing.status != Listing.Status.ACTIVE or listing.is_in_showroom:
        raise ConflictError(code="questions_closed", detail="The listing takes no questions.")
    validate_buyer_text(field="text", text=text, vehicle_type=listing.vehicle_type)

    question, is_created = listing.questions.get_or_create(author=author, text=text)
    if is_created:
        target = get_listing_target(listing, "ListingQuestions")
        notify_users([listing.seller], NEW_QUESTION, target, vehicle=listing.title)
        _publish_question_change(question)
    return question


@transaction.atomic
def answer_question(*, seller: User, question_id: UUID, answer: str) -> Question:
    """Publish or correct an answer. Only the first answer notifies the author."""
    lock_user(seller)
    question = get_object_or_404(Question, id=question_id)
    listing = lock_listing(question.listing_id, seller=seller)
    # Suspending or deleting the author deletes questions without the listing's lock.
    question = get_object_or_404(listing.questions.select_for_update(), id=question_id)
    if not listing.is_for_sale:
        raise ConflictError(code="questions_closed", detail="The listing is no longer for sale.")
    validate_seller_text(field="answer", text=answer, plate=listing.plate)

    if question.answered_at is None:
        question.answered_at = timezone.now()
        target = get_listing_target(listing, "ListingQuestions")
        notify_users([question.author], QUESTION_ANSWERED, target, vehicle=listing.title)
    question.answer = answer
    question.save(update_fields=["answer", "answered_at"])
    _publish_question_change(question)
    return question


def delete_unanswered_questions(*, author: User) -> None:
    questions = author.questions.filter(answered_at=None)
    seller_ids = questions.values_list("listing__seller_id", flat=True)
    seller_topics = [get_user_topic(seller_id) for seller_id in seller_ids]
    questions.delete()
    publish_event(topics=seller_topics, resource="questions")
    publish_event(topics=seller_topics, resource="my-listings")


def _publish_question_change(question: Question) -> None:
    seller_topic = get_user_topic(question.listing.seller_id)
    topics = [seller_topic, get_user_topic(question.author_id)]
    if question.answered_at is not None:
        topics.append(get_listing_topic(question.listing_id))
    publish_event(topics=topics, resource="questions")
    publish_event(topics=[seller_topic], resource="my-listings")
