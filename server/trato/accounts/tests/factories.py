import factory
from django.utils import timezone

from trato.accounts.models import Partner, User
from trato.catalog.tests.factories import CityFactory


class PartnerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Partner

    kind = Partner.Kind.DEALER
    name = factory.Sequence(lambda index: f"Aliado {index}")


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    phone = factory.Sequence(lambda index: f"+57310{index:07}")
    full_name = factory.Sequence(lambda index: f"Laura Gómez {index}")
    id_type = User.IdType.CC
    id_number = factory.Sequence(lambda index: f"10203{index:05}")
    city = factory.SubFactory(CityFactory)
    privacy_accepted_at = factory.LazyFunction(timezone.now)


class DealerFactory(UserFactory):
    role = User.Role.DEALER
    partner = factory.SubFactory(PartnerFactory, kind=Partner.Kind.DEALER)


class AdvisorFactory(UserFactory):
    role = User.Role.ADVISOR
    partner = factory.SubFactory(PartnerFactory, kind=Partner.Kind.LENDER)


class OperatorFactory(UserFactory):
    role = User.Role.OPERATOR
