"""Dealer offers as the seller sees them."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsDealer, IsMember
from trato.core.rate_limits import enforce_rate_limit
from trato.marketplace.api import dealer_staff
from trato.marketplace.api.introduction_serializers import IntroductionSerializer
from trato.marketplace.api.introductions import render_introduction
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import DealerOffer, Listing
from trato.marketplace.selectors.dealer_offers import list_received_offers
from trato.marketplace.services.dealer_offers import choose_dealer_offer
from trato.marketplace.services.dealer_opt_in import disable_dealer_offers, enable_dealer_offers


class DealerOptInSerializer(serializers.Serializer[Listing]):
    listing = VehicleSummarySerializer(source="*")
    is_enabled = serializers.BooleanField(source="dealer_offers_enabled")
    is_eligible = serializers.BooleanField(source="is_eligible_for_dealer_offers")
    is_for_sale = serializers.BooleanField()
    is_in_showroom = serializers.BooleanField()
    available_at = serializers.DateTimeField(source="dealer_offers_available_at", allow_null=True)


class ReceivedDealerOfferSerializer(dealer_staff.DealerOfferSerializer):
    partner_name = serializers.CharField(source="partner.name")
    introduction_id = serializers.UUIDField(allow_null=True)


class DealerOptInView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(responses=DealerOptInSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listing = get_object_or_404(Listing, id=listing_id, seller=get_user(request))
        return Response(DealerOptInSerializer(listing, context={"request": request}).data)

    @extend_schema(request=None, responses=DealerOptInSerializer)
    def put(self, request: Request, listing_id: UUID) -> Response:
        seller = get_user(request)
        enforce_rate_limit(scope="dealer_opt_in", subject=seller.id)
        listing = enable_dealer_offers(seller=seller, listing_id=listing_id)
        return Response(DealerOptInSerializer(listing, context={"request": request}).data)

    @extend_schema(responses={200: DealerOptInSerializer})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        listing = disable_dealer_offers(seller=get_user(request), listing_id=listing_id)
        return Response(DealerOptInSerializer(listing, context={"request": request}).data)


class ListingDealerOffersView(ListAPIView[DealerOffer], dealer_staff.OfferSubmissionView):
    """The seller lists the offers; a dealer submits one."""

    serializer_class = ReceivedDealerOfferSerializer
    filter_backends = ()

    def get_permissions(self) -> list[Any]:
        return [IsDealer() if self.request.method == "POST" else IsMember()]

    def get_queryset(self) -> QuerySet[DealerOffer]:
        seller = get_user(self.request)
        listing = get_object_or_404(Listing, id=self.kwargs["listing_id"], seller=seller)
        return list_received_offers(listing)


class DealerOfferChoiceView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=IntroductionSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        introduction = choose_dealer_offer(seller=get_user(request), offer_id=offer_id)
        return render_introduction(request, introduction.id)


urlpatterns = [
    path("listings/<uuid:listing_id>/dealer-opt-in", DealerOptInView.as_view()),
    path("listings/<uuid:listing_id>/dealer-offers", ListingDealerOffersView.as_view()),
    path("dealer-offers/<uuid:offer_id>/choose", DealerOfferChoiceView.as_view()),
]
