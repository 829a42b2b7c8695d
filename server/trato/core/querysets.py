from collections.abc import Sequence
from typing import TypeVar

from django.db.models import Model, QuerySet

ModelType = TypeVar("ModelType", bound=Model)


def select_related_columns(
    model: type[ModelType], **columns_by_relation: Sequence[str]
) -> QuerySet[ModelType]:
    """Join each relation, and load only its named columns. Reading another costs a query a row."""
    own_columns = [field.name for field in model._meta.concrete_fields]
    related_columns = [
        f"{relation}__{column}"
        for relation, columns in columns_by_relation.items()
        for column in columns
    ]
    rows = model._default_manager.select_related(*columns_by_relation)
    return rows.only(*own_columns, *related_columns)
