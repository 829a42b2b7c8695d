from datetime import date
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from trato.catalog.constants import MIN_YEAR
from trato.catalog.fields import CatalogIdField
from trato.catalog.models import Make, RegulatoryRate, VehicleModel, VehicleType
from trato.catalog.names import get_name_key
from trato.catalog.serializers import RegulatoryRateSerializer
from trato.catalog.vehicle_limits import get_max_year, validate_year
from trato.core.errors import InvalidFieldError
from trato.core.fields import StrictIntegerField
from trato.core.serializers import ResponseSerializer

MAX_ALIAS_COUNT = 40
PERCENTAGE_KINDS = (RegulatoryRate.Kind.USURY_CAP, RegulatoryRate.Kind.WITHHOLDING_TAX)
MAX_PERCENTAGE = 100
MIN_TRANSFER_FEE = 1_000
MAX_TRANSFER_FEE = 10_000_000


class CatalogNameField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=60, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = " ".join(super().to_internal_value(data).split())
        if not get_name_key(name):
            raise serializers.ValidationError("A name needs a letter or a digit.", code="invalid")
        return name


class MakeInputSerializer(serializers.Serializer[Any]):
    name = CatalogNameField()
    aliases = serializers.ListField(
        child=CatalogNameField(), max_length=MAX_ALIAS_COUNT, default=list
    )


class VehicleModelUpdateSerializer(MakeInputSerializer):
    first_year = StrictIntegerField(validators=[validate_year])
    last_year = StrictIntegerField(validators=[validate_year], allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["last_year"] is not None and attrs["last_year"] < attrs["first_year"]:
            raise InvalidFieldError(
                field="last_year",
                code="last_year_before_first",
                detail="last_year is before first_year.",
            )
        return attrs


class VehicleModelCreateSerializer(VehicleModelUpdateSerializer):
    make_id = CatalogIdField(source="make", queryset=Make.objects.filter(is_other=False))
    vehicle_type = serializers.ChoiceField(VehicleType.choices)


class RateInputSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(RegulatoryRate.Kind.choices)
    value = serializers.DecimalField(
        max_digits=12, decimal_places=2, min_value=Decimal(0), coerce_to_string=False
    )
    effective_date = serializers.DateField()
    source = serializers.CharField(max_length=120)  # type: ignore[assignment]

    def validate_effective_date(self, effective_date: date) -> date:
        if not MIN_YEAR <= effective_date.year <= get_max_year():
            raise serializers.ValidationError(
                f"effective_date must be in {MIN_YEAR} to {get_max_year()}.",
                code="year_out_of_range",
            )
        return effective_date

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        value = attrs["value"]
        if attrs["kind"] in PERCENTAGE_KINDS:
            is_valid = value <= MAX_PERCENTAGE
            expected = f"a percentage up to {MAX_PERCENTAGE}"
        else:
            is_valid = value % 1 == 0 and MIN_TRANSFER_FEE <= value <= MAX_TRANSFER_FEE
            expected = f"whole pesos from {MIN_TRANSFER_FEE} to {MAX_TRANSFER_FEE}"
        if not is_valid:
            raise InvalidFieldError(
                field="value", code="rate_out_of_range", detail=f"value must be {expected}."
            )
        return attrs


class OperatorMakeSerializer(ResponseSerializer[Make]):
    class Meta:
        model = Make
        fields = ("id", "name", "aliases")


class OperatorVehicleModelSerializer(ResponseSerializer[VehicleModel]):
    class Meta:
        model = VehicleModel
        fields = ("id", "name", "vehicle_type", "aliases", "first_year", "last_year")


class OperatorRateSerializer(RegulatoryRateSerializer):
    class Meta:
        model = RegulatoryRate
        fields = ("id", "kind", "value", "effective_date", "source")
