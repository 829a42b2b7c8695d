from rest_framework import serializers

from trato.core.fields import MediaUrlField
from trato.core.serializers import ResponseSerializer
from trato.marketplace.models import Listing


class VehicleSummarySerializer(ResponseSerializer[Listing]):
    """The public facts that identify a listing inside another resource."""

    city_name = serializers.CharField()
    thumbnail_url = MediaUrlField(source="cover_thumbnail", allow_null=True)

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
