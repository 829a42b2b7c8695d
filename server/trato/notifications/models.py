from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from trato.accounts.models import User
from trato.core.models import BaseModel


class Category(models.TextChoices):
    BIDS = "bids"
    INTRODUCTIONS = "introductions"
    LISTINGS = "listings"
    QUESTIONS = "questions"
    FAVOURITES = "favourites"
    CREDIT = "credit"
    STAFF = "staff"
    ACCOUNT = "account"


class Notification(BaseModel):
    """An inbox row. While `next_attempt_at` is set it is also an undelivered outbox row."""

    user = models.ForeignKey(User, models.CASCADE, db_index=False, related_name="notifications")
    category = models.CharField(max_length=16, choices=Category)
    title = models.TextField()
    body = models.TextField()
    target_screen = models.CharField(max_length=40)
    target_params = models.JSONField(default=dict)
    read_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True, help_text="When the email or SMS was sent.")

    class Meta:
        indexes = (
            models.Index(fields=["user", "created_at", "id"], name="notification_inbox"),
            models.Index(fields=["user"], condition=Q(read_at=None), name="notification_unread"),
            models.Index(
                fields=["next_attempt_at"],
                condition=Q(next_attempt_at__isnull=False),
                name="notification_outbox",
            ),
        )


# Staff work and account decisions always reach their user.
MUTABLE_CATEGORIES = [c for c in Category.values if c not in (Category.STAFF, Category.ACCOUNT)]


class NotificationSettings(models.Model):
    """The categories that a user turned off. Their notifications still reach the inbox."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    muted_alerts = ArrayField(models.CharField(max_length=16), default=list)
    muted_messages = ArrayField(models.CharField(max_length=16), default=list)
