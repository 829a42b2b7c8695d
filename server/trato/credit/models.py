from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from trato.accounts.models import Partner, User
from trato.core.models import BaseModel
from trato.notifications.models import Notification

MAX_INACTIVITY = timedelta(days=30)


class CreditApplication(BaseModel):
    class Status(models.TextChoices):
        OPEN = "open"
        ANSWERED = "answered", "Every active lender has approved or rejected"
        CHOSEN = "chosen", "The applicant chose an approval"
        EXPIRED = "expired"
        CANCELLED = "cancelled"

    class Employment(models.TextChoices):
        EMPLOYEE = "employee"
        SELF_EMPLOYED = "selfEmployed"
        PENSIONER = "pensioner"
        OTHER = "other"

    user = models.ForeignKey(
        User, models.CASCADE, db_index=False, related_name="credit_applications"
    )
    status = models.CharField(max_length=16, choices=Status, default=Status.OPEN)
    last_activity_at = models.DateTimeField(default=timezone.now)

    # Copied from the profile, so that a later edit cannot move an approval to another identity.
    full_name = models.CharField(max_length=120)
    id_type = models.CharField(max_length=3, choices=User.IdType)
    id_number = models.CharField(max_length=20)
    search_name = models.TextField(help_text="`full_name` with no case or accents.")

    vehicle_price = models.PositiveBigIntegerField()
    down_payment = models.PositiveBigIntegerField()
    amount = models.PositiveBigIntegerField()
    term_months = models.PositiveSmallIntegerField()
    employment = models.CharField(max_length=16, choices=Employment)
    monthly_income = models.PositiveBigIntegerField()
    monthly_debts = models.PositiveBigIntegerField()

    consent_at = models.DateTimeField()
    consent_version = models.CharField(max_length=16)
    consent_lender_names = ArrayField(models.CharField(max_length=80))
    credit_bureau_consent = models.BooleanField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["user"], condition=Q(status="open"), name="credit_application_one_open"
            ),
            models.CheckConstraint(
                condition=Q(down_payment__lt=F("vehicle_price")),
                name="credit_application_down_payment_below_price",
            ),
        )
        indexes = (
            models.Index(fields=["user", "created_at", "id"], name="credit_application_history"),
            models.Index(
                fields=["last_activity_at"],
                condition=Q(status="open"),
                name="credit_application_expiry",
            ),
        )


class LenderResponse(BaseModel):
    """One lender's copy of an application, and that lender's answer."""

    class Status(models.TextChoices):
        SENT = "sent"
        REVIEWING = "reviewing"
        NEEDS_INFO = "needsInfo"
        APPROVED = "approved"
        REJECTED = "rejected"

    application = models.ForeignKey(
        CreditApplication, models.CASCADE, db_index=False, related_name="responses"
    )
    partner = models.ForeignKey(Partner, models.PROTECT, db_index=False, related_name="+")
    status = models.CharField(max_length=16, choices=Status, default=Status.SENT)
    advisor = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    message = models.TextField(blank=True)
    approved_amount = models.PositiveBigIntegerField(null=True)
    approved_monthly_rate = models.DecimalField(
        max_digits=3, decimal_places=2, null=True, help_text="Percentage."
    )
    approved_term_months = models.PositiveSmallIntegerField(null=True)
    is_chosen = models.BooleanField(default=False)
    is_withdrawn = models.BooleanField(
        default=False, help_text="The lender can no longer read or answer the application."
    )
    version = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)
    # No database constraint: NotificationService promises an id, not a row.
    notifications = models.ManyToManyField(
        Notification, db_constraint=False, related_name="lender_responses"
    )

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["application", "partner"], name="lender_response_one_per_lender"
            ),
            models.UniqueConstraint(
                fields=["application"],
                condition=Q(is_chosen=True),
                name="lender_response_one_chosen",
            ),
            models.CheckConstraint(
                condition=~Q(status="approved")
                | Q(
                    approved_amount__isnull=False,
                    approved_monthly_rate__isnull=False,
                    approved_term_months__isnull=False,
                ),
                name="lender_response_approval_has_terms",
            ),
        )
        indexes = (
            models.Index(
                fields=["partner", "status", "created_at", "id"],
                condition=Q(is_withdrawn=False),
                name="lender_response_queue",
            ),
            models.Index(
                fields=["created_at", "id"],
                condition=Q(status="sent", is_withdrawn=False),
                name="lender_response_sent",
            ),
        )

    @property
    def can_be_chosen(self) -> bool:
        return (
            self.status == self.Status.APPROVED
            and self.partner.is_active
            and CreditApplication.Status.CHOSEN in APPLICATION_TRANSITIONS[self.application.status]
        )


class ApplicantReply(BaseModel):
    """The applicant's answer to one needsInfo question, which only that lender reads."""

    response = models.ForeignKey(LenderResponse, models.CASCADE, related_name="replies")
    question = models.TextField()
    text = models.TextField()

    class Meta:
        ordering = ("created_at",)


# Cancelling revokes the applicant's consent, so it is allowed from every status.
APPLICATION_TRANSITIONS: dict[str, set[str]] = {
    "open": {"answered", "chosen", "expired", "cancelled"},
    "answered": {"chosen", "cancelled"},
    "chosen": {"cancelled"},
    "expired": {"cancelled"},
    "cancelled": set(),
}

PENDING_STATUSES = ("sent", "reviewing", "needsInfo")
FINAL_STATUSES = ("approved", "rejected")
ADVISOR_STATUSES = ("reviewing", "needsInfo", *FINAL_STATUSES)
RESPONSE_TRANSITIONS = dict.fromkeys(PENDING_STATUSES, ADVISOR_STATUSES)
