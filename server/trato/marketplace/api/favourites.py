from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.marketplace.api.listing_cards import ListingCardSerializer
from trato.marketplace.selectors.public_listings import list_card_rows, list_favourite_rows
from trato.marketplace.services.favourites import add_favourite, remove_favourite


class FavouriteListView(ListAPIView[Any]):
    """The user's favourites, last saved first. Paused and withdrawn listings are omitted."""

    serializer_class = ListingCardSerializer
    filter_backends = ()

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        user = get_user(request)
        favourites = self.paginate_queryset(list_favourite_rows(user)) or []
        listing_ids = [favourite["listing_id"] for favourite in favourites]
        rows = sorted(
            list_card_rows(user).filter(id__in=listing_ids),
            key=lambda row: listing_ids.index(row["id"]),
        )
        return self.get_paginated_response(self.get_serializer(rows, many=True).data)


class FavouriteView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, listing_id: UUID) -> Response:
        add_favourite(user=get_user(request), listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        remove_favourite(user=get_user(request), listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("me/favourites", FavouriteListView.as_view()),
    path("me/favourites/<uuid:listing_id>", FavouriteView.as_view()),
]
