from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from trato.accounts.models import User
from trato.core.fields import MAX_MONEY_AMOUNT
from trato.core.models import BaseModel
from trato.marketplace.models.explore_indexes import EXPLORE_INDEXES
from trato.marketplace.models.vehicle import LegalDeclaration, Vehicle

BID_INCREMENT = 100_000
DEALER_OFFER_DELAY = timedelta(days=60)


class Listing(BaseModel, Vehicle, LegalDeclaration):
    class Status(models.TextChoices):
        DRAFT = "draft"
        ACTIVE = "active"
        PAUSED = "paused"
        OFFER_ACCEPTED = "offerAccepted"
        SOLD = "sold"
        WITHDRAWN = "withdrawn"

    class PriceBand(models.TextChoices):
        FAST = "fast"
        BALANCED = "balanced"
        PATIENT = "patient"
        CUSTOM = "custom"

    seller = models.ForeignKey(User, models.PROTECT, db_index=False, related_name="listings")
    status = models.CharField(max_length=16, choices=Status, default=Status.DRAFT)
    asking_price = models.PositiveBigIntegerField(null=True)
    price_band = models.CharField(max_length=16, choices=PriceBand, default=PriceBand.CUSTOM)
    published_at = models.DateTimeField(null=True)
    dealer_offers_enabled = models.BooleanField(default=False)
    dealer_eligibility_notified_at = models.DateTimeField(null=True)
    is_in_showroom = models.BooleanField(default=False)
    takedown_reason = models.CharField(max_length=500, blank=True)

    # Stored so that a card needs no other marketplace table.
    top_bid_amount = models.PositiveBigIntegerField(default=0)
    bid_count = models.PositiveIntegerField(default=0, help_text="Open bids.")
    cover_thumbnail = models.FileField(help_text="The first photo's thumbnail.")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["plate"],
                condition=Q(status__in=["active", "paused", "offerAccepted"]),
                name="listing_plate_unique",
            ),
            models.CheckConstraint(
                condition=Q(status__in=["draft", "withdrawn"])
                | Q(asking_price__isnull=False, published_at__isnull=False),
                name="listing_published_has_price",
            ),
        )
        indexes = (
            models.Index(fields=["seller", "created_at", "id"], name="listing_by_seller"),
            models.Index(
                fields=["published_at", "id"],
                condition=Q(dealer_offers_enabled=True, status__in=["active", "paused"]),
                name="listing_open_to_dealers",
            ),
            models.Index(
                fields=["published_at"],
                condition=Q(dealer_eligibility_notified_at=None, status__in=["active", "paused"]),
                name="listing_eligibility_pending",
            ),
            *EXPLORE_INDEXES,
        )

    @property
    def is_for_sale(self) -> bool:
        return self.status in FOR_SALE_STATUSES

    @property
    def min_bid_amount(self) -> int:
        return self.top_bid_amount + BID_INCREMENT + 1

    @property
    def max_bid_amount(self) -> int:
        """150% of the asking price."""
        return min((self.asking_price or 0) * 3 // 2, MAX_MONEY_AMOUNT)

    @property
    def is_bid_limit_reached(self) -> bool:
        return self.min_bid_amount > self.max_bid_amount

    @property
    def dealer_offers_available_at(self) -> datetime | None:
        return self.published_at and self.published_at + DEALER_OFFER_DELAY

    @property
    def is_eligible_for_dealer_offers(self) -> bool:
        available_at = self.dealer_offers_available_at
        is_delay_elapsed = available_at is not None and available_at <= timezone.now()
        return is_delay_elapsed and self.is_for_sale and not self.is_in_showroom


FOR_SALE_STATUSES = (Listing.Status.ACTIVE, Listing.Status.PAUSED)

# The statuses of the `listing_plate_unique` constraint.
PLATE_RESERVING_STATUSES = (*FOR_SALE_STATUSES, Listing.Status.OFFER_ACCEPTED)
IS_OPEN_TO_DEALERS = Q(
    dealer_offers_enabled=True, status__in=FOR_SALE_STATUSES, is_in_showroom=False
)

LISTING_TRANSITIONS = {
    Listing.Status.DRAFT: {Listing.Status.ACTIVE, Listing.Status.WITHDRAWN},
    Listing.Status.ACTIVE: {
        Listing.Status.PAUSED,
        Listing.Status.OFFER_ACCEPTED,
        Listing.Status.SOLD,
        Listing.Status.WITHDRAWN,
    },
    Listing.Status.PAUSED: {
        Listing.Status.ACTIVE,
        Listing.Status.OFFER_ACCEPTED,
        Listing.Status.SOLD,
        Listing.Status.WITHDRAWN,
    },
    Listing.Status.OFFER_ACCEPTED: {
        Listing.Status.ACTIVE,
        Listing.Status.SOLD,
        Listing.Status.WITHDRAWN,
    },
}
