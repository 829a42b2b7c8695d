from django.db import models

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Question(BaseModel):
    """A buyer's anonymous question. It becomes public once answered."""

    listing = models.ForeignKey(Listing, models.PROTECT, db_index=False, related_name="questions")
    author = models.ForeignKey(User, models.PROTECT, related_name="questions")
    text = models.CharField(max_length=300)
    answer = models.CharField(max_length=500, blank=True)
    answered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(fields=["listing", "created_at", "id"], name="question_by_listing"),
        )
