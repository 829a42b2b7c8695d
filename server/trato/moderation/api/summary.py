from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.permissions import IsOperator
from trato.moderation.selectors import count_pending_work, get_setup_status


class PendingWorkSerializer(serializers.Serializer[Any]):
    reports = serializers.IntegerField()
    partner_applications = serializers.IntegerField()
    consignments = serializers.IntegerField()
    inquiries = serializers.IntegerField()
    introductions = serializers.IntegerField()
    lender_deliveries = serializers.IntegerField()


class SetupStatusSerializer(serializers.Serializer[Any]):
    has_price_references = serializers.BooleanField()
    has_dealer = serializers.BooleanField()
    has_lender = serializers.BooleanField()
    has_current_usury_cap = serializers.BooleanField()


class OperatorSummarySerializer(serializers.Serializer[Any]):
    pending_counts = PendingWorkSerializer()
    setup = SetupStatusSerializer()


class SummaryView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses=OperatorSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = {"pending_counts": count_pending_work(), "setup": get_setup_status()}
        return Response(OperatorSummarySerializer(summary).data)


urlpatterns = [path("operator/summary", SummaryView.as_view())]
