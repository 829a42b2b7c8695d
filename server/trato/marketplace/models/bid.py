from django.db import models
from django.db.models import Q

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Bid(BaseModel):
    """The highest open bid of a listing is `active`; the other open ones are `outbid`."""

    class Status(models.TextChoices):
        ACTIVE = "active"
        OUTBID = "outbid"
        DECLINED = "declined"
        ACCEPTED = "accepted"
        WITHDRAWN = "withdrawn"

    listing = models.ForeignKey(Listing, models.PROTECT, db_index=False, related_name="bids")
    bidder = models.ForeignKey(User, models.PROTECT, db_index=False, related_name="bids")
    bidder_number = models.PositiveIntegerField()
    amount = models.PositiveBigIntegerField()
    status = models.CharField(max_length=16, choices=Status, default=Status.ACTIVE)
    is_current = models.BooleanField(
        default=True, help_text="The bidder's newest bid on the listing, or the accepted one."
    )

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["listing"], condition=Q(status="active"), name="bid_one_active_per_listing"
            ),
            models.UniqueConstraint(
                fields=["listing", "bidder"],
                condition=Q(is_current=True),
                name="bid_one_current_per_bidder",
            ),
        )
        indexes = (
            models.Index(fields=["listing", "amount", "id"], name="bid_by_listing"),
            models.Index(fields=["bidder", "created_at", "id"], name="bid_by_bidder"),
        )

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_BID_STATUSES


OPEN_BID_STATUSES = (Bid.Status.ACTIVE, Bid.Status.OUTBID)
