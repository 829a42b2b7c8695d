from django.db import models
from django.db.models import Q

from trato.core.models import BaseModel
from trato.marketplace.models.listing import Listing


class Consignment(BaseModel):
    class Status(models.TextChoices):
        REQUESTED = "requested"
        APPROVED = "approved"
        REJECTED = "rejected"
        CANCELLED = "cancelled"
        SOLD = "sold"

    listing = models.ForeignKey(Listing, models.PROTECT, related_name="consignments")
    status = models.CharField(max_length=16, choices=Status, default=Status.REQUESTED)
    operator_note = models.CharField(max_length=500, blank=True)
    showroom_position = models.IntegerField(default=0)
    sale_price = models.PositiveBigIntegerField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["listing"],
                condition=Q(status__in=["requested", "approved"]),
                name="consignment_one_open_per_listing",
            ),
        )
        indexes = (
            models.Index(fields=["status", "created_at", "id"], name="consignment_queue"),
            models.Index(
                fields=["showroom_position", "id"], condition=Q(status="approved"), name="showroom"
            ),
        )


OPEN_CONSIGNMENT_STATUSES = (Consignment.Status.REQUESTED, Consignment.Status.APPROVED)

CONSIGNMENT_TRANSITIONS = {
    Consignment.Status.REQUESTED: {
        Consignment.Status.APPROVED,
        Consignment.Status.REJECTED,
        Consignment.Status.CANCELLED,
    },
    Consignment.Status.APPROVED: {Consignment.Status.CANCELLED, Consignment.Status.SOLD},
}
