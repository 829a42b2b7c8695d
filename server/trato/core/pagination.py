import json
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Expression, F, Field, Func, Model, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from trato.core.errors import InvalidFieldError


class Row(Func):
    function = "ROW"
    output_field = Field()


class KeysetPagination(BasePagination):
    """Pages on (sort value, id), so that ties never skip or repeat a row.

    The queryset is ordered by exactly one non-null column of its own table; `id` is appended in
    the same direction. Its rows are model instances, or dicts that hold both columns.
    """

    page_size = 20
    next_url: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        (ordering,) = map(str, queryset.query.order_by)
        last_key = [Value(value) for value in parse_cursor(request, queryset.model, ordering)]
        rows = self.select_page(queryset, ordering=ordering, last_key=last_key)
        return self.paginate_rows(list(rows), request, ordering)

    def select_page(
        self, queryset: QuerySet[Any, Any], *, ordering: str, last_key: Sequence[Expression]
    ) -> QuerySet[Any, Any]:
        """Select the page after `last_key`, or the first if it is empty, and one row more."""
        is_descending = ordering.startswith("-")
        if last_key:
            comparison = LessThan if is_descending else GreaterThan
            key_columns = map(F, _get_key_names(ordering))
            queryset = queryset.filter(comparison(Row(*key_columns), Row(*last_key)))
        return queryset.order_by(ordering, "-id" if is_descending else "id")[: self.page_size + 1]

    def paginate_rows(self, rows: list[Any], request: Request, ordering: str) -> list[Any]:
        """Return the page from the result of `select_page`, and set `next_url`."""
        page = rows[: self.page_size]
        if len(rows) > self.page_size:
            next_cursor = _encode_cursor(page[-1], ordering)
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"next": self.next_url, "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["next", "results"],
            "properties": {"next": {"type": "string", "nullable": True}, "results": schema},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]


class SinglePagePagination(KeysetPagination):
    """Returns a short, bounded list whole, in the envelope of every other list."""

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        return list(queryset)

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return []


def parse_cursor(request: Request, model: type[Model], ordering: str) -> list[Any]:
    """Return the previous page's last sort value and id, or an empty list on the first page."""
    cursor = request.query_params.get("cursor")
    if not cursor:
        return []
    key_fields: list[Any] = [model._meta.get_field(name) for name in _get_key_names(ordering)]
    try:
        values = json.loads(urlsafe_base64_decode(cursor))
        return [
            _parse_key_value(field, value) for field, value in zip(key_fields, values, strict=True)
        ]
    except (ValueError, TypeError, ValidationError):
        raise InvalidFieldError(
            field="cursor", code="invalid_cursor", detail="cursor is not from this list's `next`."
        ) from None


def _parse_key_value(field: Any, raw_value: object) -> Any:
    value = field.to_python(str(raw_value).replace("\0", ""))
    # A cursor's times are in UTC. PostgreSQL fails on some other offsets, such as +23:00.
    if isinstance(value, datetime) and value.tzinfo != UTC:
        raise ValueError(f"raw_value={raw_value!r} is not in UTC.")
    return value


def _encode_cursor(row: Any, ordering: str) -> str:
    columns = row if isinstance(row, dict) else vars(row)
    key = [str(columns[name]) for name in _get_key_names(ordering)]
    return urlsafe_base64_encode(json.dumps(key).encode())


def _get_key_names(ordering: str) -> list[str]:
    return [ordering.removeprefix("-"), "id"]
