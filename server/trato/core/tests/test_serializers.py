import json

import pytest
from rest_framework import serializers
from rest_framework.renderers import JSONRenderer

from trato.catalog.models import Make, VehicleModel
from trato.catalog.tests.factories import VehicleModelFactory
from trato.core.renderers import OrjsonRenderer
from trato.core.serializers import ResponseSerializer
from trato.credit.models import LenderResponse
from trato.credit.tests.factories import LenderResponseFactory

pytestmark = pytest.mark.django_db


class LenderResponseFields(serializers.Serializer):
    lender_name = serializers.CharField(source="partner.name")
    advisor_name = serializers.CharField(source="advisor.full_name", allow_null=True)

    class Meta:
        model = LenderResponse
        fields = (
            "id",
            "status",
            "message",
            "approved_amount",
            "approved_monthly_rate",
            "can_be_chosen",
            "is_chosen",
            "updated_at",
            "lender_name",
            "advisor_name",
        )


class StockSerializer(LenderResponseFields, serializers.ModelSerializer):
    pass


class FastSerializer(LenderResponseFields, ResponseSerializer):
    pass


class ViewerSerializer(ResponseSerializer):
    viewer = serializers.SerializerMethodField()

    class Meta:
        model = VehicleModel
        fields = ("viewer",)

    def get_viewer(self, instance):
        return self.context["viewer"]


class ParentSerializer(ResponseSerializer):
    nested = ViewerSerializer(source="*")
    vehicle_models = ViewerSerializer(many=True)

    class Meta:
        model = Make
        fields = ("nested", "vehicle_models")


@pytest.mark.parametrize("is_approved", [False, True])
def test_json_equals_that_of_stock_drf(is_approved):
    response = LenderResponseFactory(approved=is_approved, message='Señor "X" <b>')

    body = OrjsonRenderer().render(FastSerializer(response).data)

    assert json.loads(body) == json.loads(JSONRenderer().render(StockSerializer(response).data))


def test_nested_serializers_keep_no_context_from_an_earlier_request():
    make = VehicleModelFactory().make
    ParentSerializer(context={"viewer": "first"}).to_representation(make)

    body = ParentSerializer(make, context={"viewer": "second"}).data

    assert body == {"nested": {"viewer": "second"}, "vehicle_models": [{"viewer": "second"}]}
