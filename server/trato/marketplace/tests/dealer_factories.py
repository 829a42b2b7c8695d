from datetime import timedelta

import factory
from django.utils import timezone

from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.marketplace.models import Consignment, DealerOffer, Inquiry
from trato.marketplace.tests.factories import ListingFactory


class EligibleListingFactory(ListingFactory):
    published_at = factory.LazyFunction(lambda: timezone.now() - timedelta(days=60))


class OptedInListingFactory(EligibleListingFactory):
    dealer_offers_enabled = True


class DealerOfferFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DealerOffer

    listing = factory.SubFactory(OptedInListingFactory)
    author = factory.SubFactory(DealerFactory)
    partner = factory.SelfAttribute("author.partner")
    amount = 35_000_000
    valid_until = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=7))


class ConsignmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Consignment

    listing = factory.SubFactory(ListingFactory)


class ApprovedConsignmentFactory(ConsignmentFactory):
    listing = factory.SubFactory(ListingFactory, is_in_showroom=True)
    status = Consignment.Status.APPROVED
    showroom_position = factory.Sequence(int)


class InquiryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Inquiry

    listing = factory.LazyFunction(lambda: ApprovedConsignmentFactory().listing)
    author = factory.SubFactory(UserFactory)
    message = "¿Puedo verlo el sábado?"
