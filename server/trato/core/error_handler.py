from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework.exceptions import ParseError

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
