from trato.catalog.tests.factories import CityFactory, VehicleModelFactory
from trato.marketplace.tests.factories import PhotoFactory


def build_listing_body(seller, **overrides):
    """A valid body for POST /listings, whose vehicle facts equal ListingFactory's."""
    return {
        "plate": "ABC123",
        "model_id": VehicleModelFactory().id,
        "year": 2021,
        "km": 48_300,
        "owner_count": 1,
        "accident_count": 0,
        "fuel": "gasoline",
        "transmission": "automatic",
        "city_id": CityFactory().id,
        "description": "Único dueño.",
        "photo_ids": [str(PhotoFactory(owner=seller).id)],
        "asking_price": 40_000_000,
        "price_band": "balanced",
        **overrides,
    }
