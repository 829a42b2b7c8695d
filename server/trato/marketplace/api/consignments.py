"""Consignment as the seller and the public see it."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember
from trato.core.rate_limits import enforce_rate_limit
from trato.core.serializers import ResponseSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Consignment, Listing
from trato.marketplace.selectors import consignments as selectors
from trato.marketplace.services import consignments as services


class ConsignmentSerializer(ResponseSerializer[Consignment]):
    class Meta:
        model = Consignment
        fields = ("id", "status", "operator_note", "sale_price", "created_at")
        read_only_fields = fields


class ConsignmentOverviewSerializer(serializers.Serializer[Any]):
    listing = VehicleSummarySerializer()
    is_for_sale = serializers.BooleanField(source="listing.is_for_sale")
    consignment = ConsignmentSerializer(allow_null=True, help_text="The latest request.")


class ShowroomEntrySerializer(serializers.Serializer[Consignment]):
    id = serializers.UUIDField()
    listing = VehicleSummarySerializer()


class ShowroomView(ListAPIView[Consignment]):
    permission_classes = (AllowAny,)
    serializer_class = ShowroomEntrySerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Consignment]:
        return selectors.list_public_showroom()


class ListingConsignmentView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(responses=ConsignmentOverviewSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listing = get_object_or_404(Listing, id=listing_id, seller=get_user(request))
        overview = {"listing": listing, "consignment": selectors.find_latest_consignment(listing)}
        return Response(ConsignmentOverviewSerializer(overview, context={"request": request}).data)

    @extend_schema(request=None, responses={201: ConsignmentSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        seller = get_user(request)
        enforce_rate_limit(scope="consignment_request", subject=seller.id)
        consignment = services.request_consignment(seller=seller, listing_id=listing_id)
        return Response(ConsignmentSerializer(consignment).data, status=status.HTTP_201_CREATED)


class ConsignmentCancellationView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=ConsignmentSerializer)
    def post(self, request: Request, consignment_id: UUID) -> Response:
        seller = get_user(request)
        consignment = services.cancel_consignment(seller=seller, consignment_id=consignment_id)
        return Response(ConsignmentSerializer(consignment).data)


urlpatterns = [
    path("showroom", ShowroomView.as_view()),
    path("listings/<uuid:listing_id>/consignment", ListingConsignmentView.as_view()),
    path("consignments/<uuid:consignment_id>/cancel", ConsignmentCancellationView.as_view()),
]
