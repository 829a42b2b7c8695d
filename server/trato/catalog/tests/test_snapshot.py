import pytest

from trato.catalog.snapshot import get_catalog_snapshot, get_city, get_vehicle_model
from trato.catalog.tests.factories import CityFactory, VehicleModelFactory

pytestmark = pytest.mark.django_db


def test_lookup_takes_no_query(django_assert_num_queries):
    model = VehicleModelFactory()

    with django_assert_num_queries(0):
        assert get_vehicle_model(model.id).full_name == "Nissan Kicks"


def test_model_added_after_loading_is_found_at_once():
    get_catalog_snapshot()
    model = VehicleModelFactory(name="Versa")

    assert get_vehicle_model(model.id).name == "Versa"


def test_city_added_after_loading_is_found_at_once():
    get_catalog_snapshot()
    city = CityFactory(name="Leticia")

    assert get_city(city.id).name == "Leticia"


def test_new_name_shows_after_a_minute(time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    model = VehicleModelFactory(name="Kiks")
    get_catalog_snapshot()
    model.name = "Kicks"
    model.save()

    time_machine.shift(60)

    assert get_vehicle_model(model.id).name == "Kicks"
