import json
from collections.abc import Sequence
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import F, Field, Func, Value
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
        is_descending = ordering.startswith("-")
        key_names = [ordering.removeprefix("-"), "id"]
        queryset = queryset.order_by(ordering, "-id" if is_descending else "id")

        if cursor := request.query_params.get("cursor"):
            key_fields = [queryset.model._meta.get_field(name) for name in key_names]
            comparison = LessThan if is_descending else GreaterThan
            queryset = queryset.filter(
                comparison(Row(*map(F, key_names)), Row(*_decode_cursor(cursor, key_fields)))
            )

        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        if len(rows) > self.page_size:
            next_cursor = _encode_cursor(page[-1], key_names)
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


def _encode_cursor(row: Any, key_names: Sequence[str]) -> str:
    columns = row if isinstance(row, dict) else vars(row)
    return urlsafe_base64_encode(json.dumps([str(columns[name]) for name in key_names]).encode())


def _decode_cursor(cursor: str, key_fields: Sequence[Any]) -> list[Value]:
    try:
        values = json.loads(urlsafe_base64_decode(cursor))
        return [
            Value(field.to_python(str(value).replace("\0", "")), output_field=field)
            for field, value in zip(key_fields, values, strict=True)
        ]
    except (ValueError, TypeError, ValidationError):
        raise InvalidFieldError(
            field="cursor", code="invalid_cursor", detail="cursor is not from this list's `next`."
        ) from None
