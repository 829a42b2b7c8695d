from typing import Any

from rest_framework import serializers

from trato.catalog.fields import MAX_CATALOG_ID
from trato.catalog.models import City, Make, RegulatoryRate, VehicleModel, VehicleType
from trato.core.fields import QueryIntegerField
from trato.core.serializers import ResponseSerializer


class MakeQuerySerializer(serializers.Serializer[Any]):
    vehicle_type = serializers.ChoiceField(VehicleType.choices, required=False)


class VehicleModelQuerySerializer(MakeQuerySerializer):
    make_id = QueryIntegerField(min_value=1, max_value=MAX_CATALOG_ID)


class CityQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=80, allow_blank=True, default="")


class MakeSerializer(ResponseSerializer[Make]):
    class Meta:
        model = Make
        fields = ("id", "name", "is_other")


class VehicleModelSerializer(ResponseSerializer[VehicleModel]):
    class Meta:
        model = VehicleModel
        fields = ("id", "name", "vehicle_type", "first_year", "last_year", "is_other")


class CitySerializer(ResponseSerializer[City]):
    class Meta:
        model = City
        fields = ("id", "name", "department")


class RegulatoryRateSerializer(ResponseSerializer[RegulatoryRate]):
    value = serializers.FloatField()

    class Meta:
        model = RegulatoryRate
        fields = ("kind", "value", "effective_date", "source")
