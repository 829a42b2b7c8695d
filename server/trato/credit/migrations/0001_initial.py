import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("notifications", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="CreditApplication",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("answered", "Every active lender has approved or rejected"),
                            ("chosen", "The applicant chose an approval"),
                            ("expired", "Expired"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="open",
                        max_length=16,
                    ),
                ),
                ("last_activity_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("full_name", models.CharField(max_length=120)),
                (
                    "id_type",
                    models.CharField(
                        choices=[
                            ("CC", "Cédula de ciudadanía"),
                            ("CE", "Cédula de extranjería"),
                            ("PAS", "Passport"),
                        ],
                        max_length=3,
                    ),
                ),
                ("id_number", models.CharField(max_length=20)),
                ("search_name", models.TextField(help_text="`full_name` with no case or accents.")),
                ("vehicle_price", models.PositiveBigIntegerField()),
                ("down_payment", models.PositiveBigIntegerField()),
                ("amount", models.PositiveBigIntegerField()),
                ("term_months", models.PositiveSmallIntegerField()),
                (
                    "employment",
                    models.CharField(
                        choices=[
                            ("employee", "Employee"),
                            ("selfEmployed", "Self Employed"),
                            ("pensioner", "Pensioner"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("monthly_income", models.PositiveBigIntegerField()),
                ("monthly_debts", models.PositiveBigIntegerField()),
                ("consent_at", models.DateTimeField()),
                ("consent_version", models.CharField(max_length=16)),
                (
                    "consent_lender_names",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=80), size=None
                    ),
                ),
                ("credit_bureau_consent", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="credit_applications",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="LenderResponse",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("sent", "Sent"),
                            ("reviewing", "Reviewing"),
                            ("needsInfo", "Needs Info"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                        ],
                        default="sent",
                        max_length=16,
                    ),
                ),
                ("message", models.TextField(blank=True)),
                ("approved_amount", models.PositiveBigIntegerField(null=True)),
                (
                    "approved_monthly_rate",
                    models.DecimalField(
                        decimal_places=2, help_text="Percentage.", max_digits=3, null=True
                    ),
                ),
                ("approved_term_months", models.PositiveSmallIntegerField(null=True)),
                ("is_chosen", models.BooleanField(default=False)),
                (
                    "is_withdrawn",
                    models.BooleanField(
                        default=False,
                        help_text="The lender can no longer read or answer the application.",
                    ),
                ),
                ("version", models.PositiveIntegerField(default=1)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "advisor",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.user",
                    ),
                ),
                (
                    "application",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="responses",
                        to="credit.creditapplication",
                    ),
                ),
                (
                    "notifications",
                    models.ManyToManyField(
                        db_constraint=False,
                        related_name="lender_responses",
                        to="notifications.notification",
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.partner",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ApplicantReply",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("question", models.TextField()),
                ("text", models.TextField()),
                (
                    "response",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="replies",
                        to="credit.lenderresponse",
                    ),
                ),
            ],
            options={
                "ordering": ("created_at",),
            },
        ),
        migrations.AddIndex(
            model_name="creditapplication",
            index=models.Index(
                fields=["user", "created_at", "id"], name="credit_application_history"
            ),
        ),
        migrations.AddIndex(
            model_name="creditapplication",
            index=models.Index(
                condition=models.Q(("status", "open")),
                fields=["last_activity_at"],
                name="credit_application_expiry",
            ),
        ),
        migrations.AddConstraint(
            model_name="creditapplication",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "open")),
                fields=("user",),
                name="credit_application_one_open",
            ),
        ),
        migrations.AddConstraint(
            model_name="creditapplication",
            constraint=models.CheckConstraint(
                condition=models.Q(("down_payment__lt", models.F("vehicle_price"))),
                name="credit_application_down_payment_below_price",
            ),
        ),
        migrations.AddIndex(
            model_name="lenderresponse",
            index=models.Index(
                condition=models.Q(("is_withdrawn", False)),
                fields=["partner", "status", "created_at", "id"],
                name="lender_response_queue",
            ),
        ),
        migrations.AddIndex(
            model_name="lenderresponse",
            index=models.Index(
                condition=models.Q(("is_withdrawn", False), ("status", "sent")),
                fields=["created_at", "id"],
                name="lender_response_sent",
            ),
        ),
        migrations.AddConstraint(
            model_name="lenderresponse",
            constraint=models.UniqueConstraint(
                fields=("application", "partner"), name="lender_response_one_per_lender"
            ),
        ),
        migrations.AddConstraint(
            model_name="lenderresponse",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_chosen", True)),
                fields=("application",),
                name="lender_response_one_chosen",
            ),
        ),
        migrations.AddConstraint(
            model_name="lenderresponse",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("status", "approved"), _negated=True),
                    models.Q(
                        ("approved_amount__isnull", False),
                        ("approved_monthly_rate__isnull", False),
                        ("approved_term_months__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="lender_response_approval_has_terms",
            ),
        ),
    ]
