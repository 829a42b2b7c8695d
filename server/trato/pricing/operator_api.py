from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.permissions import IsOperator
from trato.catalog.fields import MAX_CATALOG_ID, CatalogIdField
from trato.catalog.models import VehicleModel
from trato.catalog.vehicle_limits import validate_year
from trato.core.fields import MoneyField, QueryIntegerField, StrictIntegerField
from trato.core.requests import parse_body, parse_query
from trato.core.serializers import ResponseSerializer
from trato.pricing.models import MAX_SOURCE_LENGTH, MIN_REFERENCE_PRICE, PriceReference
from trato.pricing.references import save_price_reference


class OperatorPriceQuerySerializer(serializers.Serializer[Any]):
    model_id = QueryIntegerField(min_value=1, max_value=MAX_CATALOG_ID)


class OperatorPriceUpdateSerializer(serializers.Serializer[Any]):
    year = StrictIntegerField(validators=[validate_year])
    source = serializers.CharField(max_length=MAX_SOURCE_LENGTH)  # type: ignore[assignment]
    median_price = MoneyField(min_value=MIN_REFERENCE_PRICE)


class OperatorPriceCreateSerializer(OperatorPriceUpdateSerializer):
    model_id = CatalogIdField(source="model", queryset=VehicleModel.objects.filter(is_other=False))


class OperatorPriceSerializer(ResponseSerializer[PriceReference]):
    class Meta:
        model = PriceReference
        fields = ("id", "year", "source", "median_price", "updated_at")


@extend_schema_view(get=extend_schema(parameters=[OperatorPriceQuerySerializer]))
class PriceReferenceListView(ListAPIView[PriceReference]):
    permission_classes = (IsOperator,)
    serializer_class = OperatorPriceSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[PriceReference]:
        query = parse_query(OperatorPriceQuerySerializer, self.request)
        return PriceReference.objects.filter(model_id=query["model_id"]).order_by("-year")

    @extend_schema(request=OperatorPriceCreateSerializer, responses={201: OperatorPriceSerializer})
    def post(self, request: Request) -> Response:
        values = parse_body(OperatorPriceCreateSerializer, request)
        reference = PriceReference(model=values.pop("model"))
        save_price_reference(reference=reference, **values)
        return Response(OperatorPriceSerializer(reference).data, status.HTTP_201_CREATED)


class PriceReferenceView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=OperatorPriceUpdateSerializer, responses=OperatorPriceSerializer)
    def put(self, request: Request, reference_id: UUID) -> Response:
        reference = save_price_reference(
            reference=get_object_or_404(PriceReference, id=reference_id),
            **parse_body(OperatorPriceUpdateSerializer, request),
        )
        return Response(OperatorPriceSerializer(reference).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, reference_id: UUID) -> Response:
        PriceReference.objects.filter(id=reference_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("operator/price-references", PriceReferenceListView.as_view()),
    path("operator/price-references/<uuid:reference_id>", PriceReferenceView.as_view()),
]
