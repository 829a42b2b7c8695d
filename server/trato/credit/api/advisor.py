from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.models import User
from trato.accounts.permissions import IsAdvisor
from trato.catalog.serializers import CitySerializer
from trato.core.errors import InvalidFieldError
from trato.core.fields import StrictIntegerField
from trato.core.requests import parse_body, parse_query
from trato.core.serializers import ResponseSerializer
from trato.credit import selectors
from trato.credit.api import fields
from trato.credit.models import ADVISOR_STATUSES, CreditApplication, LenderResponse
from trato.credit.services.responses import answer_application


class AdvisorQueueQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(list(selectors.QUEUE_FILTERS), required=False)
    search = serializers.CharField(max_length=120, required=False, allow_blank=True)


class LenderAnswerSerializer(serializers.Serializer[Any]):
    version = StrictIntegerField(min_value=1, max_value=2**31 - 1)
    status = serializers.ChoiceField(ADVISOR_STATUSES)
    message = serializers.CharField(
        max_length=fields.MAX_MESSAGE_LENGTH, allow_blank=True, default=""
    )
    approved_amount = fields.LoanAmountField(required=False)
    approved_monthly_rate = fields.MonthlyRateField(required=False)
    approved_term_months = fields.TermMonthsField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["status"] == LenderResponse.Status.NEEDS_INFO and not attrs["message"]:
            raise InvalidFieldError(
                field="message", code="required", detail="status needsInfo requires a message."
            )
        if attrs["status"] != LenderResponse.Status.APPROVED:
            return {name: attrs[name] for name in ("version", "status", "message")}
        if missing_names := [name for name in fields.APPROVED_TERM_FIELDS if name not in attrs]:
            raise ValidationError(
                {name: [f"status approved requires {name}."] for name in missing_names},
                code="required",
            )
        return attrs


class AssignedAdvisorSerializer(ResponseSerializer[User]):
    class Meta:
        model = User
        fields = ("id", "full_name")


class AdvisorApplicationSummarySerializer(ResponseSerializer[CreditApplication]):
    class Meta:
        model = CreditApplication
        fields: tuple[str, ...] = (
            "status",
            "full_name",
            "id_type",
            "id_number",
            "amount",
            "term_months",
            "monthly_income",
            "monthly_debts",
        )


class AdvisorApplicationSerializer(AdvisorApplicationSummarySerializer):
    phone = serializers.CharField(source="user.contact_phone")
    email = serializers.CharField(source="user.email")
    city = CitySerializer(source="user.city")

    class Meta(AdvisorApplicationSummarySerializer.Meta):
        fields = (
            *AdvisorApplicationSummarySerializer.Meta.fields,
            "phone",
            "email",
            "city",
            "vehicle_price",
            "down_payment",
            "employment",
            "consent_at",
            "credit_bureau_consent",
        )


class AdvisorQueueRowSerializer(ResponseSerializer[LenderResponse]):
    application = AdvisorApplicationSummarySerializer()
    advisor = AssignedAdvisorSerializer(allow_null=True)

    class Meta:
        model = LenderResponse
        fields: tuple[str, ...] = (
            "id",
            "status",
            "is_chosen",
            "advisor",
            "application",
            "created_at",
        )


class AdvisorResponseSerializer(AdvisorQueueRowSerializer):
    application = AdvisorApplicationSerializer()
    approved_monthly_rate = fields.MonthlyRateField(allow_null=True)
    replies = fields.ApplicantReplySerializer(many=True)

    class Meta(AdvisorQueueRowSerializer.Meta):
        fields = (
            *AdvisorQueueRowSerializer.Meta.fields,
            "message",
            *fields.APPROVED_TERM_FIELDS,
            "replies",
            "version",
            "updated_at",
        )


@extend_schema(parameters=[AdvisorQueueQuerySerializer])
class AdvisorQueueView(ListAPIView[LenderResponse]):
    permission_classes = (IsAdvisor,)
    serializer_class = AdvisorQueueRowSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[LenderResponse]:
        query = parse_query(AdvisorQueueQuerySerializer, self.request)
        return selectors.list_advisor_queue(advisor=get_user(self.request), **query)


class AdvisorQueueCountsView(APIView):
    permission_classes = (IsAdvisor,)

    @extend_schema(
        responses=inline_serializer(
            "AdvisorQueueCounts",
            {name: serializers.IntegerField() for name in selectors.QUEUE_FILTERS},
        )
    )
    def get(self, request: Request) -> Response:
        return Response(selectors.count_advisor_queue(get_user(request)))


class AdvisorResponseView(APIView):
    permission_classes = (IsAdvisor,)

    @extend_schema(responses=AdvisorResponseSerializer)
    def get(self, request: Request, response_id: UUID) -> Response:
        response = selectors.get_advisor_response(
            advisor=get_user(request), response_id=response_id
        )
        return Response(AdvisorResponseSerializer(response).data)

    @extend_schema(request=LenderAnswerSerializer, responses=AdvisorResponseSerializer)
    def put(self, request: Request, response_id: UUID) -> Response:
        body = parse_body(LenderAnswerSerializer, request)
        answer_application(advisor=get_user(request), response_id=response_id, **body)
        return self.get(request, response_id)
