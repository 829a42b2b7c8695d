import re

from django.db.models import Case, Exists, F, OuterRef, Q, When
from django.utils import timezone

from trato.catalog.models import City, Make, RegulatoryRate, VehicleModel
from trato.core.text import normalize_search_text

MAX_CITY_RESULT_COUNT = 50


def list_makes(*, vehicle_type: str | None = None) -> list[Make]:
    makes = Make.objects.all()
    if vehicle_type:
        makes = makes.filter(
            Exists(VehicleModel.objects.filter(make=OuterRef("id"), vehicle_type=vehicle_type))
        )
    return sorted(makes, key=_get_sort_key)


def list_vehicle_models(*, make_id: int, vehicle_type: str | None = None) -> list[VehicleModel]:
    vehicle_models = VehicleModel.objects.filter(make_id=make_id)
    if vehicle_type:
        vehicle_models = vehicle_models.filter(vehicle_type=vehicle_type)
    return sorted(vehicle_models, key=_get_sort_key)


def search_cities(*, search: str = "") -> list[City]:
    """Return the cities whose name or department holds every word of `search`.

    With no match, return each department's `is_other` entry.
    """
    words = re.findall(r"\w+", normalize_search_text(search))
    cities = City.objects.filter(
        *(
            Q(name__unaccent__icontains=word) | Q(department__unaccent__icontains=word)
            for word in words
        )
    ).order_by(
        "is_other",
        Case(When(name__unaccent__istartswith=" ".join(words), then=0), default=1),
        F("rank").asc(nulls_last=True),
        "name",
        "department",
    )
    return list(
        cities[:MAX_CITY_RESULT_COUNT] or City.objects.filter(is_other=True).order_by("department")
    )


def list_current_rates() -> list[RegulatoryRate]:
    """Return the newest rate of each kind in force today. A usury cap ends with its month."""
    today = timezone.localdate()
    return list(
        RegulatoryRate.objects.filter(effective_date__lte=today)
        .exclude(kind=RegulatoryRate.Kind.USURY_CAP, effective_date__lt=today.replace(day=1))
        .order_by("kind", "-effective_date")
        .distinct("kind")
    )


def _get_sort_key(entry: Make | VehicleModel) -> tuple[bool, str]:
    """Sort by name with numbers by value (CX-5 before CX-30), and `is_other` last."""
    name = normalize_search_text(entry.name)
    return entry.is_other, re.sub(r"\d+", lambda number: number[0].zfill(8), name)
