from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember, IsMemberOrReadOnly
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body, parse_query
from trato.marketplace.api import listing_serializers as serializers
from trato.marketplace.models import Listing
from trato.marketplace.selectors import own_listings as selectors
from trato.marketplace.services import listings as services


def render_own_listing(
    request: Request, listing_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    listing = selectors.get_own_listing(get_user(request), listing_id)
    serializer = serializers.OwnListingDetailSerializer(listing, context={"request": request})
    return Response(serializer.data, status=status_code)


class ListingCreateView(APIView):
    """POST /listings. `listing_collection` adds GET and routes the path."""

    @extend_schema(
        request=serializers.ListingCreationSerializer,
        responses={201: serializers.OwnListingDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.ListingCreationSerializer, request)
        # `plate_taken` tells as much as GET /plate-availability, so they share one limit.
        enforce_rate_limit(scope="plate_check", subject=get_user(request).id)
        listing = services.create_listing(seller=get_user(request), **body)
        return render_own_listing(request, listing.id, status.HTTP_201_CREATED)


class PlateAvailabilityView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(
        parameters=[serializers.PlateQuerySerializer],
        responses=serializers.PlateAvailabilitySerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        query = parse_query(serializers.PlateQuerySerializer, request)
        enforce_rate_limit(scope="plate_check", subject=user.id)
        availability = selectors.get_plate_availability(seller=user, **query)
        return Response(serializers.PlateAvailabilitySerializer(availability).data)


class OwnListingListView(ListAPIView[Listing]):
    serializer_class = serializers.OwnListingSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Listing]:
        return selectors.list_own_listings(get_user(self.request))


class OwnListingView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(responses=serializers.OwnListingDetailSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        return render_own_listing(request, listing_id)

    @extend_schema(
        request=serializers.ListingUpdateSerializer,
        responses=serializers.OwnListingDetailSerializer,
    )
    def put(self, request: Request, listing_id: UUID) -> Response:
        body = parse_body(serializers.ListingUpdateSerializer, request)
        enforce_rate_limit(scope="plate_check", subject=get_user(request).id)
        services.update_listing(seller=get_user(request), listing_id=listing_id, **body)
        return render_own_listing(request, listing_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        services.delete_listing(seller=get_user(request), listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ListingPauseView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=serializers.OwnListingDetailSerializer)
    def post(self, request: Request, listing_id: UUID) -> Response:
        services.pause_listing(seller=get_user(request), listing_id=listing_id)
        return render_own_listing(request, listing_id)


class ListingResumeView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=serializers.OwnListingDetailSerializer)
    def post(self, request: Request, listing_id: UUID) -> Response:
        services.resume_listing(seller=get_user(request), listing_id=listing_id)
        return render_own_listing(request, listing_id)


urlpatterns = [
    path("plate-availability", PlateAvailabilityView.as_view()),
    path("me/listings", OwnListingListView.as_view()),
    path("me/listings/<uuid:listing_id>", OwnListingView.as_view()),
    path("me/listings/<uuid:listing_id>/pause", ListingPauseView.as_view()),
    path("me/listings/<uuid:listing_id>/resume", ListingResumeView.as_view()),
]
