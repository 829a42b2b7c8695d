from django.db import models
from django.db.models import Q

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.bid import Bid
from trato.marketplace.models.dealer_offer import DealerOffer
from trato.marketplace.models.listing import Listing


class Introduction(BaseModel):
    class Status(models.TextChoices):
        PENDING = "pending"
        CONTACTED = "contacted"
        CLOSED = "closed"
        FAILED = "failed"

    listing = models.ForeignKey(Listing, models.PROTECT, related_name="introductions")
    bid = models.OneToOneField(Bid, models.PROTECT, null=True)
    dealer_offer = models.OneToOneField(DealerOffer, models.PROTECT, null=True)
    seller = models.ForeignKey(User, models.PROTECT, related_name="seller_introductions")
    buyer = models.ForeignKey(User, models.PROTECT, related_name="buyer_introductions")
    amount = models.PositiveBigIntegerField()
    status = models.CharField(max_length=16, choices=Status, default=Status.PENDING)
    seller_shares_id_number = models.BooleanField(default=False)
    buyer_shares_id_number = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(bid__isnull=False, dealer_offer__isnull=True)
                | Q(bid__isnull=True, dealer_offer__isnull=False),
                name="introduction_has_one_origin",
            ),
            models.UniqueConstraint(
                fields=["listing"],
                condition=~Q(status="failed"),
                name="introduction_one_current_per_listing",
            ),
        )
        indexes = (models.Index(fields=["status", "created_at", "id"], name="introduction_queue"),)


OPEN_INTRODUCTION_STATUSES = (Introduction.Status.PENDING, Introduction.Status.CONTACTED)

INTRODUCTION_TRANSITIONS = {
    Introduction.Status.PENDING: {
        Introduction.Status.CONTACTED,
        Introduction.Status.CLOSED,
        Introduction.Status.FAILED,
    },
    Introduction.Status.CONTACTED: {Introduction.Status.CLOSED, Introduction.Status.FAILED},
}
