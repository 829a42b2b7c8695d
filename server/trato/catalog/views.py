from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny

from trato.catalog import selectors, serializers
from trato.catalog.models import City, Make, RegulatoryRate, VehicleModel
from trato.core.pagination import SinglePagePagination
from trato.core.requests import parse_query


class PublicCatalogView(ListAPIView[Any]):
    # Subclasses set `queryset`, or schema generation would query the database in `get_queryset`.
    authentication_classes = ()
    permission_classes = (AllowAny,)
    pagination_class = SinglePagePagination
    filter_backends = ()


@extend_schema(parameters=[serializers.MakeQuerySerializer])
class MakeListView(PublicCatalogView):
    queryset = Make.objects.none()
    serializer_class = serializers.MakeSerializer

    def get_queryset(self) -> Any:
        return selectors.list_makes(**parse_query(serializers.MakeQuerySerializer, self.request))


@extend_schema(parameters=[serializers.VehicleModelQuerySerializer])
class VehicleModelListView(PublicCatalogView):
    queryset = VehicleModel.objects.none()
    serializer_class = serializers.VehicleModelSerializer

    def get_queryset(self) -> Any:
        query = parse_query(serializers.VehicleModelQuerySerializer, self.request)
        return selectors.list_vehicle_models(**query)


@extend_schema(parameters=[serializers.CityQuerySerializer])
class CityListView(PublicCatalogView):
    """At most 50 cities, main ones first. With no match, each department's "other" entry."""

    queryset = City.objects.none()
    serializer_class = serializers.CitySerializer

    def get_queryset(self) -> Any:
        return selectors.search_cities(**parse_query(serializers.CityQuerySerializer, self.request))


class CurrentRateListView(PublicCatalogView):
    """The regulatory rates in force today."""

    queryset = RegulatoryRate.objects.none()
    serializer_class = serializers.RegulatoryRateSerializer

    def get_queryset(self) -> Any:
        return selectors.list_current_rates()
