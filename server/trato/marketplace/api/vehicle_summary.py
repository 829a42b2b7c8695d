from rest_framework import serializers

from trato.marketplace.models import Listing


class VehicleSummarySerializer(serializers.ModelSerializer[Listing]):
    """The public facts that identify a listing inside another resource."""

    city_name = serializers.CharField(source="city.name")
    thumbnail_url = serializers.FileField(source="cover_thumbnail", allow_null=True)

    class Meta:
        model = Listing
        fields: tuple[str, ...] = (
            "id",
            "title",
            "status",
            "vehicle_type",
            "km",
            "city_name",
            "thumbnail_url",
            "asking_price",
            "top_bid_amount",
            "bid_count",
            "published_at",
        )
        read_only_fields = fields
