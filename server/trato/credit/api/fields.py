"""Limits and shapes that the applicant's and the advisor's APIs share."""

from datetime import datetime
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from trato.accounts.models import Partner
from trato.core.fields import LocalDateTimeField, MoneyField, StrictIntegerField
from trato.core.serializers import ResponseSerializer

MAX_MESSAGE_LENGTH = 1000
APPROVED_TERM_FIELDS = ("approved_amount", "approved_monthly_rate", "approved_term_months")


class LoanAmountField(MoneyField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1_000_000, max_value=500_000_000, **kwargs)


class TermMonthsField(StrictIntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=12, max_value=84, **kwargs)


class MonthlyRateField(serializers.DecimalField):
    """A percentage per month: 1.5 is 1.5% M.V."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=5,
            decimal_places=2,
            min_value=Decimal(0),
            max_value=Decimal(5),
            coerce_to_string=False,
            **kwargs,
        )


class LenderSerializer(ResponseSerializer[Partner]):
    class Meta:
        model = Partner
        fields = ("id", "name")


class ReplyTimeField(LocalDateTimeField):
    """`reply_rows` holds a time as a UTC string, which DateTimeField would return as it is."""

    def to_representation(self, value: datetime | str) -> Any:
        time = datetime.fromisoformat(value) if isinstance(value, str) else value
        return super().to_representation(time)


class ApplicantReplySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    question = serializers.CharField()
    text = serializers.CharField()
    created_at = ReplyTimeField(read_only=True)
