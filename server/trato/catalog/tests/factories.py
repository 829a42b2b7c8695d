import factory

from trato.catalog.models import City, Make, VehicleModel, VehicleType


class MakeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Make
        django_get_or_create = ("name",)

    name = "Nissan"


class VehicleModelFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VehicleModel
        django_get_or_create = ("make", "name", "vehicle_type")

    make = factory.SubFactory(MakeFactory)
    name = "Kicks"
    vehicle_type = VehicleType.CAR
    first_year = 2016


class CityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = City
        django_get_or_create = ("code",)

    code = "05001"
    name = "Medellín"
    department = "Antioquia"
