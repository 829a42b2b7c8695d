from collections.abc import Sequence
from uuid import UUID, uuid4

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q, QuerySet

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.core.errors import InvalidFieldError
from trato.marketplace.images import encode_photo
from trato.marketplace.models import Listing, Photo


def create_photo(*, owner: User, file: File[bytes]) -> Photo:
    """Store an upload. It belongs to no listing until `set_listing_photos` attaches it."""
    encoded_photo = encode_photo(file)
    with transaction.atomic():
        lock_user(owner)
        return Photo.objects.create(
            owner=owner,
            image=ContentFile(encoded_photo.full_jpeg, name=f"{uuid4().hex}.jpg"),
            thumbnail=ContentFile(encoded_photo.thumbnail_webp, name=f"{uuid4().hex}.webp"),
        )


def set_listing_photos(listing: Listing, photo_ids: Sequence[UUID]) -> None:
    """Attach `photo_ids` in that order and delete the listing's other photos.

    The caller holds the listing lock.
    """
    photos_by_id = (
        Photo.objects.select_for_update()
        .filter(Q(listing=None) | Q(listing=listing), owner_id=listing.seller_id)
        .in_bulk(photo_ids)
    )
    if len(photos_by_id) != len(photo_ids):
        raise InvalidFieldError(
            field="photo_ids",
            code="photo_not_found",
            detail="photo_ids must be distinct uploads of the seller that no other listing uses.",
        )
    photos = [photos_by_id[photo_id] for photo_id in photo_ids]
    for position, photo in enumerate(photos):
        photo.listing = listing
        photo.position = position
    Photo.objects.bulk_update(photos, ["listing", "position"])
    delete_photos(listing.photos.exclude(id__in=photo_ids))

    listing.cover_thumbnail = photos[0].thumbnail.name
    listing.save(update_fields=["cover_thumbnail"])


@transaction.atomic
def delete_photos(photos: QuerySet[Photo]) -> None:
    """Delete the rows now and their files after commit."""
    rows = list(photos.select_for_update().values_list("id", "image", "thumbnail"))
    Photo.objects.filter(id__in=[photo_id for photo_id, *_ in rows]).delete()

    def delete_files() -> None:
        for _, image_name, thumbnail_name in rows:
            default_storage.delete(image_name)
            default_storage.delete(thumbnail_name)

    transaction.on_commit(delete_files, robust=True)
