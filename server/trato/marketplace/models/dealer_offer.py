from django.db import models
from django.db.models import Q
from django.utils import timezone

from trato.accounts.models import Partner, User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class DealerOffer(BaseModel):
    class Status(models.TextChoices):
        OPEN = "open"
        CHOSEN = "chosen"
        EXPIRED = "expired"

    listing = models.ForeignKey(Listing, models.PROTECT, related_name="dealer_offers")
    partner = models.ForeignKey(
        Partner, models.PROTECT, db_index=False, related_name="dealer_offers"
    )
    author = models.ForeignKey(User, models.PROTECT, related_name="dealer_offers")
    amount = models.PositiveBigIntegerField()
    valid_until = models.DateField(help_text="The last valid day, in Bogotá.")
    status = models.CharField(max_length=16, choices=Status, default=Status.OPEN)
    is_withdrawn = models.BooleanField(
        default=False, help_text="The firm ended it before `valid_until`."
    )

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["listing", "partner"],
                condition=Q(status="open"),
                name="dealer_offer_one_open_per_partner",
            ),
        )
        indexes = (
            models.Index(fields=["partner", "created_at", "id"], name="dealer_offer_by_partner"),
            models.Index(
                fields=["valid_until"], condition=Q(status="open"), name="dealer_offer_open"
            ),
        )

    @property
    def current_status(self) -> str:
        """`status`, except that an overdue offer is expired before the periodic task stores it."""
        is_overdue = self.status == self.Status.OPEN and self.valid_until < timezone.localdate()
        return self.Status.EXPIRED if is_overdue else self.status
