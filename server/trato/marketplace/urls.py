from trato.marketplace.api import (
    bids,
    bids_inbox,
    consignments,
    dealer_offers,
    favourites,
    introductions,
    listing_collection,
    listing_detail,
    listings,
    photos,
    questions,
    sharing,
)

urlpatterns = [
    *bids.urlpatterns,
    *bids_inbox.urlpatterns,
    *consignments.urlpatterns,
    *dealer_offers.urlpatterns,
    *listing_collection.urlpatterns,
    *listing_detail.urlpatterns,
    *favourites.urlpatterns,
    *introductions.urlpatterns,
    *listings.urlpatterns,
    *photos.urlpatterns,
    *questions.urlpatterns,
    *sharing.urlpatterns,
]
