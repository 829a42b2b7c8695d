"""The operator's changes to the catalog. Each function creates or updates the row it is given."""

from datetime import date
from decimal import Decimal

from django.db import IntegrityError, transaction

from trato.catalog.constants import MIN_YEAR, OTHER_MODEL_NAME
from trato.catalog.models import Make, RegulatoryRate, VehicleModel
from trato.catalog.names import get_make_keys, get_model_keys, get_name_key
from trato.core.errors import InvalidFieldError


@transaction.atomic
def save_make(*, make: Make, name: str, aliases: list[str]) -> Make:
    make.name = name
    make.aliases = aliases
    # Locking every make, in id order, serializes simultaneous duplicate checks.
    list(Make.objects.select_for_update(no_key=True).order_by("id").values_list("id"))
    for other_make in Make.objects.exclude(id=make.id):
        if shared_keys := get_make_keys(make) & get_make_keys(other_make):
            raise _build_duplicate_error(name, shared_keys, other_make.name)
    make.save()
    return make


@transaction.atomic
def save_vehicle_model(
    *, model: VehicleModel, name: str, aliases: list[str], first_year: int, last_year: int | None
) -> VehicleModel:
    """Also give the make its `is_other` entry for the model's vehicle type."""
    model.name = name
    model.aliases = aliases
    model.first_year = first_year
    model.last_year = last_year
    make = Make.objects.select_for_update(no_key=True).get(id=model.make_id)
    siblings = make.vehicle_models.filter(vehicle_type=model.vehicle_type)
    siblings.get_or_create(
        is_other=True,
        defaults={
            "make": make,
            "vehicle_type": model.vehicle_type,
            "name": OTHER_MODEL_NAME,
            "first_year": MIN_YEAR,
        },
    )
    for sibling in siblings.exclude(id=model.id):
        if shared_keys := get_model_keys(model) & get_model_keys(sibling):
            raise _build_duplicate_error(name, shared_keys, sibling.name)
    model.save()
    return model


def save_rate(
    *, rate: RegulatoryRate, kind: str, value: Decimal, effective_date: date, source: str
) -> RegulatoryRate:
    is_monthly = kind == RegulatoryRate.Kind.USURY_CAP
    rate.kind = kind
    rate.value = value
    rate.effective_date = effective_date.replace(day=1) if is_monthly else effective_date
    rate.source = source
    try:
        with transaction.atomic():
            rate.save()
    except IntegrityError:
        raise InvalidFieldError(
            field="effective_date",
            code="duplicate_rate",
            detail="A rate of this kind already starts on effective_date.",
        ) from None
    return rate


def _build_duplicate_error(name: str, shared_keys: set[str], owner_name: str) -> InvalidFieldError:
    field = "name" if any(map(get_name_key(name).endswith, shared_keys)) else "aliases"
    return InvalidFieldError(
        field=field, code="duplicate_catalog_name", detail=f"{field} already names {owner_name}."
    )
