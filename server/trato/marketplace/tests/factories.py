import factory
from django.utils import timezone

from trato.accounts.tests.factories import UserFactory
from trato.catalog.tests.factories import CityFactory, VehicleModelFactory
from trato.marketplace.models import Listing, Photo
from trato.marketplace.services.acceptance import accept_bid
from trato.marketplace.services.bids import place_bid


class ListingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Listing

    seller = factory.SubFactory(UserFactory)
    plate = factory.Sequence(lambda index: f"JK{chr(65 + index // 1000 % 26)}{index % 1000:03}")
    model = factory.SubFactory(VehicleModelFactory)
    make = factory.SelfAttribute("model.make")
    vehicle_type = factory.SelfAttribute("model.vehicle_type")
    year = 2021
    km = 48_300
    owner_count = 1
    accident_count = 0
    fuel = Listing.Fuel.GASOLINE
    transmission = Listing.Transmission.AUTOMATIC
    city = factory.SubFactory(CityFactory)
    status = Listing.Status.ACTIVE
    asking_price = 40_000_000
    published_at = factory.LazyFunction(timezone.now)
    cover_thumbnail = "photos/cover.webp"


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    owner = factory.SubFactory(UserFactory)
    image = factory.Sequence(lambda index: f"photos/{index}.webp")
    thumbnail = factory.Sequence(lambda index: f"photos/{index}-card.webp")


def create_bid(listing, amount=30_000_000, bidder=None):
    """Bid through the service, so that the listing's stored summary stays true."""
    bid = place_bid(bidder=bidder or UserFactory(), listing_id=listing.id, amount=amount)
    listing.refresh_from_db()
    return bid


def create_accepted_bid_introduction(listing=None, buyer=None):
    listing = listing or ListingFactory()
    bid = create_bid(listing, bidder=buyer)
    introduction = accept_bid(seller=listing.seller, bid_id=bid.id)
    listing.refresh_from_db()
    return introduction
