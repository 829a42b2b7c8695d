from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.id_numbers import COMPANY_ID_TYPE, ID_NUMBER_PATTERNS, normalize_id_number
from trato.accounts.models import Partner
from trato.accounts.permissions import IsMemberOrReadOnly, IsOperator
from trato.catalog.fields import CatalogIdField
from trato.catalog.models import City
from trato.catalog.serializers import CitySerializer
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body, parse_query
from trato.core.serializers import ResponseSerializer
from trato.moderation import selectors
from trato.moderation.api.shared_serializers import (
    DecisionReasonSerializer,
    OperatorAccountSerializer,
)
from trato.moderation.models import MAX_TEXT_LENGTH, PartnerApplication
from trato.moderation.services import partner_applications as services


class PartnerApplicationFormSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(Partner.Kind.choices)
    company_name = serializers.CharField(min_length=2, max_length=80)
    tax_id = serializers.CharField(max_length=32, help_text="The NIT. Punctuation is dropped.")
    city_id = CatalogIdField(source="city", queryset=City.objects.all())
    message = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")

    def validate_company_name(self, company_name: str) -> str:
        return " ".join(company_name.split())

    def validate_tax_id(self, tax_id: str) -> str:
        digits = normalize_id_number(tax_id)
        if not ID_NUMBER_PATTERNS[COMPANY_ID_TYPE].fullmatch(digits):
            raise serializers.ValidationError(
                "tax_id must have 9 or 10 digits.", code="invalid_tax_id"
            )
        return digits


class PartnerApplicationSerializer(ResponseSerializer[PartnerApplication]):
    city = CitySerializer()

    class Meta:
        model = PartnerApplication
        fields: tuple[str, ...] = (
            "id",
            "kind",
            "company_name",
            "tax_id",
            "city",
            "message",
            "status",
            "decision_reason",
            "decided_at",
            "created_at",
        )
        read_only_fields = fields


class LatestPartnerApplicationSerializer(serializers.Serializer[Any]):
    application = PartnerApplicationSerializer(allow_null=True)


class OperatorPartnerApplicationSerializer(PartnerApplicationSerializer):
    applicant = OperatorAccountSerializer()

    class Meta(PartnerApplicationSerializer.Meta):
        fields = (*PartnerApplicationSerializer.Meta.fields, "applicant")


class PartnerApplicationQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(PartnerApplication.Status.choices, default="pending")


class OwnApplicationView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(responses=LatestPartnerApplicationSerializer)
    def get(self, request: Request) -> Response:
        application = selectors.find_latest_partner_application(get_user(request))
        return Response(LatestPartnerApplicationSerializer({"application": application}).data)

    @extend_schema(
        request=PartnerApplicationFormSerializer, responses={201: PartnerApplicationSerializer}
    )
    def post(self, request: Request) -> Response:
        applicant = get_user(request)
        body = parse_body(PartnerApplicationFormSerializer, request)
        enforce_rate_limit(scope="partner_application", subject=applicant.id)
        application = services.submit_partner_application(applicant=applicant, **body)
        return Response(PartnerApplicationSerializer(application).data, status.HTTP_201_CREATED)


@extend_schema(parameters=[PartnerApplicationQuerySerializer])
class ApplicationListView(ListAPIView[PartnerApplication]):
    permission_classes = (IsOperator,)
    serializer_class = OperatorPartnerApplicationSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[PartnerApplication]:
        query = parse_query(PartnerApplicationQuerySerializer, self.request)
        return selectors.list_partner_applications(**query)


class ApplicationDetailView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses=OperatorPartnerApplicationSerializer)
    def get(self, request: Request, application_id: UUID) -> Response:
        application = get_object_or_404(PartnerApplication, id=application_id)
        return Response(OperatorPartnerApplicationSerializer(application).data)


class ApprovalView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=OperatorPartnerApplicationSerializer)
    def post(self, request: Request, application_id: UUID) -> Response:
        application = services.approve_partner_application(
            operator=get_user(request), application_id=application_id
        )
        return Response(OperatorPartnerApplicationSerializer(application).data)


class RejectionView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=DecisionReasonSerializer, responses=OperatorPartnerApplicationSerializer)
    def post(self, request: Request, application_id: UUID) -> Response:
        body = parse_body(DecisionReasonSerializer, request)
        application = services.reject_partner_application(
            operator=get_user(request), application_id=application_id, **body
        )
        return Response(OperatorPartnerApplicationSerializer(application).data)


urlpatterns = [
    path("me/partner-application", OwnApplicationView.as_view()),
    path("operator/partner-applications", ApplicationListView.as_view()),
    path("operator/partner-applications/<uuid:application_id>", ApplicationDetailView.as_view()),
    path("operator/partner-applications/<uuid:application_id>/approve", ApprovalView.as_view()),
    path("operator/partner-applications/<uuid:application_id>/reject", RejectionView.as_view()),
]
