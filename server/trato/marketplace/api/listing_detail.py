from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.reverse import reverse
from rest_framework.views import APIView

from trato.accounts.authentication import get_optional_user
from trato.core.serializers import ResponseSerializer
from trato.marketplace.api.listing_cards import (
    PRICE_RATING_SCHEMA,
    calculate_guide_prices,
    calculate_price_rating,
)
from trato.marketplace.api.photos import PublicPhotoSerializer
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Listing
from trato.marketplace.models.vehicle import LEGAL_DECLARATION_FIELD_NAMES
from trato.marketplace.selectors.public_listings import get_listing_detail
from trato.pricing.rating import PriceRating
from trato.pricing.serializers import BandPricesSerializer


class PublicLegalDeclarationSerializer(ResponseSerializer[Listing]):
    """The seller's own statement. Null means undeclared."""

    class Meta:
        model = Listing
        fields = LEGAL_DECLARATION_FIELD_NAMES
        read_only_fields = fields


class ListingDetailSerializer(VehicleSummarySerializer):
    """A listing from `get_listing_detail`."""

    plate_last_digit = serializers.SerializerMethodField()
    photos = PublicPhotoSerializer(many=True)
    legal_declaration = PublicLegalDeclarationSerializer(source="*")
    guide_prices = serializers.SerializerMethodField()
    price_rating = serializers.SerializerMethodField()
    own_bid_amount = serializers.IntegerField(
        allow_null=True, help_text="The viewer's highest open bid."
    )
    is_owner = serializers.SerializerMethodField()
    is_favourite = serializers.BooleanField()
    share_url = serializers.SerializerMethodField()

    class Meta:
        model = Listing
        fields = (
            *VehicleSummarySerializer.Meta.fields,
            "year",
            "owner_count",
            "accident_count",
            "fuel",
            "transmission",
            "description",
            "plate_last_digit",
            "photos",
            "legal_declaration",
            "guide_prices",
            "price_rating",
            "min_bid_amount",
            "max_bid_amount",
            "own_bid_amount",
            "is_in_showroom",
            "is_owner",
            "is_favourite",
            "share_url",
        )
        read_only_fields = fields

    def get_plate_last_digit(self, listing: Listing) -> str:
        """A motorcycle's plate ends in a letter, which is skipped."""
        return [character for character in listing.plate if character.isdigit()][-1]

    @extend_schema_field(BandPricesSerializer(allow_null=True))
    def get_guide_prices(self, listing: Listing) -> dict[str, int] | None:
        return calculate_guide_prices(vars(listing))

    @extend_schema_field(PRICE_RATING_SCHEMA)
    def get_price_rating(self, listing: Listing) -> PriceRating | None:
        return calculate_price_rating(vars(listing))

    def get_is_owner(self, listing: Listing) -> bool:
        viewer = self.context["viewer"]
        return viewer is not None and viewer.id == listing.seller_id

    def get_share_url(self, listing: Listing) -> str:
        return reverse("shared-listing", [listing.id], request=self.context["request"])


class ListingDetailView(APIView):
    permission_classes = (AllowAny,)

    @extend_schema(responses=ListingDetailSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        viewer = get_optional_user(request)
        listing = get_listing_detail(listing_id, viewer=viewer)
        context = {"request": request, "viewer": viewer}
        return Response(ListingDetailSerializer(listing, context=context).data)


urlpatterns = [path("listings/<uuid:listing_id>", ListingDetailView.as_view())]
