from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.permissions import IsOperator
from trato.catalog.models import Make, RegulatoryRate, VehicleModel
from trato.catalog.selectors import list_makes, list_vehicle_models
from trato.catalog.serializers import VehicleModelQuerySerializer
from trato.catalog_editing.serializers import (
    MakeInputSerializer,
    OperatorMakeSerializer,
    OperatorRateSerializer,
    OperatorVehicleModelSerializer,
    RateInputSerializer,
    VehicleModelCreateSerializer,
    VehicleModelUpdateSerializer,
)
from trato.catalog_editing.services import save_make, save_rate, save_vehicle_model
from trato.core.pagination import SinglePagePagination
from trato.core.requests import parse_body, parse_query


class OperatorListView(ListAPIView[Any]):
    permission_classes = (IsOperator,)
    filter_backends = ()


class MakeListView(OperatorListView):
    queryset = Make.objects.none()
    serializer_class = OperatorMakeSerializer
    pagination_class = SinglePagePagination

    def get_queryset(self) -> Any:
        return [make for make in list_makes() if not make.is_other]

    @extend_schema(request=MakeInputSerializer, responses={201: OperatorMakeSerializer})
    def post(self, request: Request) -> Response:
        make = save_make(make=Make(), **parse_body(MakeInputSerializer, request))
        return Response(OperatorMakeSerializer(make).data, status.HTTP_201_CREATED)


class MakeView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=MakeInputSerializer, responses=OperatorMakeSerializer)
    def put(self, request: Request, make_id: int) -> Response:
        make = save_make(
            make=get_object_or_404(Make, id=make_id, is_other=False),
            **parse_body(MakeInputSerializer, request),
        )
        return Response(OperatorMakeSerializer(make).data)


@extend_schema_view(get=extend_schema(parameters=[VehicleModelQuerySerializer]))
class VehicleModelListView(OperatorListView):
    serializer_class = OperatorVehicleModelSerializer
    pagination_class = SinglePagePagination

    def get_queryset(self) -> Any:
        query = parse_query(VehicleModelQuerySerializer, self.request)
        return [model for model in list_vehicle_models(**query) if not model.is_other]

    @extend_schema(
        request=VehicleModelCreateSerializer, responses={201: OperatorVehicleModelSerializer}
    )
    def post(self, request: Request) -> Response:
        values = parse_body(VehicleModelCreateSerializer, request)
        model = VehicleModel(make=values.pop("make"), vehicle_type=values.pop("vehicle_type"))
        save_vehicle_model(model=model, **values)
        return Response(OperatorVehicleModelSerializer(model).data, status.HTTP_201_CREATED)


class VehicleModelView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=VehicleModelUpdateSerializer, responses=OperatorVehicleModelSerializer)
    def put(self, request: Request, model_id: int) -> Response:
        model = save_vehicle_model(
            model=get_object_or_404(VehicleModel, id=model_id, is_other=False),
            **parse_body(VehicleModelUpdateSerializer, request),
        )
        return Response(OperatorVehicleModelSerializer(model).data)


class RateListView(OperatorListView):
    serializer_class = OperatorRateSerializer
    pagination_class = SinglePagePagination

    def get_queryset(self) -> QuerySet[RegulatoryRate]:
        """Past, current and scheduled rates: about 15 rows a year."""
        return RegulatoryRate.objects.order_by("kind", "-effective_date")

    @extend_schema(request=RateInputSerializer, responses={201: OperatorRateSerializer})
    def post(self, request: Request) -> Response:
        rate = save_rate(rate=RegulatoryRate(), **parse_body(RateInputSerializer, request))
        return Response(OperatorRateSerializer(rate).data, status.HTTP_201_CREATED)


class RateView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=RateInputSerializer, responses=OperatorRateSerializer)
    def put(self, request: Request, rate_id: int) -> Response:
        rate = save_rate(
            rate=get_object_or_404(RegulatoryRate, id=rate_id),
            **parse_body(RateInputSerializer, request),
        )
        return Response(OperatorRateSerializer(rate).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, rate_id: int) -> Response:
        RegulatoryRate.objects.filter(id=rate_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
