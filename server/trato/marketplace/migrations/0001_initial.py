import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("catalog", "0002_starter_catalog"),
    ]

    operations = [
        migrations.CreateModel(
            name="Bid",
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
                ("bidder_number", models.PositiveIntegerField()),
                ("amount", models.PositiveBigIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("outbid", "Outbid"),
                            ("declined", "Declined"),
                            ("accepted", "Accepted"),
                            ("withdrawn", "Withdrawn"),
                        ],
                        default="active",
                        max_length=16,
                    ),
                ),
                (
                    "is_current",
                    models.BooleanField(
                        default=True,
                        help_text="The bidder's newest bid on the listing, or the accepted one.",
                    ),
                ),
                (
                    "bidder",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bids",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DealerOffer",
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
                ("amount", models.PositiveBigIntegerField()),
                ("valid_until", models.DateField(help_text="The last valid day, in Bogotá.")),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Open"), ("chosen", "Chosen"), ("expired", "Expired")],
                        default="open",
                        max_length=16,
                    ),
                ),
                (
                    "is_withdrawn",
                    models.BooleanField(
                        default=False, help_text="The firm ended it before `valid_until`."
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="dealer_offers",
                        to="accounts.user",
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="dealer_offers",
                        to="accounts.partner",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Listing",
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
                ("plate", models.CharField(max_length=6)),
                (
                    "vehicle_type",
                    models.CharField(
                        choices=[("car", "Car"), ("motorcycle", "Motorcycle")],
                        help_text="From model.",
                        max_length=16,
                    ),
                ),
                ("year", models.PositiveSmallIntegerField()),
                ("km", models.PositiveIntegerField()),
                ("owner_count", models.PositiveSmallIntegerField()),
                ("accident_count", models.PositiveSmallIntegerField()),
                (
                    "fuel",
                    models.CharField(
                        choices=[
                            ("gasoline", "Gasoline"),
                            ("diesel", "Diesel"),
                            ("gas", "Gas"),
                            ("hybrid", "Hybrid"),
                            ("electric", "Electric"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "transmission",
                    models.CharField(
                        choices=[("manual", "Manual"), ("automatic", "Automatic")], max_length=16
                    ),
                ),
                ("description", models.TextField(blank=True)),
                ("has_lien", models.BooleanField(null=True)),
                ("has_unpaid_fines", models.BooleanField(null=True)),
                ("has_unpaid_taxes", models.BooleanField(null=True)),
                ("soat_expires_on", models.DateField(null=True)),
                ("roadworthiness_expires_on", models.DateField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("active", "Active"),
                            ("paused", "Paused"),
                            ("offerAccepted", "Offer Accepted"),
                            ("sold", "Sold"),
                            ("withdrawn", "Withdrawn"),
                        ],
                        default="draft",
                        max_length=16,
                    ),
                ),
                ("asking_price", models.PositiveBigIntegerField(null=True)),
                (
                    "price_band",
                    models.CharField(
                        choices=[
                            ("fast", "Fast"),
                            ("balanced", "Balanced"),
                            ("patient", "Patient"),
                            ("custom", "Custom"),
                        ],
                        default="custom",
                        max_length=16,
                    ),
                ),
                ("published_at", models.DateTimeField(null=True)),
                ("dealer_offers_enabled", models.BooleanField(default=False)),
                ("dealer_eligibility_notified_at", models.DateTimeField(null=True)),
                ("is_in_showroom", models.BooleanField(default=False)),
                ("takedown_reason", models.CharField(blank=True, max_length=500)),
                ("top_bid_amount", models.PositiveBigIntegerField(default=0)),
                ("bid_count", models.PositiveIntegerField(default=0, help_text="Open bids.")),
                (
                    "cover_thumbnail",
                    models.FileField(help_text="The first photo's thumbnail.", upload_to=""),
                ),
                (
                    "city",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="catalog.city",
                    ),
                ),
                (
                    "make",
                    models.ForeignKey(
                        db_index=False,
                        help_text="From model.",
                        on_delete=django.db.models.deletion.PROTECT,
                        to="catalog.make",
                    ),
                ),
                (
                    "model",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="catalog.vehiclemodel",
                    ),
                ),
                (
                    "seller",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="listings",
                        to="accounts.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Introduction",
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
                ("amount", models.PositiveBigIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("contacted", "Contacted"),
                            ("closed", "Closed"),
                            ("failed", "Failed"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                ("seller_shares_id_number", models.BooleanField(default=False)),
                ("buyer_shares_id_number", models.BooleanField(default=False)),
                (
                    "next_reminder_at",
                    models.DateTimeField(
                        help_text="Null when no further transfer reminder is due.", null=True
                    ),
                ),
                (
                    "bid",
                    models.OneToOneField(
                        null=True, on_delete=django.db.models.deletion.PROTECT, to="marketplace.bid"
                    ),
                ),
                (
                    "buyer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="buyer_introductions",
                        to="accounts.user",
                    ),
                ),
                (
                    "dealer_offer",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="marketplace.dealeroffer",
                    ),
                ),
                (
                    "seller",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="seller_introductions",
                        to="accounts.user",
                    ),
                ),
                (
                    "listing",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="introductions",
                        to="marketplace.listing",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Inquiry",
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
                ("message", models.CharField(max_length=500)),
                ("answer", models.CharField(blank=True, max_length=500)),
                ("answered_at", models.DateTimeField(null=True)),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inquiries",
                        to="accounts.user",
                    ),
                ),
                (
                    "listing",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inquiries",
                        to="marketplace.listing",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Favourite",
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
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="favourites",
                        to="accounts.user",
                    ),
                ),
                (
                    "listing",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="favourites",
                        to="marketplace.listing",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="dealeroffer",
            name="listing",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="dealer_offers",
                to="marketplace.listing",
            ),
        ),
        migrations.CreateModel(
            name="Consignment",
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
                            ("requested", "Requested"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("cancelled", "Cancelled"),
                            ("sold", "Sold"),
                        ],
                        default="requested",
                        max_length=16,
                    ),
                ),
                ("operator_note", models.CharField(blank=True, max_length=500)),
                ("showroom_position", models.IntegerField(default=0)),
                ("sale_price", models.PositiveBigIntegerField(null=True)),
                (
                    "listing",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="consignments",
                        to="marketplace.listing",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="bid",
            name="listing",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="bids",
                to="marketplace.listing",
            ),
        ),
        migrations.CreateModel(
            name="Photo",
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
                ("position", models.PositiveSmallIntegerField(default=0)),
                ("image", models.FileField(upload_to="photos")),
                ("thumbnail", models.FileField(upload_to="photos")),
                (
                    "listing",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="marketplace.listing",
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="photos",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "ordering": ("position",),
            },
        ),
        migrations.CreateModel(
            name="Question",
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
                ("text", models.CharField(max_length=300)),
                ("answer", models.CharField(blank=True, max_length=500)),
                ("answered_at", models.DateTimeField(null=True)),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="questions",
                        to="accounts.user",
                    ),
                ),
                (
                    "listing",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="questions",
                        to="marketplace.listing",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CompletedStep",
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
                    "step",
                    models.CharField(
                        choices=[
                            ("registryCheck", "Registry Check"),
                            ("inspection", "Inspection"),
                            ("policeCheck", "Police Check"),
                            ("signing", "Signing"),
                            ("payment", "Payment"),
                            ("transferFiling", "Transfer Filing"),
                            ("handover", "Handover"),
                            ("transferRegistration", "Transfer Registration"),
                        ],
                        max_length=32,
                    ),
                ),
                (
                    "completed_by",
                    models.CharField(
                        choices=[
                            ("seller", "Seller"),
                            ("buyer", "Buyer"),
                            ("operator", "Operator"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "introduction",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="completed_steps",
                        to="marketplace.introduction",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("introduction", "step"), name="completed_step_unique"
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(fields=["seller", "created_at", "id"], name="listing_by_seller"),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(
                    ("dealer_offers_enabled", True), ("status__in", ["active", "paused"])
                ),
                fields=["published_at", "id"],
                name="listing_open_to_dealers",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(
                    ("dealer_eligibility_notified_at", None), ("status__in", ["active", "paused"])
                ),
                fields=["published_at"],
                name="listing_eligibility_pending",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=[
                    "published_at",
                    "id",
                    "vehicle_type",
                    "make",
                    "model",
                    "city",
                    "year",
                    "asking_price",
                ],
                name="explore_published_at",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["asking_price", "id", "vehicle_type", "make", "model", "city", "year"],
                name="explore_asking_price",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["year", "id", "vehicle_type", "make", "model", "city", "asking_price"],
                name="explore_year",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=[
                    "km",
                    "id",
                    "vehicle_type",
                    "make",
                    "model",
                    "city",
                    "year",
                    "asking_price",
                ],
                name="explore_km",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=[
                    "make",
                    "published_at",
                    "id",
                    "vehicle_type",
                    "model",
                    "city",
                    "year",
                    "asking_price",
                ],
                name="explore_make_date",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=[
                    "model",
                    "published_at",
                    "id",
                    "vehicle_type",
                    "make",
                    "city",
                    "year",
                    "asking_price",
                ],
                name="explore_model_date",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=[
                    "city",
                    "published_at",
                    "id",
                    "vehicle_type",
                    "make",
                    "model",
                    "year",
                    "asking_price",
                ],
                name="explore_city_date",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["vehicle_type", "asking_price", "id", "make", "model", "city", "year"],
                name="explore_type_price",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["make", "asking_price", "id", "vehicle_type", "model", "city", "year"],
                name="explore_make_price",
            ),
        ),
        migrations.AddIndex(
            model_name="listing",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["model", "asking_price", "id", "vehicle_type", "make", "city", "year"],
                name="explore_model_price",
            ),
        ),
        migrations.AddConstraint(
            model_name="listing",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["active", "paused", "offerAccepted"])),
                fields=("plate",),
                name="listing_plate_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="listing",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("status__in", ["draft", "withdrawn"]),
                    models.Q(("asking_price__isnull", False), ("published_at__isnull", False)),
                    _connector="OR",
                ),
                name="listing_published_has_price",
            ),
        ),
        migrations.AddIndex(
            model_name="introduction",
            index=models.Index(fields=["status", "created_at", "id"], name="introduction_queue"),
        ),
        migrations.AddIndex(
            model_name="introduction",
            index=models.Index(
                condition=models.Q(("next_reminder_at__isnull", False)),
                fields=["next_reminder_at"],
                name="introduction_reminders",
            ),
        ),
        migrations.AddConstraint(
            model_name="introduction",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("bid__isnull", False), ("dealer_offer__isnull", True)),
                    models.Q(("bid__isnull", True), ("dealer_offer__isnull", False)),
                    _connector="OR",
                ),
                name="introduction_has_one_origin",
            ),
        ),
        migrations.AddConstraint(
            model_name="introduction",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "failed"), _negated=True),
                fields=("listing",),
                name="introduction_one_current_per_listing",
            ),
        ),
        migrations.AddIndex(
            model_name="inquiry",
            index=models.Index(fields=["created_at", "id"], name="inquiry_history"),
        ),
        migrations.AddIndex(
            model_name="inquiry",
            index=models.Index(
                condition=models.Q(("answered_at", None)),
                fields=["created_at", "id"],
                name="inquiry_queue",
            ),
        ),
        migrations.AddIndex(
            model_name="favourite",
            index=models.Index(fields=["user", "created_at", "id"], name="favourite_by_user"),
        ),
        migrations.AddConstraint(
            model_name="favourite",
            constraint=models.UniqueConstraint(fields=("user", "listing"), name="favourite_unique"),
        ),
        migrations.AddIndex(
            model_name="dealeroffer",
            index=models.Index(
                fields=["partner", "created_at", "id"], name="dealer_offer_by_partner"
            ),
        ),
        migrations.AddIndex(
            model_name="dealeroffer",
            index=models.Index(
                condition=models.Q(("status", "open")),
                fields=["valid_until"],
                name="dealer_offer_open",
            ),
        ),
        migrations.AddConstraint(
            model_name="dealeroffer",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "open")),
                fields=("listing", "partner"),
                name="dealer_offer_one_open_per_partner",
            ),
        ),
        migrations.AddIndex(
            model_name="consignment",
            index=models.Index(fields=["status", "created_at", "id"], name="consignment_queue"),
        ),
        migrations.AddIndex(
            model_name="consignment",
            index=models.Index(
                condition=models.Q(("status", "approved")),
                fields=["showroom_position", "id"],
                name="showroom",
            ),
        ),
        migrations.AddConstraint(
            model_name="consignment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["requested", "approved"])),
                fields=("listing",),
                name="consignment_one_open_per_listing",
            ),
        ),
        migrations.AddIndex(
            model_name="bid",
            index=models.Index(fields=["listing", "amount", "id"], name="bid_by_listing"),
        ),
        migrations.AddIndex(
            model_name="bid",
            index=models.Index(fields=["bidder", "created_at", "id"], name="bid_by_bidder"),
        ),
        migrations.AddConstraint(
            model_name="bid",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "active")),
                fields=("listing",),
                name="bid_one_active_per_listing",
            ),
        ),
        migrations.AddConstraint(
            model_name="bid",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_current", True)),
                fields=("listing", "bidder"),
                name="bid_one_current_per_bidder",
            ),
        ),
        migrations.AddIndex(
            model_name="question",
            index=models.Index(fields=["listing", "created_at", "id"], name="question_by_listing"),
        ),
    ]
