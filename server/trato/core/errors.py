"""An API error's `code` is the stable identifier that the app translates."""

from rest_framework import exceptions, status


class InvalidFieldError(exceptions.ValidationError):
    """400 for one request field."""

    def __init__(self, *, field: str, code: str, detail: str) -> None:
        super().__init__({field: [detail]}, code=code)


class ConflictError(exceptions.APIException):
    """409: the object's current state does not allow the request."""

    status_code = status.HTTP_409_CONFLICT

    def __init__(self, *, code: str, detail: str) -> None:
        super().__init__(detail, code)


class BodyTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"
    default_detail = "The request body exceeds the size limit."


class LengthRequiredError(exceptions.APIException):
    status_code = status.HTTP_411_LENGTH_REQUIRED
    default_code = "length_required"
    default_detail = "The request body needs a Content-Length header."


class ServiceUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Retry the request."


class RecipientRejectedError(OSError):
    """The SMTP server or SMS gateway reports that the recipient cannot receive the message."""
