from typing import Any

from django.utils import timezone
from rest_framework import serializers

from trato.catalog.models import VehicleType
from trato.catalog.snapshot import get_city
from trato.core.fields import MediaUrlMixin
from trato.marketplace.models import Listing
from trato.marketplace.models.vehicle import format_vehicle_title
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


class ListingCardSerializer(MediaUrlMixin, serializers.Serializer[dict[str, Any]]):
    """A row of `list_card_rows`."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    status = serializers.ChoiceField(Listing.Status.choices)
    vehicle_type = serializers.ChoiceField(VehicleType.choices)
    year = serializers.IntegerField()
    km = serializers.IntegerField()
    owner_count = serializers.IntegerField()
    transmission = serializers.ChoiceField(Listing.Transmission.choices)
    city_name = serializers.CharField()
    thumbnail_url = serializers.CharField(allow_null=True)
    asking_price = serializers.IntegerField()
    price_rating = serializers.ChoiceField(PriceRating.choices, allow_null=True)
    top_bid_amount = serializers.IntegerField(help_text="0 when there is no open bid.")
    bid_count = serializers.IntegerField()
    is_in_showroom = serializers.BooleanField()
    is_favourite = serializers.BooleanField()
    published_at = serializers.DateTimeField()

    def to_representation(self, row: dict[str, Any]) -> dict[str, Any]:
        """The columns are ready for JSON. Passing each through its field doubles a page's time."""
        values = row | self.compute_values(row)
        return {name: values[name] for name in self._declared_fields}

    def compute_values(self, row: dict[str, Any]) -> dict[str, Any]:
        return {
            "title": format_vehicle_title(row["model_id"], row["year"]),
            "city_name": get_city(row["city_id"]).name,
            "thumbnail_url": self.build_media_url(row["cover_thumbnail"]),
            "price_rating": calculate_price_rating(row),
            "published_at": row["published_at"].astimezone(timezone.get_default_timezone()),
        }
