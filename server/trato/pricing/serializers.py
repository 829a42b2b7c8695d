from typing import Any

from rest_framework import serializers

from trato.catalog import vehicle_limits
from trato.core.fields import QueryIntegerField
from trato.core.serializers import ResponseSerializer
from trato.pricing.models import PriceReference


class PriceGuideQuerySerializer(serializers.Serializer[Any]):
    make = serializers.CharField(max_length=60)
    model = serializers.CharField(max_length=60)
    year = QueryIntegerField(validators=[vehicle_limits.validate_year])
    km = QueryIntegerField(min_value=0, max_value=vehicle_limits.MAX_KM, default=0)
    owner_count = QueryIntegerField(
        min_value=1, max_value=vehicle_limits.MAX_OWNER_COUNT, default=1
    )
    accident_count = QueryIntegerField(
        min_value=0, max_value=vehicle_limits.MAX_ACCIDENT_COUNT, default=0
    )


class PriceSourceSerializer(ResponseSerializer[PriceReference]):
    class Meta:
        model = PriceReference
        fields = ("source", "median_price", "updated_at")


class PriceFactorsSerializer(serializers.Serializer[Any]):
    median_price = serializers.IntegerField()
    owner_factor = serializers.FloatField()
    accident_factor = serializers.FloatField()
    km_factor = serializers.FloatField()
    excess_km = serializers.IntegerField(help_text="Above 15,000 km per year of age.")


class BandPricesSerializer(serializers.Serializer[Any]):
    fast = serializers.IntegerField()
    balanced = serializers.IntegerField()
    patient = serializers.IntegerField()


class PriceGuideSerializer(serializers.Serializer[Any]):
    sources = PriceSourceSerializer(many=True)
    factors = PriceFactorsSerializer(allow_null=True, help_text="Null when there is no source.")
    prices = BandPricesSerializer(
        allow_null=True, help_text="Null when there is no source or a price rounds to zero."
    )
    suspicious_below_price = serializers.IntegerField(
        allow_null=True, help_text="A lower asking price is rated suspicious. Null with `prices`."
    )
