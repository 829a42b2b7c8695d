from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.generics import ListAPIView

from trato.accounts.permissions import IsOperator
from trato.core.serializers import ResponseSerializer
from trato.credit.api.fields import LenderSerializer
from trato.credit.models import LenderResponse
from trato.credit.selectors import list_lender_deliveries


class LenderDeliverySerializer(ResponseSerializer[LenderResponse]):
    """An undelivered request. It holds nothing of the applicant or their finances."""

    lender = LenderSerializer(source="partner")
    has_advisor = serializers.BooleanField()
    attempt_count = serializers.IntegerField()
    next_attempt_at = serializers.DateTimeField(allow_null=True)

    class Meta:
        model = LenderResponse
        fields = ("id", "lender", "has_advisor", "attempt_count", "next_attempt_at", "created_at")


class LenderDeliveryListView(ListAPIView[LenderResponse]):
    permission_classes = (IsOperator,)
    serializer_class = LenderDeliverySerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[LenderResponse]:
        return list_lender_deliveries()
