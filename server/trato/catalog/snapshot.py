"""Each process's copy of the vehicle models and cities, so that no listing query joins them.

A lookup finds a new id at once. A changed name shows within `MAX_AGE_SECONDS`.
"""

import time
from dataclasses import dataclass
from functools import cache

from trato.catalog.models import City, VehicleModel

MAX_AGE_SECONDS = 60


@dataclass(frozen=True, eq=False)
class CatalogSnapshot:
    """The instances are shared by every thread, and must not be modified."""

    vehicle_models: dict[int, VehicleModel]
    cities: dict[int, City]
    expires_at: float


def get_catalog_snapshot() -> CatalogSnapshot:
    snapshot = _load_snapshot()
    return snapshot if time.time() < snapshot.expires_at else _reload_snapshot()


def get_vehicle_model(model_id: int) -> VehicleModel:
    model = get_catalog_snapshot().vehicle_models.get(model_id)
    return model or _reload_snapshot().vehicle_models[model_id]


def get_city(city_id: int) -> City:
    return get_catalog_snapshot().cities.get(city_id) or _reload_snapshot().cities[city_id]


def clear_catalog_snapshot() -> None:
    _load_snapshot.cache_clear()


def _reload_snapshot() -> CatalogSnapshot:
    clear_catalog_snapshot()
    return _load_snapshot()


@cache
def _load_snapshot() -> CatalogSnapshot:
    return CatalogSnapshot(
        vehicle_models=VehicleModel.objects.select_related("make").in_bulk(),
        cities=City.objects.in_bulk(),
        expires_at=time.time() + MAX_AGE_SECONDS,
    )
