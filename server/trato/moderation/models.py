from django.db import models
from django.db.models import Q

from trato.accounts.models import Partner, User
from trato.catalog.models import City
from trato.core.models import BaseModel
from trato.marketplace.models import Listing

MAX_TEXT_LENGTH = 500


class OperatorDecision(models.Model):
    decided_by = models.ForeignKey(
        User, models.PROTECT, null=True, db_index=False, related_name="+"
    )
    decided_at = models.DateTimeField(null=True)
    decision_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        abstract = True


class PartnerApplication(BaseModel, OperatorDecision):
    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    applicant = models.ForeignKey(User, models.PROTECT, related_name="partner_applications")
    kind = models.CharField(max_length=16, choices=Partner.Kind)
    company_name = models.CharField(max_length=80)
    tax_id = models.CharField(max_length=10, help_text="The NIT, in digits.")
    city = models.ForeignKey(City, models.PROTECT, db_index=False)
    message = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=Status, default=Status.PENDING)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["applicant"],
                condition=Q(status="pending"),
                name="partner_application_one_pending",
            ),
        )
        indexes = (
            models.Index(fields=["status", "created_at", "id"], name="partner_application_queue"),
        )


PARTNER_APPLICATION_TRANSITIONS = {
    PartnerApplication.Status.PENDING: {
        PartnerApplication.Status.APPROVED,
        PartnerApplication.Status.REJECTED,
    },
}


class Report(BaseModel, OperatorDecision):
    """A complaint about a listing, or a claim to its plate. The seller never sees it."""

    class Category(models.TextChoices):
        FRAUD = "fraud"
        WRONG_INFORMATION = "wrongInformation"
        UNAVAILABLE = "unavailable"
        INAPPROPRIATE = "inappropriate"
        OTHER = "other"
        PLATE_CLAIM = "plateClaim"

    class Status(models.TextChoices):
        OPEN = "open"
        DISMISSED = "dismissed"
        TAKEN_DOWN = "takenDown"
        SELLER_SUSPENDED = "sellerSuspended"

    listing = models.ForeignKey(Listing, models.PROTECT, related_name="reports")
    reporter = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="reports", help_text="Null once erased."
    )
    category = models.CharField(max_length=16, choices=Category)
    details = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=Status, default=Status.OPEN)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["listing", "reporter", "category"],
                condition=Q(status="open"),
                name="report_one_open_per_category",
            ),
        )
        indexes = (
            models.Index(
                fields=["created_at", "id"], condition=Q(status="open"), name="report_queue"
            ),
            models.Index(
                fields=["decided_at", "id"], condition=~Q(status="open"), name="report_history"
            ),
        )


REPORT_TRANSITIONS = {
    Report.Status.OPEN: {
        Report.Status.DISMISSED,
        Report.Status.TAKEN_DOWN,
        Report.Status.SELLER_SUSPENDED,
    },
}
