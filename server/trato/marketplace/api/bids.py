"""The bidder's calls."""

from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMemberOrReadOnly
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.marketplace.api.bid_serializers import BidAmountSerializer, OwnBidSerializer
from trato.marketplace.api.bids_inbox import BidsInboxView
from trato.marketplace.models import Bid
from trato.marketplace.selectors.bids import list_user_bids
from trato.marketplace.services.bids import place_bid, withdraw_bid


class ListingBidsView(BidsInboxView):
    permission_classes = (IsAuthenticated, IsMemberOrReadOnly)

    @extend_schema(request=BidAmountSerializer, responses={201: OwnBidSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        bidder = get_user(request)
        body = parse_body(BidAmountSerializer, request)
        enforce_rate_limit(scope="bid", subject=bidder.id)
        bid = place_bid(bidder=bidder, listing_id=listing_id, **body)
        serializer = OwnBidSerializer(bid, context={"request": request})
        return Response(serializer.data, status=status.HTTP_201_CREATED)


class BidWithdrawalView(APIView):
    @extend_schema(request=None, responses=OwnBidSerializer)
    def post(self, request: Request, bid_id: UUID) -> Response:
        """Withdraw all of the user's open bids on that bid's listing."""
        bid = withdraw_bid(bidder=get_user(request), bid_id=bid_id)
        return Response(OwnBidSerializer(bid, context={"request": request}).data)


class OwnBidsView(ListAPIView[Bid]):
    """One bid per listing: the user's newest, or the accepted one."""

    serializer_class = OwnBidSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Bid]:
        return list_user_bids(get_user(self.request))


urlpatterns = [
    path("listings/<uuid:listing_id>/bids", ListingBidsView.as_view()),
    path("bids/<uuid:bid_id>/withdraw", BidWithdrawalView.as_view()),
    path("me/bids", OwnBidsView.as_view()),
]
