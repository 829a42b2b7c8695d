from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember
from trato.core.errors import InvalidFieldError
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.marketplace.plates import PlateField
from trato.moderation.models import MAX_TEXT_LENGTH, Report
from trato.moderation.services.reporting import claim_plate, report_listing

LISTING_CATEGORIES = [
    category for category in Report.Category.values if category != Report.Category.PLATE_CLAIM
]


class ListingReportSerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(LISTING_CATEGORIES)
    details = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["category"] == Report.Category.OTHER and not attrs["details"]:
            raise InvalidFieldError(
                field="details", code="required", detail="category other requires details."
            )
        return attrs


class PlateClaimSerializer(serializers.Serializer[Any]):
    plate = PlateField()
    details = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ListingReportView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=ListingReportSerializer, responses={204: None})
    def post(self, request: Request, listing_id: UUID) -> Response:
        reporter = get_user(request)
        body = parse_body(ListingReportSerializer, request)
        enforce_rate_limit(scope="report", subject=reporter.id)
        report_listing(reporter=reporter, listing_id=listing_id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlateClaimView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=PlateClaimSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Claim a plate that someone else listed. The response reveals nothing of that listing."""
        claimant = get_user(request)
        body = parse_body(PlateClaimSerializer, request)
        enforce_rate_limit(scope="report", subject=claimant.id)
        claim_plate(claimant=claimant, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("listings/<uuid:listing_id>/reports", ListingReportView.as_view()),
    path("plate-claims", PlateClaimView.as_view()),
]
