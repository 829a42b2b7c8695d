from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.events import get_user_topic, publish_event
from trato.core.text import format_pesos
from trato.marketplace.messages import favourites as messages
from trato.marketplace.models import Favourite, Listing
from trato.marketplace.selectors.public_listings import list_visible_listings
from trato.marketplace.services.targets import get_listing_target
from trato.notifications.service import notify_users


@transaction.atomic
def add_favourite(*, user: User, listing_id: UUID) -> None:
    """Adding an existing favourite changes nothing."""
    lock_user(user)
    listing = get_object_or_404(list_visible_listings(user), id=listing_id)
    Favourite.objects.get_or_create(user=user, listing=listing)
    publish_event(topics=[get_user_topic(user.id)], resource="favourites")


@transaction.atomic
def remove_favourite(*, user: User, listing_id: UUID) -> None:
    Favourite.objects.filter(user=user, listing_id=listing_id).delete()
    publish_event(topics=[get_user_topic(user.id)], resource="favourites")


def notify_price_drop(listing: Listing, *, previous_price: int | None) -> None:
    """Notify the users who saved an active `listing`, if its price is below `previous_price`."""
    price = listing.asking_price
    if price is None or previous_price is None:
        return
    if price >= previous_price or listing.status != Listing.Status.ACTIVE:
        return
    users = list(User.objects.filter(favourites__listing=listing).exclude(id=listing.seller_id))
    notify_users(
        users,
        messages.PRICE_DROP,
        get_listing_target(listing),
        vehicle=listing.title,
        previous_price=format_pesos(previous_price),
        price=format_pesos(price),
    )
    publish_event(topics=[get_user_topic(user.id) for user in users], resource="favourites")
