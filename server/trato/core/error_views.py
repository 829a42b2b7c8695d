"""JSON errors for requests that fail outside a DRF view."""

import sys

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, status

from trato.core.errors import ServiceUnavailableError


def render_error(error: exceptions.APIException) -> JsonResponse:
    error_type = "server_error" if status.is_server_error(error.status_code) else "client_error"
    errors = [{"code": error.get_codes(), "detail": str(error.detail), "attr": None}]
    return JsonResponse({"type": error_type, "errors": errors}, status=error.status_code)


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.ParseError())


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.NotFound())


def render_server_error(request: HttpRequest) -> JsonResponse:
    is_outage = isinstance(sys.exception(), OperationalError | InterfaceError)
    return render_error(ServiceUnavailableError() if is_outage else exceptions.APIException())
