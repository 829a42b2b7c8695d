import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="DocumentSet",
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
                ("price", models.PositiveBigIntegerField()),
                ("seller", models.JSONField()),
                ("buyer", models.JSONField()),
                ("vehicle", models.JSONField()),
                ("terms", models.JSONField()),
                ("agent", models.JSONField()),
                (
                    "generated_at",
                    models.DateTimeField(help_text="By the phone's clock. Orders corrections."),
                ),
                (
                    "storage_key",
                    models.UUIDField(default=uuid.uuid4, help_text="New for each correction."),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="document_sets",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["owner", "generated_at", "id"], name="document_history")
                ],
            },
        ),
    ]
