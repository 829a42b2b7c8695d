from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember, IsOperator
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body, parse_query
from trato.marketplace.api.contact import UserContactSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Inquiry
from trato.marketplace.selectors.inquiries import list_inquiries, list_own_inquiries
from trato.marketplace.services.inquiries import answer_inquiry, create_inquiry


class InquiryMessageSerializer(serializers.Serializer[Any]):
    message = serializers.CharField(max_length=500)


class InquiryAnswerSerializer(serializers.Serializer[Any]):
    answer = serializers.CharField(max_length=500)


class InquiryQuerySerializer(serializers.Serializer[Any]):
    is_answered = serializers.BooleanField(default=False)


class InquirySerializer(serializers.Serializer[Inquiry]):
    id = serializers.UUIDField()
    listing = VehicleSummarySerializer()
    message = serializers.CharField()
    answer = serializers.CharField()
    answered_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()


class OperatorInquirySerializer(InquirySerializer):
    author = UserContactSerializer()


class InquiryCreationView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=InquiryMessageSerializer, responses={201: InquirySerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        author = get_user(request)
        body = parse_body(InquiryMessageSerializer, request)
        enforce_rate_limit(scope="inquiry", subject=author.id)
        inquiry = create_inquiry(author=author, listing_id=listing_id, **body)
        serializer = InquirySerializer(inquiry, context={"request": request})
        return Response(serializer.data, status=status.HTTP_201_CREATED)


class OwnInquiryListView(ListAPIView[Inquiry]):
    serializer_class = InquirySerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Inquiry]:
        return list_own_inquiries(get_user(self.request))


@extend_schema(parameters=[InquiryQuerySerializer])
class OperatorInquiryListView(ListAPIView[Inquiry]):
    permission_classes = (IsOperator,)
    serializer_class = OperatorInquirySerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Inquiry]:
        return list_inquiries(**parse_query(InquiryQuerySerializer, self.request))


class InquiryAnswerView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=InquiryAnswerSerializer, responses=OperatorInquirySerializer)
    def post(self, request: Request, inquiry_id: UUID) -> Response:
        body = parse_body(InquiryAnswerSerializer, request)
        inquiry = answer_inquiry(inquiry_id=inquiry_id, **body)
        return Response(OperatorInquirySerializer(inquiry, context={"request": request}).data)


urlpatterns = [
    path("listings/<uuid:listing_id>/inquiries", InquiryCreationView.as_view()),
    path("me/inquiries", OwnInquiryListView.as_view()),
    path("operator/inquiries", OperatorInquiryListView.as_view()),
    path("operator/inquiries/<uuid:inquiry_id>/answer", InquiryAnswerView.as_view()),
]
