from django.db import models
from django.db.models import Q

from trato.catalog.models import City
from trato.core.models import BaseModel


class Partner(BaseModel):
    class Kind(models.TextChoices):
        LENDER = "lender"
        DEALER = "dealer"

    kind = models.CharField(max_length=16, choices=Kind)
    name = models.CharField(max_length=80)
    is_active = models.BooleanField(default=True)


class User(BaseModel):
    """An account. A deleted one keeps its row, with `deleted_at` set and its data erased."""

    class Role(models.TextChoices):
        USER = "user"
        DEALER = "dealer"
        ADVISOR = "advisor"
        OPERATOR = "operator"

    class IdType(models.TextChoices):
        CC = "CC", "Cédula de ciudadanía"
        CE = "CE", "Cédula de extranjería"
        PAS = "PAS", "Passport"

    class Language(models.TextChoices):
        SPANISH = "es"
        ENGLISH = "en"

    role = models.CharField(max_length=16, choices=Role, default=Role.USER)
    partner = models.ForeignKey(Partner, models.PROTECT, null=True, related_name="staff")
    email = models.EmailField(blank=True, help_text="Verified.")
    phone = models.CharField(max_length=16, blank=True, help_text="Verified, in E.164.")
    unverified_phone = models.CharField(max_length=16, blank=True, help_text="Never signs in.")
    full_name = models.CharField(max_length=120, blank=True)
    id_type = models.CharField(max_length=3, choices=IdType, blank=True)
    id_number = models.CharField(max_length=20, blank=True)
    city = models.ForeignKey(City, models.PROTECT, null=True, db_index=False)
    language = models.CharField(max_length=2, choices=Language, default=Language.SPANISH)
    privacy_accepted_at = models.DateTimeField(null=True)
    privacy_policy_version = models.CharField(max_length=16, blank=True)
    suspended_at = models.DateTimeField(null=True)
    suspension_reason = models.CharField(max_length=500, blank=True)
    deleted_at = models.DateTimeField(null=True)

    is_authenticated = True

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["email"], condition=~Q(email=""), name="user_email_unique"
            ),
            models.UniqueConstraint(
                fields=["phone"], condition=~Q(phone=""), name="user_phone_unique"
            ),
            models.CheckConstraint(
                condition=Q(role__in=["dealer", "advisor"], partner__isnull=False)
                | Q(role__in=["user", "operator"], partner__isnull=True),
                name="user_partner_matches_role",
            ),
        )
        indexes = (
            models.Index(fields=["role"], condition=Q(role="operator"), name="user_operators"),
            models.Index(
                fields=["suspended_at", "id"],
                condition=Q(suspended_at__isnull=False),
                name="user_suspended",
            ),
        )

    @property
    def is_profile_complete(self) -> bool:
        return self.privacy_accepted_at is not None

    @property
    def contact_phone(self) -> str:
        return self.phone or self.unverified_phone

    @property
    def effective_role(self) -> str:
        """`role`, except that the staff of an inactive partner are ordinary users."""
        if self.partner is not None and not self.partner.is_active:
            return self.Role.USER
        return self.role


# The columns behind a user's name and contacts.
CONTACT_COLUMNS = ("full_name", "email", "phone", "unverified_phone")


class SignInCode(models.Model):
    """The newest code sent to a contact."""

    contact = models.CharField(primary_key=True, max_length=254)
    code_hash = models.CharField(max_length=128)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class SessionToken(BaseModel):
    """One signed-in device. `key` is the SHA-256 digest of its Bearer token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="session_tokens")
    key = models.CharField(max_length=64, unique=True)
