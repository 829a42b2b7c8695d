from typing import Any

from rest_framework import serializers

from trato.core.fields import StrictIntegerField

MAX_CATALOG_ID = 2**63 - 1


class CatalogIdField(serializers.PrimaryKeyRelatedField[Any]):
    """The integer id of a catalog row, resolved to that row."""

    def to_internal_value(self, data: Any) -> Any:
        id_field = StrictIntegerField(min_value=1, max_value=MAX_CATALOG_ID)
        return super().to_internal_value(id_field.run_validation(data))
