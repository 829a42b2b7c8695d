from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.models import Partner
from trato.accounts.permissions import IsMember, IsMemberOrReadOnly
from trato.core.errors import InvalidFieldError
from trato.core.fields import MoneyField
from trato.core.pagination import SinglePagePagination
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.core.serializers import ResponseSerializer
from trato.credit import selectors
from trato.credit.api import fields
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.services import applications

# Versions of the consent text in the app that are still accepted.
CONSENT_VERSIONS = ("2027-01",)
MAX_LENDER_COUNT = 200


class CreditApplicationInputSerializer(serializers.Serializer[Any]):
    vehicle_price = MoneyField()
    down_payment = MoneyField(min_value=0)
    amount = fields.LoanAmountField()
    term_months = fields.TermMonthsField()
    employment = serializers.ChoiceField(CreditApplication.Employment.choices)
    monthly_income = MoneyField()
    monthly_debts = MoneyField(min_value=0)
    consent = serializers.BooleanField()
    consent_version = serializers.ChoiceField(CONSENT_VERSIONS)
    lender_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_LENDER_COUNT,
        help_text="The lenders that the consent text named, from GET /credit/lenders.",
    )
    credit_bureau_consent = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.pop("consent"):
            raise InvalidFieldError(
                field="consent", code="consent_required", detail="consent must be true."
            )
        if attrs["down_payment"] >= attrs["vehicle_price"]:
            raise InvalidFieldError(
                field="down_payment",
                code="down_payment_too_high",
                detail="down_payment must be less than vehicle_price.",
            )
        return attrs


class ApplicantReplyInputSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=fields.MAX_MESSAGE_LENGTH)


class LenderResponseSerializer(ResponseSerializer[LenderResponse]):
    """A lender's answer, as the applicant sees it."""

    lender = fields.LenderSerializer(source="partner")
    advisor_name = serializers.CharField(source="advisor.full_name", allow_null=True)
    advisor_phone = serializers.CharField(source="advisor.contact_phone", allow_null=True)
    advisor_email = serializers.CharField(source="advisor.email", allow_null=True)
    approved_monthly_rate = fields.MonthlyRateField(allow_null=True)
    replies = fields.ApplicantReplySerializer(source="reply_rows", many=True)

    class Meta:
        model = LenderResponse
        fields = (
            "id",
            "lender",
            "status",
            "advisor_name",
            "advisor_phone",
            "advisor_email",
            "message",
            *fields.APPROVED_TERM_FIELDS,
            "can_be_chosen",
            "is_chosen",
            "is_withdrawn",
            "replies",
            "updated_at",
        )


class CreditApplicationSerializer(ResponseSerializer[CreditApplication]):
    responses = LenderResponseSerializer(source="response_list", many=True)

    class Meta:
        model = CreditApplication
        fields = (
            "id",
            "status",
            "vehicle_price",
            "down_payment",
            "amount",
            "term_months",
            "employment",
            "monthly_income",
            "monthly_debts",
            "consent_at",
            "created_at",
            "responses",
        )


def serialize_application(request: Request, application_id: UUID) -> dict[str, Any]:
    application = selectors.get_application(user=get_user(request), application_id=application_id)
    return CreditApplicationSerializer(application).data


class LenderListView(ListAPIView[Partner]):
    """Every active lender in one page, because the consent text names them all."""

    permission_classes = (AllowAny,)
    serializer_class = fields.LenderSerializer
    pagination_class = SinglePagePagination
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Partner]:
        return selectors.list_active_lenders()


class ApplicationCollectionView(ListAPIView[CreditApplication]):
    permission_classes = (IsAuthenticated, IsMemberOrReadOnly)
    serializer_class = CreditApplicationSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[CreditApplication]:
        return selectors.list_applications(get_user(self.request))

    @extend_schema(
        request=CreditApplicationInputSerializer, responses={201: CreditApplicationSerializer}
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(CreditApplicationInputSerializer, request)
        enforce_rate_limit(scope="credit_application", subject=user.id)
        application = applications.submit_application(user=user, **body)
        return Response(serialize_application(request, application.id), status.HTTP_201_CREATED)


class ApplicationDetailView(APIView):
    @extend_schema(responses=CreditApplicationSerializer)
    def get(self, request: Request, application_id: UUID) -> Response:
        return Response(serialize_application(request, application_id))


class ApplicationCancelView(APIView):
    @extend_schema(request=None, responses=CreditApplicationSerializer)
    def post(self, request: Request, application_id: UUID) -> Response:
        """Revoke consent. A suspended account may do so too."""
        applications.cancel_application(user=get_user(request), application_id=application_id)
        return Response(serialize_application(request, application_id))


class ResponseReplyView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=ApplicantReplyInputSerializer, responses=CreditApplicationSerializer)
    def post(self, request: Request, response_id: UUID) -> Response:
        body = parse_body(ApplicantReplyInputSerializer, request)
        response = applications.reply_to_lender(
            user=get_user(request), response_id=response_id, **body
        )
        return Response(serialize_application(request, response.application_id))


class ResponseChooseView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=CreditApplicationSerializer)
    def post(self, request: Request, response_id: UUID) -> Response:
        response = applications.choose_approval(user=get_user(request), response_id=response_id)
        return Response(serialize_application(request, response.application_id))
