from django.db import models

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Favourite(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, db_index=False, related_name="favourites")
    listing = models.ForeignKey(Listing, models.CASCADE, related_name="favourites")

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "listing"], name="favourite_unique"),
        )
        indexes = (models.Index(fields=["user", "created_at", "id"], name="favourite_by_user"),)
