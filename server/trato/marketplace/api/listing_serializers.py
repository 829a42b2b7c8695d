"""What a seller sends about their own listing, and what only they get back."""

from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from trato.catalog import vehicle_limits
from trato.catalog.constants import MIN_YEAR
from trato.catalog.fields import CatalogIdField
from trato.catalog.models import City, VehicleModel
from trato.catalog.serializers import CitySerializer
from trato.core.fields import MoneyField, StrictIntegerField
from trato.marketplace.api.photos import PhotoSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Consignment, Introduction, Listing
from trato.marketplace.models.vehicle import LEGAL_DECLARATION_FIELD_NAMES
from trato.marketplace.plates import PlateField

MAX_PHOTO_COUNT = 10
MAX_DESCRIPTION_LENGTH = 2000
# The lowest round price whose 150% bid limit leaves room for a first bid.
MIN_ASKING_PRICE = 100_000
# A new car's first roadworthiness test is due after five years.
MAX_EXPIRY_YEARS_AHEAD = 6


def validate_expiry_date(expiry_date: date) -> None:
    max_year = timezone.localdate().year + MAX_EXPIRY_YEARS_AHEAD
    if not MIN_YEAR <= expiry_date.year <= max_year:
        raise serializers.ValidationError(
            f"The date's year must be between {MIN_YEAR} and {max_year}.",
            code="expiry_out_of_range",
        )


class PlateQuerySerializer(serializers.Serializer[Any]):
    plate = PlateField()


class PlateAvailabilitySerializer(serializers.Serializer[Any]):
    is_available = serializers.BooleanField(help_text="False when another user lists the plate.")
    own_listing_id = serializers.UUIDField(allow_null=True)


class ListingCreationSerializer(serializers.Serializer[Any]):
    plate = PlateField()
    model_id = CatalogIdField(source="model", queryset=VehicleModel.objects.all())
    year = StrictIntegerField(validators=[vehicle_limits.validate_year])
    km = StrictIntegerField(min_value=0, max_value=vehicle_limits.MAX_KM)
    owner_count = StrictIntegerField(min_value=1, max_value=vehicle_limits.MAX_OWNER_COUNT)
    accident_count = StrictIntegerField(min_value=0, max_value=vehicle_limits.MAX_ACCIDENT_COUNT)
    fuel = serializers.ChoiceField(Listing.Fuel.choices)
    transmission = serializers.ChoiceField(Listing.Transmission.choices)
    city_id = CatalogIdField(source="city", queryset=City.objects.all())
    description = serializers.CharField(
        max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True, default=""
    )
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_PHOTO_COUNT
    )
    asking_price = MoneyField(
        min_value=MIN_ASKING_PRICE, allow_null=True, default=None, help_text="Null saves a draft."
    )
    price_band = serializers.ChoiceField(
        Listing.PriceBand.choices, default=Listing.PriceBand.CUSTOM.value
    )
    has_lien = serializers.BooleanField(allow_null=True, default=None)
    has_unpaid_fines = serializers.BooleanField(allow_null=True, default=None)
    has_unpaid_taxes = serializers.BooleanField(allow_null=True, default=None)
    soat_expires_on = serializers.DateField(
        allow_null=True, default=None, validators=[validate_expiry_date]
    )
    roadworthiness_expires_on = serializers.DateField(
        allow_null=True, default=None, validators=[validate_expiry_date]
    )


class ListingUpdateSerializer(ListingCreationSerializer):
    confirms_ending_offers = serializers.BooleanField(
        default=False, help_text="Required for an edit that ends open bids or dealer offers."
    )


class OwnListingSerializer(VehicleSummarySerializer):
    """Reads the annotations of `list_own_listings`."""

    make_name = serializers.CharField(source="catalog_model.make.name")
    model_name = serializers.CharField(source="catalog_model.name")
    days_live = serializers.SerializerMethodField()
    dealer_offers_available = serializers.BooleanField(source="is_eligible_for_dealer_offers")
    dealer_offer_count = serializers.IntegerField(help_text="Open offers.")
    unanswered_question_count = serializers.IntegerField()
    consignment_status = serializers.ChoiceField(Consignment.Status.choices, allow_null=True)
    introduction_id = serializers.UUIDField(allow_null=True, help_text="The latest one.")
    introduction_status = serializers.ChoiceField(Introduction.Status.choices, allow_null=True)

    class Meta:
        model = Listing
        fields = (
            *VehicleSummarySerializer.Meta.fields,
            "plate",
            "make_name",
            "model_name",
            "year",
            "days_live",
            "dealer_offers_available",
            "dealer_offers_enabled",
            "dealer_offer_count",
            "unanswered_question_count",
            "is_in_showroom",
            "consignment_status",
            "introduction_id",
            "introduction_status",
            "takedown_reason",
        )
        read_only_fields = fields

    def get_days_live(self, listing: Listing) -> int | None:
        """Whole 24-hour periods since publication, paused ones included."""
        return (timezone.now() - listing.published_at).days if listing.published_at else None


class OwnListingDetailSerializer(OwnListingSerializer):
    make_id = serializers.IntegerField()
    model_id = serializers.IntegerField()
    city = CitySerializer(source="catalog_city")
    photos = PhotoSerializer(many=True)

    class Meta:
        model = Listing
        fields = (
            *OwnListingSerializer.Meta.fields,
            "make_id",
            "model_id",
            "city",
            "owner_count",
            "accident_count",
            "fuel",
            "transmission",
            "description",
            "photos",
            "price_band",
            *LEGAL_DECLARATION_FIELD_NAMES,
        )
        read_only_fields = fields
