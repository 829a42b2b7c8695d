from django.db import transaction

from trato.accounts.models import User
from trato.core.events import OPERATORS_TOPIC, get_user_topic, publish_event
from trato.marketplace.models import Consignment, Inquiry, Listing, Question
from trato.marketplace.services.photos import delete_photos
from trato.marketplace.services.removal import remove_user_from_market


@transaction.atomic
def erase_marketplace_data(*, user: User) -> None:
    """End what the user has open, and erase their plates, photos, favourites and texts.

    The caller holds the lock of `user`'s row.
    """
    remove_user_from_market(user, takedown_reason="")
    # Drafts and sold listings are withdrawn too, so that no public page lacks its photos.
    user.listings.update(
        status=Listing.Status.WITHDRAWN,
        plate="",
        description="",
        cover_thumbnail="",
        takedown_reason="",
    )
    delete_photos(user.photos.all())
    user.favourites.all().delete()
    Consignment.objects.filter(listing__seller=user).update(operator_note="")

    seller_ids = user.questions.values_list("listing__seller_id", flat=True)
    publish_event(topics=map(get_user_topic, seller_ids), resource="questions")
    publish_event(topics=[OPERATORS_TOPIC], resource="inquiries")
    for model in (Question, Inquiry):
        # Two statements, because no index serves an OR across the join.
        model.objects.filter(author=user).delete()
        model.objects.filter(listing__seller=user).delete()
