from django.db import migrations


class Migration(migrations.Migration):
    """Tells the planner that a model implies its make and vehicle type.

    Otherwise it underestimates a filter that names them together, and sorts every match.
    """

    dependencies = [("marketplace", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=[
                "CREATE STATISTICS listing_catalog (dependencies) "
                "ON model_id, make_id, vehicle_type FROM marketplace_listing",
                "ANALYZE marketplace_listing",
            ],
            reverse_sql="DROP STATISTICS listing_catalog",
        )
    ]
