from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework.exceptions import APIException, ParseError

from trato.core.errors import BodyTooLargeError, ServiceUnavailableError


class ErrorHandler(ExceptionHandler):
    """Maps the exceptions that drf-standardized-errors would answer with a 500."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return BodyTooLargeError()
        if isinstance(exc, SuspiciousOperation):
            return ParseError("The request is malformed or has too many fields.")
        if isinstance(exc, RecursionError):
            return ParseError("The JSON body is nested too deeply.")
        if isinstance(exc, OperationalError | InterfaceError):
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)

    def format_exception(self, exc: APIException) -> dict[str, Any]:
        body: dict[str, Any] = super().format_exception(exc)
        for error in body["errors"]:
            # A detail may quote input that holds a lone surrogate, which UTF-8 cannot encode.
            error["detail"] = error["detail"].encode(errors="backslashreplace").decode()
        return body
