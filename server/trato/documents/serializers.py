from typing import Any

from rest_framework import serializers

from trato.accounts.id_numbers import COMPANY_ID_TYPE, validate_id_number
from trato.accounts.models import User
from trato.catalog.constants import MIN_YEAR
from trato.catalog.vehicle_limits import MAX_KM
from trato.core.errors import InvalidFieldError
from trato.core.fields import MoneyField, StrictIntegerField
from trato.documents.fields import IsoDateField, JsonPartSerializer, PdfField

VEHICLE_CLASSES = (
    "car",
    "suv",
    "offRoad",
    "motorcycle",
    "motorTricycle",
    "cargoTricycle",
    "quad",
    "minibus",
    "midibus",
    "bus",
    "truck",
    "dumpTruck",
    "tractorTruck",
)
FUELS = ("gasoline", "diesel", "gas", "hybrid", "electric")
SERVICE_TYPES = ("private", "public", "diplomatic", "official", "special")


def _require_fields(attrs: dict[str, Any], names: list[str], *, condition: str) -> None:
    for name in names:
        if name not in attrs:
            raise InvalidFieldError(
                field=name, code="required", detail=f"{name} is required when {condition}."
            )


class IdentifiedSerializer(serializers.Serializer[Any]):
    id_type = serializers.ChoiceField([*User.IdType.values, COMPANY_ID_TYPE])
    id_number = serializers.CharField(max_length=16)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_id_number(id_type=attrs["id_type"], id_number=attrs["id_number"])
        return attrs


class DocumentPersonSerializer(IdentifiedSerializer):
    """A company's legal representative, or a third person who acts as agent."""

    id_type = serializers.ChoiceField(User.IdType.values)
    full_name = serializers.CharField(max_length=80)


class DocumentPartySerializer(IdentifiedSerializer):
    """A person, with name parts, or a company (NIT), with a name and a representative."""

    given_names = serializers.CharField(max_length=60, required=False)
    first_surname = serializers.CharField(max_length=60, required=False)
    second_surname = serializers.CharField(
        max_length=60, allow_null=True, help_text="Null for a company or a person with none."
    )
    company_name = serializers.CharField(max_length=100, required=False)
    representative = DocumentPersonSerializer(required=False)
    address = serializers.CharField(max_length=80)
    city = serializers.CharField(max_length=40)
    phone = serializers.RegexField(r"^\+[0-9]{7,15}$")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["id_type"] == COMPANY_ID_TYPE:
            names = ["company_name", "representative"]
        else:
            names = ["given_names", "first_surname"]
        _require_fields(attrs, names, condition=f"id_type is {attrs['id_type']}")
        return super().validate(attrs)


class DocumentVehicleSerializer(serializers.Serializer[Any]):
    vehicle_class = serializers.ChoiceField(VEHICLE_CLASSES)
    make = serializers.CharField(max_length=30)
    model = serializers.CharField(max_length=40)
    year = StrictIntegerField(min_value=MIN_YEAR, max_value=9999)
    color = serializers.CharField(max_length=40)
    fuel = serializers.ChoiceField(FUELS)
    displacement = StrictIntegerField(min_value=0, max_value=30_000, help_text="In cc.")
    capacity = StrictIntegerField(min_value=1, max_value=99_999, help_text="Passengers or kg.")
    body_type = serializers.CharField(max_length=40)
    service_type = serializers.ChoiceField(SERVICE_TYPES)
    engine_number = serializers.CharField(max_length=25)
    chassis_number = serializers.CharField(max_length=25)
    serial_number = serializers.CharField(max_length=25, allow_null=True)
    vin = serializers.CharField(max_length=17, allow_null=True)
    restamped_parts = serializers.ListField(
        child=serializers.ChoiceField(["engine", "chassis", "serial"]), max_length=3
    )
    armor = serializers.ChoiceField(["none", "armored", "removed"])
    registration_city = serializers.CharField(max_length=40)


class DocumentTermsSerializer(serializers.Serializer[Any]):
    payment_terms = serializers.CharField(max_length=300)
    km = StrictIntegerField(min_value=0, max_value=MAX_KM)
    delivery_date = IsoDateField()
    lien = serializers.ChoiceField(["none", "lifted", "retained"])
    lien_creditor = serializers.CharField(max_length=60, required=False)
    penalty_percent = StrictIntegerField(min_value=1, max_value=50)
    signing_city = serializers.CharField(max_length=40)
    signing_date = IsoDateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["lien"] != "none":
            _require_fields(attrs, ["lien_creditor"], condition=f"lien is {attrs['lien']}")
        return attrs


class DocumentAgentSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(["buyer", "seller", "thirdParty"])
    person = DocumentPersonSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["role"] == "thirdParty":
            _require_fields(attrs, ["person"], condition="role is thirdParty")
        return attrs


class DocumentDetailsSerializer(JsonPartSerializer):
    """What the three PDFs say, so that another phone can preview and correct them."""

    plate = serializers.RegexField(r"^[A-Z]{3}[0-9]{2}[0-9A-Z]$")
    price = MoneyField()
    seller = DocumentPartySerializer()
    buyer = DocumentPartySerializer()
    vehicle = DocumentVehicleSerializer()
    terms = DocumentTermsSerializer()
    agent = DocumentAgentSerializer()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if all(attrs["seller"][name] == attrs["buyer"][name] for name in ("id_type", "id_number")):
            raise InvalidFieldError(
                field="buyer", code="same_party", detail="buyer and seller have the same ID."
            )
        return attrs


class DocumentUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    generated_at = serializers.DateTimeField()
    details = DocumentDetailsSerializer()
    sale_contract = PdfField()
    transfer_form = PdfField()
    mandate_contract = PdfField()


class DocumentSetSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    generated_at = serializers.DateTimeField()
    details = DocumentDetailsSerializer(source="*")
