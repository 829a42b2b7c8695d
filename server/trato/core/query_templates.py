"""For a query that PostgreSQL runs faster than the ORM builds it: build it once, run it often."""

from typing import Any, TypeVar

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Expression, Field, Model, QuerySet

ModelType = TypeVar("ModelType", bound=Model)


class Parameter(Expression):
    """Stands in a queryset for the value that `QueryTemplate.fetch_rows` gets under `name`."""

    output_field = Field()

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


class QueryTemplate:
    """The SQL of a `values()` queryset. Its columns skip `from_db_value`, so none may be JSON."""

    def __init__(self, rows: QuerySet[Any, Any]) -> None:
        try:
            self.sql, self.parameters = rows.query.sql_with_params()
        except EmptyResultSet:
            self.sql, self.parameters = "", ()

    def fetch_rows(self, **values: Any) -> list[dict[str, Any]]:
        if not self.sql:
            return []
        parameters = [
            values[parameter.name] if isinstance(parameter, Parameter) else parameter
            for parameter in self.parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(self.sql, parameters)
            names = [column.name for column in cursor.description]
            return [dict(zip(names, row, strict=True)) for row in cursor.fetchall()]


def list_columns(model: type[Model], *, prefix: str = "") -> list[str]:
    """Return the names for `values()` that `build_instance` needs. `prefix` is a relation path."""
    return [prefix + field.attname for field in model._meta.concrete_fields]


def build_instance(model: type[ModelType], row: dict[str, Any], *, prefix: str = "") -> ModelType:
    values = [row[column] for column in list_columns(model, prefix=prefix)]
    return model.from_db(connection.alias, list_columns(model), values)
