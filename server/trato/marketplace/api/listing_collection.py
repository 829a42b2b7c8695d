from django.urls import path

from trato.accounts.permissions import IsMemberOrReadOnly
from trato.marketplace.api.explore import ExploreView
from trato.marketplace.api.listings import ListingCreateView


class ListingCollectionView(ExploreView, ListingCreateView):
    permission_classes = (IsMemberOrReadOnly,)


urlpatterns = [path("listings", ListingCollectionView.as_view())]
