"""Turns trims into one median price per catalog model and year, and stores them."""

import statistics
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.utils import timezone

from trato.catalog.importing.command import UpsertCounts
from trato.catalog.importing.numbers import round_half_up
from trato.catalog.models import VehicleModel
from trato.pricing.importing.formats import Trim
from trato.pricing.importing.matching import ModelMatcher
from trato.pricing.models import PriceReference

BATCH_SIZE = 2_000


@dataclass(frozen=True)
class TrimMatch:
    trim: Trim
    model: VehicleModel | None
    # The trim's prices within the model's years.
    prices_by_year: dict[int, int]


def match_trims(trims: Iterable[Trim]) -> list[TrimMatch]:
    matcher = ModelMatcher(VehicleModel.objects.filter(is_other=False).select_related("make"))
    matches = []
    for trim in trims:
        model = matcher.find_model(
            make_name=trim.make_name,
            line=trim.line,
            vehicle_type=trim.vehicle_type,
            displacement=trim.displacement,
        )
        prices_by_year = {
            year: price
            for year, price in trim.prices_by_year.items()
            if model and model.first_year <= year <= (model.last_year or year)
        }
        matches.append(TrimMatch(trim, model, prices_by_year))
    return matches


def calculate_median_prices(
    matches: Sequence[TrimMatch], *, price_multiplier: Decimal
) -> dict[tuple[int, int], int]:
    """Return pesos by (model id, year)."""
    prices: dict[tuple[int, int], list[Decimal]] = defaultdict(list)
    for match in matches:
        if match.model is not None:
            for year, price in match.prices_by_year.items():
                prices[match.model.id, year].append(price * price_multiplier)
    return {key: round_half_up(statistics.median(values)) for key, values in prices.items()}


def save_median_prices(median_prices: dict[tuple[int, int], int], *, source: str) -> UpsertCounts:
    """Upsert the source's references. An unchanged price keeps its `updated_at`."""
    stored_prices = {
        (reference.model_id, reference.year): reference.median_price
        for reference in PriceReference.objects.filter(source=source)
    }
    today = timezone.localdate()
    changed_references = [
        PriceReference(
            model_id=model_id, year=year, source=source, median_price=price, updated_at=today
        )
        for (model_id, year), price in median_prices.items()
        if stored_prices.get((model_id, year)) != price
    ]
    PriceReference.objects.bulk_create(
        changed_references,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["model", "year", "source"],
        update_fields=["median_price", "updated_at"],
    )
    created_count = len(median_prices.keys() - stored_prices.keys())
    return UpsertCounts(
        created=created_count,
        updated=len(changed_references) - created_count,
        unchanged=len(median_prices) - len(changed_references),
    )
