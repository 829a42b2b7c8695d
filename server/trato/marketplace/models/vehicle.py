from django.db import models

from trato.catalog.models import City, Make, VehicleModel, VehicleType
from trato.catalog.snapshot import get_city, get_vehicle_model


def format_vehicle_title(model_id: int, year: int) -> str:
    return f"{get_vehicle_model(model_id).full_name} {year}"


class Vehicle(models.Model):
    """The vehicle's columns. They live in the listing's table, so one index filters and sorts."""

    class Fuel(models.TextChoices):
        GASOLINE = "gasoline"
        DIESEL = "diesel"
        GAS = "gas"
        HYBRID = "hybrid"
        ELECTRIC = "electric"

    class Transmission(models.TextChoices):
        MANUAL = "manual"
        AUTOMATIC = "automatic"

    plate = models.CharField(max_length=6)
    model = models.ForeignKey(VehicleModel, models.PROTECT, db_index=False)
    make = models.ForeignKey(Make, models.PROTECT, db_index=False, help_text="From model.")
    vehicle_type = models.CharField(max_length=16, choices=VehicleType, help_text="From model.")
    year = models.PositiveSmallIntegerField()
    km = models.PositiveIntegerField()
    owner_count = models.PositiveSmallIntegerField()
    accident_count = models.PositiveSmallIntegerField()
    fuel = models.CharField(max_length=16, choices=Fuel)
    transmission = models.CharField(max_length=16, choices=Transmission)
    city = models.ForeignKey(City, models.PROTECT, db_index=False)
    description = models.TextField(blank=True)

    class Meta:
        abstract = True

    @property
    def title(self) -> str:
        return format_vehicle_title(self.model_id, self.year)

    @property
    def catalog_model(self) -> VehicleModel:
        """`model` with its make, read with no query."""
        return get_vehicle_model(self.model_id)

    @property
    def catalog_city(self) -> City:
        """`city`, read with no query."""
        return get_city(self.city_id)

    @property
    def city_name(self) -> str:
        return self.catalog_city.name


class LegalDeclaration(models.Model):
    """The seller's own statement. Null means undeclared."""

    has_lien = models.BooleanField(null=True)
    has_unpaid_fines = models.BooleanField(null=True)
    has_unpaid_taxes = models.BooleanField(null=True)
    soat_expires_on = models.DateField(null=True)
    roadworthiness_expires_on = models.DateField(null=True)

    class Meta:
        abstract = True


LEGAL_DECLARATION_FIELD_NAMES = tuple(field.name for field in LegalDeclaration._meta.fields)
