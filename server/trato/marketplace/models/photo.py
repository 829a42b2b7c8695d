from django.db import models

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Photo(BaseModel):
    """An upload. `listing` is null until a listing is saved with it."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="photos")
    listing = models.ForeignKey(Listing, models.CASCADE, null=True, related_name="photos")
    position = models.PositiveSmallIntegerField(default=0)
    image = models.FileField(upload_to="photos")
    thumbnail = models.FileField(upload_to="photos")

    class Meta:
        ordering = ("position",)
