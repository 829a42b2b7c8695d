"""Turns search text into conditions on the listing table's indexed columns.

The text is matched against the catalog, whose size does not depend on the number of listings.
"""

import re
from dataclasses import dataclass
from functools import lru_cache

from django.db.models import Q

from trato.catalog.models import VehicleType
from trato.catalog.snapshot import CatalogSnapshot, get_catalog_snapshot
from trato.core.text import normalize_search_text

STOP_WORDS = frozenset({"de", "del", "el", "en", "la", "marca", "modelo", "in"})
VEHICLE_TYPE_BY_WORD = {
    **dict.fromkeys(["carro", "carros", "car", "cars"], VehicleType.CAR),
    **dict.fromkeys(["moto", "motos", "motorcycle", "motorcycles"], VehicleType.MOTORCYCLE),
}
WORD_PATTERN = re.compile(r"[^\W_]+")
NAME_PART_PATTERN = re.compile(r"[^\W\d_]+|\d+")
YEAR_PATTERN = re.compile(r"(19|20)[0-9]{2}")


@dataclass(frozen=True)
class SearchCatalog:
    model_terms: dict[int, str]
    city_terms: dict[int, str]
    make_by_model: dict[int, int]


@lru_cache(maxsize=1)
def _build_search_catalog(snapshot: CatalogSnapshot) -> SearchCatalog:
    models = snapshot.vehicle_models.values()
    cities = [city for city in snapshot.cities.values() if not city.is_other]
    return SearchCatalog(
        model_terms={
            model.id: _build_terms(model.full_name, *model.make.aliases, *model.aliases)
            for model in models
        },
        city_terms={city.id: _build_terms(city.name) for city in cities},
        make_by_model={model.id: model.make_id for model in models},
    )


def build_search_condition(text: str) -> Q:
    """Every word of `text` must start a word of the make, model or city, or be the year."""
    words = set(WORD_PATTERN.findall(normalize_search_text(text))) - STOP_WORDS
    if not words:
        return Q()
    catalog = _build_search_catalog(get_catalog_snapshot())

    condition = Q()
    # Words that match only models are intersected here. As separate conditions, PostgreSQL
    # would take "toyota" and "hilux" for independent and misjudge the row count.
    required_model_ids = set(catalog.model_terms)
    for word in words:
        model_ids = _find_matches(word, catalog.model_terms)
        if other_condition := _build_non_model_condition(word, catalog.city_terms):
            condition &= other_condition | Q(model_id__in=model_ids)
        else:
            required_model_ids &= model_ids
    return condition & _build_model_condition(required_model_ids, catalog.make_by_model)


def _build_non_model_condition(word: str, city_terms: dict[int, str]) -> Q:
    if word in VEHICLE_TYPE_BY_WORD:
        return Q(vehicle_type=VEHICLE_TYPE_BY_WORD[word])
    if YEAR_PATTERN.fullmatch(word):
        return Q(year=int(word))
    city_ids = _find_matches(word, city_terms)
    return Q(city_id__in=city_ids) if city_ids else Q()


def _build_model_condition(model_ids: set[int], make_by_model: dict[int, int]) -> Q:
    """Name the makes too: a make's index is already in the page's order."""
    if len(model_ids) == len(make_by_model):
        return Q()
    make_ids = {make_by_model[model_id] for model_id in model_ids}
    make_model_count = sum(make_id in make_ids for make_id in make_by_model.values())
    if make_model_count == len(model_ids):
        return Q(make_id__in=make_ids)
    return Q(make_id__in=make_ids, model_id__in=model_ids)


def _find_matches(word: str, terms_by_id: dict[int, str]) -> set[int]:
    term_prefix = f" {word}"
    return {row_id for row_id, terms in terms_by_id.items() if term_prefix in terms}


def _build_terms(*names: str) -> str:
    """Join each name from each of its parts on: "Mazda CX-5" gives " mazdacx5 cx5 5"."""
    terms = []
    for name in names:
        parts = NAME_PART_PATTERN.findall(normalize_search_text(name))
        terms += [" " + "".join(parts[index:]) for index in range(len(parts))]
    return "".join(terms)
