from django.apps.registry import Apps
from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from trato.catalog.starter.loader import load_starter_catalog


def insert_starter_catalog(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    load_starter_catalog(apps)


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial")]

    operations = [UnaccentExtension(), migrations.RunPython(insert_starter_catalog)]
