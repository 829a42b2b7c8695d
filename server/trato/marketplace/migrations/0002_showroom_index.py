from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("marketplace", "0001_initial"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="consignment",
            index=models.Index(
                condition=models.Q(("status", "approved")),
                fields=["showroom_position", "id"],
                name="showroom",
            ),
        ),
    ]
