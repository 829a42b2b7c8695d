import re
from typing import Any

from rest_framework import serializers

from trato.catalog.models import VehicleType

PLATE_PATTERNS = {
    VehicleType.CAR: re.compile(r"[A-Z]{3}[0-9]{3}"),
    VehicleType.MOTORCYCLE: re.compile(r"[A-Z]{3}[0-9]{2}[A-Z]"),
}


def get_plate_vehicle_type(plate: str) -> VehicleType | None:
    """Return None when the normalized `plate` has neither format."""
    for vehicle_type, pattern in PLATE_PATTERNS.items():
        if pattern.fullmatch(plate):
            return vehicle_type
    return None


class PlateField(serializers.CharField):
    """A Colombian plate, uppercased and without spaces or hyphens."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=16, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        plate = re.sub(r"[\s-]", "", super().to_internal_value(data))
        # Uppercasing maps some non-ASCII letters to ASCII ones ("ß" to "SS").
        if not plate.isascii() or get_plate_vehicle_type(plate.upper()) is None:
            raise serializers.ValidationError(
                "plate must match ABC123 (car) or ABC12D (motorcycle).", code="invalid_plate"
            )
        return plate.upper()
