import factory

from trato.accounts.models import Partner
from trato.accounts.tests.factories import UserFactory
from trato.catalog.tests.factories import CityFactory
from trato.marketplace.tests.factories import ListingFactory
from trato.moderation.models import PartnerApplication, Report


class PartnerApplicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PartnerApplication

    applicant = factory.SubFactory(UserFactory)
    kind = Partner.Kind.DEALER
    company_name = "Autos del Valle"
    tax_id = "9001234568"
    city = factory.SubFactory(CityFactory)


class ReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Report

    listing = factory.SubFactory(ListingFactory)
    reporter = factory.SubFactory(UserFactory)
    category = Report.Category.FRAUD
    details = "Pide un anticipo."
