"""The seller's calls."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember
from trato.marketplace.api.bid_serializers import BidSerializer
from trato.marketplace.api.introduction_serializers import IntroductionSerializer
from trato.marketplace.api.introductions import render_introduction
from trato.marketplace.models import Bid
from trato.marketplace.selectors.bids import list_inbox_bids
from trato.marketplace.services.acceptance import accept_bid
from trato.marketplace.services.bids import decline_bid


class BidsInboxView(ListAPIView[Bid]):
    """The seller's inbox: one row per bidder, highest first."""

    serializer_class = BidSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Bid]:
        own_listings = get_user(self.request).listings
        return list_inbox_bids(get_object_or_404(own_listings, id=self.kwargs["listing_id"]))


class BidAcceptanceView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=IntroductionSerializer)
    def post(self, request: Request, bid_id: UUID) -> Response:
        introduction = accept_bid(seller=get_user(request), bid_id=bid_id)
        return render_introduction(request, introduction.id)


class BidDeclineView(APIView):
    @extend_schema(request=None, responses=BidSerializer)
    def post(self, request: Request, bid_id: UUID) -> Response:
        """Decline all of that bidder's open bids on the listing."""
        return Response(BidSerializer(decline_bid(seller=get_user(request), bid_id=bid_id)).data)


urlpatterns = [
    path("bids/<uuid:bid_id>/accept", BidAcceptanceView.as_view()),
    path("bids/<uuid:bid_id>/decline", BidDeclineView.as_view()),
]
