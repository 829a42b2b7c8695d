"""Dealer offers as a dealer's staff see them: never the seller, never another firm's offer."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsDealer
from trato.core.fields import MoneyField
from trato.core.requests import parse_body, parse_query
from trato.marketplace.api.explore_filters import ExploreFilterSet
from trato.marketplace.api.listing_cards import ListingCardSerializer, calculate_guide_prices
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import DealerOffer, Listing
from trato.marketplace.selectors import dealer_offers as selectors
from trato.marketplace.services import dealer_offers as services


class DealerOfferTermsSerializer(serializers.Serializer[Any]):
    amount = MoneyField()
    valid_until = serializers.DateField()


class FirmOfferQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(DealerOffer.Status.choices, required=False)


class DealerOfferSerializer(serializers.Serializer[DealerOffer]):
    id = serializers.UUIDField()
    amount = serializers.IntegerField()
    valid_until = serializers.DateField()
    status = serializers.ChoiceField(DealerOffer.Status.choices, source="current_status")
    is_withdrawn = serializers.BooleanField(help_text="True only with status expired.")
    created_at = serializers.DateTimeField()


class FirmOfferSerializer(DealerOfferSerializer):
    listing = VehicleSummarySerializer()
    author_name = serializers.CharField(source="author.full_name")
    introduction_id = serializers.SerializerMethodField()

    def get_introduction_id(self, offer: DealerOffer) -> UUID | None:
        """Only the offer's author is a party to its introduction."""
        is_author = offer.author_id == get_user(self.context["request"]).id
        is_chosen = offer.status == DealerOffer.Status.CHOSEN
        return offer.introduction.id if is_author and is_chosen else None


class OpenFirmOfferSerializer(DealerOfferTermsSerializer):
    id = serializers.UUIDField()


class DealerListingSerializer(ListingCardSerializer):
    guide_price = serializers.IntegerField(allow_null=True, help_text="The balanced price.")
    firm_offer = OpenFirmOfferSerializer(allow_null=True)

    def compute_values(self, row: dict[str, Any]) -> dict[str, Any]:
        guide_prices = calculate_guide_prices(row)
        guide_price = guide_prices["balanced"] if guide_prices else None
        return {**super().compute_values(row), "guide_price": guide_price}


class DealerListingListView(ListAPIView[Any]):
    """Opted-in listings, with the filters and orderings of `GET /listings`."""

    permission_classes = (IsDealer,)
    serializer_class = DealerListingSerializer
    filterset_class = ExploreFilterSet
    # Names the model for the OpenAPI generator, which has no signed-in user.
    queryset = Listing.objects.none()

    def get_queryset(self) -> QuerySet[Listing, Any]:
        return selectors.list_dealer_listing_rows(get_user(self.request))


@extend_schema(parameters=[FirmOfferQuerySerializer])
class FirmOfferListView(ListAPIView[DealerOffer]):
    permission_classes = (IsDealer,)
    serializer_class = FirmOfferSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[DealerOffer]:
        query = parse_query(FirmOfferQuerySerializer, self.request)
        return selectors.list_firm_offers(get_user(self.request), **query)


class OfferSubmissionView(APIView):
    """POST /listings/:id/dealer-offers."""

    @extend_schema(request=DealerOfferTermsSerializer, responses={201: DealerOfferSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        body = parse_body(DealerOfferTermsSerializer, request)
        dealer = get_user(request)
        offer = services.submit_dealer_offer(dealer=dealer, listing_id=listing_id, **body)
        return Response(DealerOfferSerializer(offer).data, status=status.HTTP_201_CREATED)


class OfferWithdrawalView(APIView):
    permission_classes = (IsDealer,)

    @extend_schema(request=None, responses=DealerOfferSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        offer = services.withdraw_dealer_offer(dealer=get_user(request), offer_id=offer_id)
        return Response(DealerOfferSerializer(offer).data)


urlpatterns = [
    path("dealer/listings", DealerListingListView.as_view()),
    path("dealer/offers", FirmOfferListView.as_view()),
    path("dealer-offers/<uuid:offer_id>/withdraw", OfferWithdrawalView.as_view()),
]
