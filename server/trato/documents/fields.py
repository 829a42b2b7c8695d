import json
import os
from datetime import date
from typing import Any

from rest_framework import serializers

MAX_PDF_SIZE = 5 * 1024 * 1024
PDF_HEADER = b"%PDF-"
PDF_TRAILER = b"%%EOF"
PDF_TRAILER_SEARCH_SIZE = 1024


class PdfField(serializers.FileField):
    """A complete PDF, judged by its bytes and not by its name or declared type."""

    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size > MAX_PDF_SIZE:
            raise serializers.ValidationError(
                f"The file exceeds {MAX_PDF_SIZE} bytes.", code="file_too_large"
            )
        header = file.read(len(PDF_HEADER))
        file.seek(-min(file.size, PDF_TRAILER_SEARCH_SIZE), os.SEEK_END)
        if header != PDF_HEADER or PDF_TRAILER not in file.read():
            raise serializers.ValidationError("The file is not a complete PDF.", code="invalid_pdf")
        return file


class IsoDateField(serializers.DateField):
    """A date that stays a string, for a JSON column."""

    def to_internal_value(self, value: date | str) -> Any:
        return super().to_internal_value(value).isoformat()


class JsonPartSerializer(serializers.Serializer[Any]):
    """A nested object that arrives as JSON text in one part of a multipart body."""

    def get_value(self, dictionary: Any) -> Any:
        return dictionary.get(self.field_name, serializers.empty)

    def to_internal_value(self, data: Any) -> Any:
        try:
            parsed_data = json.loads(data)
        except (TypeError, ValueError):
            raise serializers.ValidationError(
                {"non_field_errors": ["The part is not JSON text."]}, code="invalid_json"
            ) from None
        return super().to_internal_value(parsed_data)
