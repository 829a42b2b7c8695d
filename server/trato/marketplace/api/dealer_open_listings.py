"""Whether given listings take a dealer's offer, for screens that reach them from elsewhere."""

from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.generics import ListAPIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsDealer
from trato.core.pagination import SinglePagePagination
from trato.core.requests import parse_query
from trato.marketplace.api.dealer_staff import OpenFirmOfferSerializer
from trato.marketplace.selectors.dealer_open_listings import OpenListing, list_open_listings

MAX_LISTING_COUNT = 50


class OpenListingQuerySerializer(serializers.Serializer[Any]):
    id = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_LISTING_COUNT
    )


class OpenListingSerializer(serializers.Serializer[OpenListing]):
    id = serializers.UUIDField()
    firm_offer = OpenFirmOfferSerializer(allow_null=True)


@extend_schema(parameters=[OpenListingQuerySerializer])
class OpenListingListView(ListAPIView[Any]):
    """The listings among `id` on which the dealer can offer. The others are left out."""

    permission_classes = (IsDealer,)
    serializer_class = OpenListingSerializer
    pagination_class = SinglePagePagination
    filter_backends = ()

    def get_queryset(self) -> Any:
        query = parse_query(OpenListingQuerySerializer, self.request)
        return list_open_listings(get_user(self.request), listing_ids=query["id"])


urlpatterns = [path("dealer/open-listings", OpenListingListView.as_view())]
