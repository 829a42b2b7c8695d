from datetime import timedelta

from django.utils import timezone

from trato.core.scheduling import periodic_task
from trato.marketplace.models import Photo
from trato.marketplace.services.photos import delete_photos

UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)


@periodic_task(timedelta(hours=1))
def delete_unattached_photos() -> None:
    cutoff = timezone.now() - UNATTACHED_PHOTO_LIFETIME
    delete_photos(Photo.objects.filter(listing=None, created_at__lt=cutoff))
