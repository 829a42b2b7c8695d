from datetime import timedelta

from django.db import models
from django.db.models import Q

from trato.accounts.models import User
from trato.core.models import BaseModel
from trato.marketplace.models.bid import Bid
from trato.marketplace.models.dealer_offer import DealerOffer
from trato.marketplace.models.listing import Listing

TRANSFER_REMINDER_INTERVAL = timedelta(days=7)
# Covers the legal deadline for filing the transfer, 60 business days.
TRANSFER_REMINDER_PERIOD = timedelta(days=90)


class IntroductionRole(models.TextChoices):
    SELLER = "seller"
    BUYER = "buyer"
    OPERATOR = "operator"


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
    next_reminder_at = models.DateTimeField(
        null=True, help_text="Null when no further transfer reminder is due."
    )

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
        indexes = (
            models.Index(fields=["status", "created_at", "id"], name="introduction_queue"),
            models.Index(
                fields=["next_reminder_at"],
                condition=Q(next_reminder_at__isnull=False),
                name="introduction_reminders",
            ),
        )

    def get_role(self, user: User) -> IntroductionRole:
        """`user` is a party or an operator. An operator who is a party acts as that party."""
        if user.id == self.seller_id:
            return IntroductionRole.SELLER
        if user.id == self.buyer_id:
            return IntroductionRole.BUYER
        return IntroductionRole.OPERATOR

    def list_parties(self, *, excluded_user: User | None = None) -> list[User]:
        return [party for party in (self.seller, self.buyer) if party != excluded_user]


OPEN_INTRODUCTION_STATUSES = (Introduction.Status.PENDING, Introduction.Status.CONTACTED)

INTRODUCTION_TRANSITIONS = {
    Introduction.Status.PENDING: {
        Introduction.Status.CONTACTED,
        Introduction.Status.CLOSED,
        Introduction.Status.FAILED,
    },
    Introduction.Status.CONTACTED: {Introduction.Status.CLOSED, Introduction.Status.FAILED},
}
