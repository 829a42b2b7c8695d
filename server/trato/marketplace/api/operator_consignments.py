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

from trato.accounts.permissions import IsOperator
from trato.core.fields import MoneyField, StrictIntegerField
from trato.core.requests import parse_body, parse_query
from trato.marketplace.api.consignments import ConsignmentSerializer
from trato.marketplace.api.contact import UserContactSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Consignment
from trato.marketplace.selectors.consignments import list_consignments
from trato.marketplace.services import consignments as services

MAX_SHOWROOM_INDEX = 100_000


class ConsignmentQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Consignment.Status.choices, default="requested")


class ConsignmentNoteSerializer(serializers.Serializer[Any]):
    note = serializers.CharField(max_length=500, help_text="The reason, shown to the seller.")


class ConsignmentSaleSerializer(serializers.Serializer[Any]):
    sale_price = MoneyField()


class ShowroomPositionSerializer(serializers.Serializer[Any]):
    index = StrictIntegerField(min_value=0, max_value=MAX_SHOWROOM_INDEX)


class OperatorConsignmentSerializer(ConsignmentSerializer):
    listing = VehicleSummarySerializer()
    plate = serializers.CharField(source="listing.plate")
    seller = UserContactSerializer(source="listing.seller")

    class Meta:
        model = Consignment
        fields = (*ConsignmentSerializer.Meta.fields, "listing", "plate", "seller")


class OperatorView(APIView):
    permission_classes = (IsOperator,)


@extend_schema(parameters=[ConsignmentQuerySerializer])
class ConsignmentListView(OperatorView, ListAPIView[Consignment]):
    serializer_class = OperatorConsignmentSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Consignment]:
        return list_consignments(**parse_query(ConsignmentQuerySerializer, self.request))


class ApprovalView(OperatorView):
    @extend_schema(request=None, responses=ConsignmentSerializer)
    def post(self, request: Request, consignment_id: UUID) -> Response:
        consignment = services.approve_consignment(consignment_id=consignment_id)
        return Response(ConsignmentSerializer(consignment).data)


class RejectionView(OperatorView):
    @extend_schema(request=ConsignmentNoteSerializer, responses=ConsignmentSerializer)
    def post(self, request: Request, consignment_id: UUID) -> Response:
        body = parse_body(ConsignmentNoteSerializer, request)
        consignment = services.reject_consignment(consignment_id=consignment_id, **body)
        return Response(ConsignmentSerializer(consignment).data)


class RemovalView(OperatorView):
    @extend_schema(request=ConsignmentNoteSerializer, responses=ConsignmentSerializer)
    def post(self, request: Request, consignment_id: UUID) -> Response:
        body = parse_body(ConsignmentNoteSerializer, request)
        consignment = services.remove_from_showroom(consignment_id=consignment_id, **body)
        return Response(ConsignmentSerializer(consignment).data)


class SaleView(OperatorView):
    @extend_schema(request=ConsignmentSaleSerializer, responses=ConsignmentSerializer)
    def post(self, request: Request, consignment_id: UUID) -> Response:
        body = parse_body(ConsignmentSaleSerializer, request)
        consignment = services.close_consignment_sale(consignment_id=consignment_id, **body)
        return Response(ConsignmentSerializer(consignment).data)


class PositionView(OperatorView):
    @extend_schema(request=ShowroomPositionSerializer, responses={204: None})
    def put(self, request: Request, consignment_id: UUID) -> Response:
        body = parse_body(ShowroomPositionSerializer, request)
        services.move_in_showroom(consignment_id=consignment_id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("operator/consignments", ConsignmentListView.as_view()),
    path("operator/consignments/<uuid:consignment_id>/approve", ApprovalView.as_view()),
    path("operator/consignments/<uuid:consignment_id>/reject", RejectionView.as_view()),
    path("operator/consignments/<uuid:consignment_id>/remove", RemovalView.as_view()),
    path("operator/consignments/<uuid:consignment_id>/close", SaleView.as_view()),
    path("operator/consignments/<uuid:consignment_id>/position", PositionView.as_view()),
]
