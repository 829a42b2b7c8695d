from collections.abc import Iterable
from typing import TypeVar

from trato.catalog.models import Make, VehicleModel
from trato.core.text import normalize_search_text
from trato.pricing.models import PriceReference

CatalogEntry = TypeVar("CatalogEntry", Make, VehicleModel)


def list_price_references(*, make_name: str, model_name: str, year: int) -> list[PriceReference]:
    """Return each source's row for exactly that make, model and year."""
    make = _find_by_name(Make.objects.all(), make_name)
    if make is None:
        return []
    model = _find_by_name(make.vehicle_models.filter(is_other=False), model_name)
    if model is None:
        return []
    return list(PriceReference.objects.filter(model=model, year=year).order_by("source"))


def _find_by_name(entries: Iterable[CatalogEntry], name: str) -> CatalogEntry | None:
    """Match ignoring case and accents. An entry's own name outranks another entry's alias."""
    entries_by_name = {
        **{normalize_search_text(alias): entry for entry in entries for alias in entry.aliases},
        **{normalize_search_text(entry.name): entry for entry in entries},
    }
    return entries_by_name.get(normalize_search_text(name))
