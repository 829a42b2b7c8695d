"""Serializer fields shared by every API."""

from functools import cached_property
from typing import Any
from zoneinfo import ZoneInfo

import phonenumbers
from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

MAX_MONEY_AMOUNT = 100_000_000_000
DEFAULT_PHONE_REGION = "CO"


class StrictIntegerField(serializers.IntegerField):
    """Accepts JSON integers only. DRF's own field reads the string "150.000" as 150."""

    def to_internal_value(self, data: Any) -> int:
        if type(data) is not int:
            self.fail("invalid")
        return data


class QueryIntegerField(serializers.IntegerField):
    """Accepts only digits in a query string, for the same reason as StrictIntegerField."""

    def to_internal_value(self, data: Any) -> int:
        if not str(data).isdecimal():
            self.fail("invalid")
        return super().to_internal_value(data)


class MoneyField(StrictIntegerField):
    """Whole Colombian pesos."""

    def __init__(
        self, *, min_value: int = 1, max_value: int = MAX_MONEY_AMOUNT, **kwargs: Any
    ) -> None:
        super().__init__(min_value=min_value, max_value=max_value, **kwargs)


class LocalDateTimeField(serializers.DateTimeField):
    """Always in TIME_ZONE. DRF's own field looks up the request's time zone for every value."""

    def default_timezone(self) -> ZoneInfo:
        return timezone.get_default_timezone()


class MediaUrlMixin:
    """For a field or serializer. DRF's FileField resolves the host again for every row."""

    context: dict[str, Any]

    def build_media_url(self, file_name: str) -> str | None:
        """A public file's name is random, and needs no quoting."""
        return self._media_root_url + file_name if file_name else None

    @cached_property
    def _media_root_url(self) -> str:
        return str(self.context["request"].build_absolute_uri(settings.MEDIA_URL))


class MediaUrlField(MediaUrlMixin, serializers.URLField):
    def to_representation(self, file: Any) -> Any:
        return self.build_media_url(file.name)


class PhoneField(serializers.CharField):
    """A phone number, normalized to E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=32, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        error = serializers.ValidationError("Not a valid phone number.", code="invalid_phone")
        try:
            number = phonenumbers.parse(super().to_internal_value(data), DEFAULT_PHONE_REGION)
        except phonenumbers.NumberParseException:
            raise error from None
        if not phonenumbers.is_valid_number(number):
            raise error
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class ContactField(serializers.CharField):
    """A lowercased email address or an E.164 phone number."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        field = serializers.EmailField() if "@" in text else PhoneField()
        try:
            return str(field.run_validation(text.lower()))
        except serializers.ValidationError:
            raise serializers.ValidationError(
                "Not a valid email address or phone number.", code="invalid_contact"
            ) from None
