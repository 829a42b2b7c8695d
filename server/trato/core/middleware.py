from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from trato.core.error_views import render_error
from trato.core.errors import BodyTooLargeError, LengthRequiredError

Handler = Callable[[HttpRequest], HttpResponse]


def limit_body_size(get_response: Handler) -> Handler:
    """Answer 413 from the Content-Length header, before the body is parsed."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        is_multipart = request.content_type == "multipart/form-data"
        max_size = (
            settings.MULTIPART_BODY_MAX_SIZE
            if is_multipart
            else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        content_length = request.headers.get("Content-Length", "")
        # Django would parse a chunked body as empty.
        if not content_length and "Transfer-Encoding" in request.headers:
            return render_error(LengthRequiredError())
        if content_length.isdecimal() and int(content_length) > max_size:
            return render_error(BodyTooLargeError(f"The request body exceeds {max_size} bytes."))
        return get_response(request)

    return handle_request
