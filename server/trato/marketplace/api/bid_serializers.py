from typing import Any

from rest_framework import serializers

from trato.core.fields import MoneyField
from trato.core.serializers import ResponseSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Bid, Introduction


class BidAmountSerializer(serializers.Serializer[Any]):
    amount = MoneyField()


class BidSerializer(ResponseSerializer[Bid]):
    """A bid with no identity. The introduction fields are null unless it was accepted."""

    introduction_id = serializers.UUIDField(source="introduction.id", allow_null=True)
    introduction_status = serializers.ChoiceField(
        Introduction.Status.choices, source="introduction.status", allow_null=True
    )

    class Meta:
        model = Bid
        fields: tuple[str, ...] = (
            "id",
            "bidder_number",
            "amount",
            "status",
            "created_at",
            "introduction_id",
            "introduction_status",
        )
        read_only_fields = fields


class BidListingSerializer(VehicleSummarySerializer):
    class Meta(VehicleSummarySerializer.Meta):
        fields = (
            *VehicleSummarySerializer.Meta.fields,
            "is_in_showroom",
            "min_bid_amount",
            "max_bid_amount",
        )
        read_only_fields = fields


class OwnBidSerializer(BidSerializer):
    listing = BidListingSerializer()

    class Meta(BidSerializer.Meta):
        fields = (*BidSerializer.Meta.fields, "listing")
