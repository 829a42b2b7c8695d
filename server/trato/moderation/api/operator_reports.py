from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsOperator
from trato.core.requests import parse_body, parse_query
from trato.core.serializers import ResponseSerializer
from trato.marketplace.api.listing_cards import calculate_guide_prices
from trato.marketplace.api.photos import PublicPhotoSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Listing
from trato.moderation import selectors
from trato.moderation.api.shared_serializers import (
    DecisionReasonSerializer,
    OperatorAccountSerializer,
)
from trato.moderation.models import Report
from trato.moderation.services import report_decisions as services


class ReportQuerySerializer(serializers.Serializer[Any]):
    is_resolved = serializers.BooleanField(default=False)


class ReportSerializer(ResponseSerializer[Report]):
    listing = VehicleSummarySerializer()

    class Meta:
        model = Report
        fields = ("id", "listing", "category", "details", "status", "decided_at", "created_at")
        read_only_fields = fields


class ReportedListingSerializer(VehicleSummarySerializer):
    """The listing of a report from `get_report`."""

    photos = PublicPhotoSerializer(many=True)
    seller = OperatorAccountSerializer()
    guide_price = serializers.SerializerMethodField()
    has_open_introduction = serializers.BooleanField()
    open_report_count = serializers.IntegerField()

    class Meta:
        model = Listing
        fields = (
            *VehicleSummarySerializer.Meta.fields,
            "plate",
            "description",
            "photos",
            "seller",
            "guide_price",
            "has_open_introduction",
            "open_report_count",
        )
        read_only_fields = fields

    def get_guide_price(self, listing: Listing) -> int | None:
        guide_prices = calculate_guide_prices(vars(listing))
        return guide_prices["balanced"] if guide_prices else None


class ReportDetailSerializer(ReportSerializer):
    listing = ReportedListingSerializer()
    reporter = OperatorAccountSerializer(allow_null=True)
    decided_by_name = serializers.CharField(source="decided_by.full_name", allow_null=True)

    class Meta:
        model = Report
        fields = (*ReportSerializer.Meta.fields, "reporter", "decision_reason", "decided_by_name")
        read_only_fields = fields


def render_report(request: Request, report_id: UUID) -> Response:
    report = selectors.get_report(report_id)
    return Response(ReportDetailSerializer(report, context={"request": request}).data)


@extend_schema(parameters=[ReportQuerySerializer])
class ReportListView(ListAPIView[Report]):
    permission_classes = (IsOperator,)
    serializer_class = ReportSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Report]:
        return selectors.list_reports(**parse_query(ReportQuerySerializer, self.request))


class ReportDetailView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses=ReportDetailSerializer)
    def get(self, request: Request, report_id: UUID) -> Response:
        return render_report(request, report_id)


class DismissalView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=DecisionReasonSerializer, responses=ReportDetailSerializer)
    def post(self, request: Request, report_id: UUID) -> Response:
        body = parse_body(DecisionReasonSerializer, request)
        services.dismiss_report(operator=get_user(request), report_id=report_id, **body)
        return render_report(request, report_id)


class TakedownView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=DecisionReasonSerializer, responses=ReportDetailSerializer)
    def post(self, request: Request, report_id: UUID) -> Response:
        body = parse_body(DecisionReasonSerializer, request)
        services.take_down_reported_listing(operator=get_user(request), report_id=report_id, **body)
        return render_report(request, report_id)


class SellerSuspensionView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=DecisionReasonSerializer, responses=ReportDetailSerializer)
    def post(self, request: Request, report_id: UUID) -> Response:
        body = parse_body(DecisionReasonSerializer, request)
        services.suspend_reported_seller(operator=get_user(request), report_id=report_id, **body)
        return render_report(request, report_id)


urlpatterns = [
    path("operator/reports", ReportListView.as_view()),
    path("operator/reports/<uuid:report_id>", ReportDetailView.as_view()),
    path("operator/reports/<uuid:report_id>/dismiss", DismissalView.as_view()),
    path("operator/reports/<uuid:report_id>/take-down", TakedownView.as_view()),
    path("operator/reports/<uuid:report_id>/suspend-seller", SellerSuspensionView.as_view()),
]
