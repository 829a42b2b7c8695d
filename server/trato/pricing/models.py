from django.db import models

from trato.catalog.models import VehicleModel
from trato.core.models import BaseModel

MAX_SOURCE_LENGTH = 80
# A lower price was typed in thousands or in dollars.
MIN_REFERENCE_PRICE = 500_000


class PriceReference(BaseModel):
    """One source's median price for one model and year."""

    model = models.ForeignKey(VehicleModel, models.CASCADE, db_index=False)
    year = models.PositiveSmallIntegerField()
    source = models.CharField(max_length=MAX_SOURCE_LENGTH)
    median_price = models.PositiveBigIntegerField()
    updated_at = models.DateField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["model", "year", "source"], name="price_reference_source_unique"
            ),
        )
