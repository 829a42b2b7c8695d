import hashlib
from collections import Counter

import pytest
from django.db.models import F

from trato.catalog.models import City, Make, VehicleModel
from trato.catalog.names import get_make_keys, get_model_keys
from trato.catalog.starter import loader

pytestmark = pytest.mark.usefixtures("starter_catalog")


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_files_are_those_that_the_migration_shipped_with():
    """A migrated database never rereads the files. Ship a change as a new data migration."""
    paths = sorted(loader.DATA_DIRECTORY.glob("*.csv"))
    text = "".join(path.read_text(encoding="utf-8") for path in paths)

    assert hashlib.sha256(text.encode()).hexdigest() == (
        "94a7e041cad1933b2e8e053ab4b23ace0e5e5181bf398d6273c2c08849048366"
    )


def test_every_make_and_vehicle_type_has_an_other_model():
    make_types = VehicleModel.objects.values_list("make", "vehicle_type")

    assert set(make_types.filter(is_other=True)) == set(make_types)


def test_every_department_has_an_other_city():
    departments = City.objects.values_list("department")

    assert set(departments.filter(is_other=True)) == set(departments)


def test_no_name_or_alias_belongs_to_two_makes():
    assert find_duplicates(key for make in Make.objects.all() for key in get_make_keys(make)) == []


def test_no_name_or_alias_belongs_to_two_models_of_a_make():
    keys = [
        (model.make.name, model.vehicle_type, key)
        for model in VehicleModel.objects.select_related("make")
        for key in get_model_keys(model)
    ]

    assert find_duplicates(keys) == []


def test_every_motorcycle_name_includes_a_displacement():
    motorcycles = VehicleModel.objects.filter(vehicle_type="motorcycle", is_other=False)

    assert list(motorcycles.exclude(name__regex=r"\d{3}")) == []


def test_no_model_ends_before_it_starts():
    assert list(VehicleModel.objects.filter(last_year__lt=F("first_year"))) == []
