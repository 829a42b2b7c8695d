from django.db import models
from django.db.models import Q

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Inquiry(BaseModel):
    """A buyer's message about a showroom vehicle. The seller never sees it."""

    listing = models.ForeignKey(Listing, models.PROTECT, related_name="inquiries")
    author = models.ForeignKey(User, models.PROTECT, related_name="inquiries")
    message = models.CharField(max_length=500)
    answer = models.CharField(max_length=500, blank=True)
    answered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(fields=["created_at", "id"], name="inquiry_history"),
            models.Index(
                fields=["created_at", "id"], condition=Q(answered_at=None), name="inquiry_queue"
            ),
        )
