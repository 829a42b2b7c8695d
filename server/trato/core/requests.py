"""Validation of request bodies and query strings."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer


def parse_body(serializer_class: type[BaseSerializer[Any]], request: Request) -> dict[str, Any]:
    return _validate(serializer_class(data=request.data))


def parse_query(serializer_class: type[BaseSerializer[Any]], request: Request) -> dict[str, Any]:
    return _validate(serializer_class(data=request.query_params))


def _validate(serializer: BaseSerializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
