from typing import Any

from django.core.files.storage import default_storage
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from trato.catalog.models import VehicleType, format_model_name
from trato.marketplace.models import Listing
from trato.pricing.guide import calculate_price_guide
from trato.pricing.rating import PriceRating, rate_price

PRICE_RATING_SCHEMA = serializers.ChoiceField(PriceRating.choices, allow_null=True)


def calculate_guide_prices(columns: dict[str, Any]) -> dict[str, int] | None:
    """`columns` holds a listing's columns and its `reference_prices`."""
    guide = calculate_price_guide(
        reference_prices=columns["reference_prices"],
        year=columns["year"],
        km=columns["km"],
        owner_count=columns["owner_count"],
        accident_count=columns["accident_count"],
    )
    return guide.prices if guide else None


def calculate_price_rating(columns: dict[str, Any]) -> PriceRating | None:
    guide_prices = calculate_guide_prices(columns)
    return rate_price(columns["asking_price"], guide_prices) if guide_prices else None


class ListingCardSerializer(serializers.Serializer[dict[str, Any]]):
    """A row of `list_card_rows`."""

    id = serializers.UUIDField()
    title = serializers.SerializerMethodField()
    status = serializers.ChoiceField(Listing.Status.choices)
    vehicle_type = serializers.ChoiceField(VehicleType.choices)
    year = serializers.IntegerField()
    km = serializers.IntegerField()
    owner_count = serializers.IntegerField()
    transmission = serializers.ChoiceField(Listing.Transmission.choices)
    city_name = serializers.CharField(source="city__name")
    thumbnail_url = serializers.SerializerMethodField()
    asking_price = serializers.IntegerField()
    price_rating = serializers.SerializerMethodField()
    top_bid_amount = serializers.IntegerField(help_text="0 when there is no open bid.")
    bid_count = serializers.IntegerField()
    is_in_showroom = serializers.BooleanField()
    is_favourite = serializers.BooleanField()
    published_at = serializers.DateTimeField()

    def get_title(self, row: dict[str, Any]) -> str:
        name = format_model_name(row["make__name"], row["model__name"], row["model__is_other"])
        return f"{name} {row['year']}"

    def get_thumbnail_url(self, row: dict[str, Any]) -> str | None:
        if not row["cover_thumbnail"]:
            return None
        path = default_storage.url(row["cover_thumbnail"])
        return str(self.context["request"].build_absolute_uri(path))

    @extend_schema_field(PRICE_RATING_SCHEMA)
    def get_price_rating(self, row: dict[str, Any]) -> PriceRating | None:
        return calculate_price_rating(row)
