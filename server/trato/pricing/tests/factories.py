from datetime import date

import factory

from trato.catalog.tests.factories import VehicleModelFactory
from trato.pricing.models import PriceReference


class PriceReferenceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PriceReference

    model = factory.SubFactory(VehicleModelFactory)
    year = 2021
    source = "Fasecolda"
    median_price = 60_000_000
    updated_at = date(2026, 1, 1)
