"""For a query that PostgreSQL runs faster than the ORM builds it: build it once, run it often."""

from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Expression, Field, QuerySet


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
