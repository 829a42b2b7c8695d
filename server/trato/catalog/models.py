from django.contrib.postgres.fields import ArrayField
from django.db import models


class VehicleType(models.TextChoices):
    CAR = "car"
    MOTORCYCLE = "motorcycle"


class Make(models.Model):
    name = models.CharField(max_length=60, unique=True)
    aliases = ArrayField(models.CharField(max_length=60), default=list)
    is_other = models.BooleanField(default=False)


class VehicleModel(models.Model):
    """A line of a make. Each make has an `is_other` entry for lines missing from the catalog."""

    make = models.ForeignKey(Make, models.PROTECT, related_name="vehicle_models")
    name = models.CharField(max_length=60)
    vehicle_type = models.CharField(max_length=16, choices=VehicleType)
    aliases = ArrayField(models.CharField(max_length=60), default=list)
    first_year = models.PositiveSmallIntegerField()
    last_year = models.PositiveSmallIntegerField(null=True)
    is_other = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["make", "vehicle_type", "name"], name="vehicle_model_name_unique"
            ),
        )

    @property
    def full_name(self) -> str:
        return self.make.name if self.is_other else f"{self.make.name} {self.name}"


class City(models.Model):
    """A municipality. `code` is DANE's; a department's `is_other` entry has its two digits."""

    code = models.CharField(max_length=5, unique=True)
    name = models.CharField(max_length=80)
    department = models.CharField(max_length=80)
    rank = models.PositiveSmallIntegerField(null=True, help_text="Order among the main cities.")
    is_other = models.BooleanField(default=False)


class RegulatoryRate(models.Model):
    """A legal figure that the operator keeps current."""

    class Kind(models.TextChoices):
        USURY_CAP = "usuryCap", "Effective annual percentage, valid for one calendar month"
        CAR_TRANSFER_FEE = "carTransferFee", "Pesos"
        MOTORCYCLE_TRANSFER_FEE = "motorcycleTransferFee", "Pesos"
        WITHHOLDING_TAX = "withholdingTax", "Percentage of the price"

    kind = models.CharField(max_length=32, choices=Kind)
    value = models.DecimalField(max_digits=12, decimal_places=2)
    effective_date = models.DateField()
    source = models.CharField(max_length=120)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["kind", "effective_date"], name="regulatory_rate_date_unique"
            ),
        )
