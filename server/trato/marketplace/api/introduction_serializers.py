from functools import cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from trato.accounts.authentication import get_user
from trato.accounts.models import User
from trato.catalog.snapshot import get_city
from trato.core.serializers import ResponseSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Introduction, Listing
from trato.marketplace.models.checklist import ChecklistStep
from trato.marketplace.models.introduction import IntroductionRole

CHECKLIST_STEPS = ChecklistStep.values


class IntroductionPartySerializer(serializers.Serializer[Any]):
    full_name = serializers.CharField()
    phone = serializers.CharField(help_text="E.164, or empty.")
    email = serializers.CharField(help_text="May be empty.")
    city_name = serializers.CharField(allow_null=True)
    shares_id_number = serializers.BooleanField()
    id_type = serializers.ChoiceField(User.IdType.choices, allow_null=True)
    id_number = serializers.CharField(
        allow_null=True, help_text="Null unless it is the user's own or is shared with them."
    )


class IntroductionVehicleSerializer(ResponseSerializer[Listing]):
    make_name = serializers.SerializerMethodField(help_text="Empty when not in the catalog.")
    model_name = serializers.SerializerMethodField(help_text="Empty when not in the catalog.")

    class Meta:
        model = Listing
        fields = ("plate", "make_name", "model_name", "year", "km", "fuel", "vehicle_type")
        read_only_fields = fields

    def get_make_name(self, listing: Listing) -> str:
        return "" if listing.catalog_model.make.is_other else listing.catalog_model.make.name

    def get_model_name(self, listing: Listing) -> str:
        return "" if listing.catalog_model.is_other else listing.catalog_model.name


class ChecklistItemSerializer(serializers.Serializer[Any]):
    step = serializers.ChoiceField(ChecklistStep.choices)
    completed_by = serializers.ChoiceField(IntroductionRole.choices, allow_null=True)


class IntroductionSerializer(ResponseSerializer[Introduction]):
    """After a failure, `seller`, `buyer` and `vehicle` are null. A deleted party is null."""

    role = serializers.SerializerMethodField()
    listing = VehicleSummarySerializer()
    is_listing_reopenable = serializers.SerializerMethodField()
    dealer_name = serializers.CharField(allow_null=True)
    vehicle = serializers.SerializerMethodField()
    seller = serializers.SerializerMethodField()
    buyer = serializers.SerializerMethodField()
    checklist = serializers.SerializerMethodField()

    class Meta:
        model = Introduction
        fields = (
            "id",
            "status",
            "amount",
            "created_at",
            "role",
            "listing",
            "is_listing_reopenable",
            "dealer_name",
            "vehicle",
            "seller",
            "buyer",
            "checklist",
        )
        read_only_fields = fields

    @extend_schema_field(serializers.ChoiceField(IntroductionRole.choices))
    def get_role(self, introduction: Introduction) -> str:
        return introduction.get_role(self._get_viewer())

    def get_is_listing_reopenable(self, introduction: Any) -> bool:
        is_reserved = introduction.listing.status == Listing.Status.OFFER_ACCEPTED
        return is_reserved and not introduction.has_current_introduction

    @extend_schema_field(IntroductionVehicleSerializer(allow_null=True))
    def get_vehicle(self, introduction: Introduction) -> Any:
        if introduction.status == Introduction.Status.FAILED:
            return None
        return self._vehicle_serializer.to_representation(introduction.listing)

    @extend_schema_field(IntroductionPartySerializer(allow_null=True))
    def get_seller(self, introduction: Introduction) -> Any:
        return self._serialize_party(
            introduction, introduction.seller, introduction.seller_shares_id_number
        )

    @extend_schema_field(IntroductionPartySerializer(allow_null=True))
    def get_buyer(self, introduction: Introduction) -> Any:
        return self._serialize_party(
            introduction, introduction.buyer, introduction.buyer_shares_id_number
        )

    @extend_schema_field(ChecklistItemSerializer(many=True))
    def get_checklist(self, introduction: Any) -> list[dict[str, str | None]]:
        roles = dict(introduction.step_completions)
        return [{"step": step, "completed_by": roles.get(step)} for step in CHECKLIST_STEPS]

    @cached_property
    def _vehicle_serializer(self) -> IntroductionVehicleSerializer:
        """One for the whole page: building a serializer's fields costs more than using them."""
        return IntroductionVehicleSerializer()

    def _get_viewer(self) -> User:
        return get_user(self.context["request"])

    def _serialize_party(
        self, introduction: Introduction, party: User, shares_id_number: bool
    ) -> dict[str, Any] | None:
        if introduction.status == Introduction.Status.FAILED or party.deleted_at is not None:
            return None
        viewer = self._get_viewer()
        is_id_visible = viewer == party or (
            shares_id_number and viewer in introduction.list_parties()
        )
        return {
            "full_name": party.full_name,
            "phone": party.contact_phone,
            "email": party.email,
            "city_name": get_city(party.city_id).name if party.city_id else None,
            "shares_id_number": shares_id_number,
            "id_type": party.id_type if is_id_visible else None,
            "id_number": party.id_number if is_id_visible else None,
        }


class IdNumberSharingSerializer(serializers.Serializer[Any]):
    is_shared = serializers.BooleanField()


class StepCompletionSerializer(serializers.Serializer[Any]):
    step = serializers.ChoiceField(ChecklistStep.choices)
    is_completed = serializers.BooleanField()


class IntroductionQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Introduction.Status.choices)
