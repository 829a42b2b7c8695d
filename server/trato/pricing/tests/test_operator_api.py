import pytest
import time_machine

from tests.helpers import get_error
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.catalog.tests.factories import VehicleModelFactory
from trato.pricing.models import PriceReference

PATH = "/operator/price-references"


@pytest.fixture
def client(create_client):
    return create_client(OperatorFactory())


def create_reference(client, **overrides):
    body = {"year": 2020, "source": "Revista Motor", "median_price": 60_000_000}
    return client.post(PATH, {"model_id": VehicleModelFactory().id, **body, **overrides})


def test_list_has_the_models_references_with_the_newest_year_first(client):
    create_reference(client, year=2019)
    create_reference(client, year=2021)
    create_reference(client, model_id=VehicleModelFactory(name="Versa").id)

    response = client.get(PATH, {"model_id": VehicleModelFactory().id})

    assert [row["year"] for row in response.json()["results"]] == [2021, 2019]


def test_update_sets_the_price_and_todays_date(client):
    reference = create_reference(client).json()

    with time_machine.travel("2026-06-01T12:00:00Z"):
        response = client.put(f"{PATH}/{reference['id']}", {**reference, "median_price": 7_000_000})

    assert response.json() == {**reference, "median_price": 7_000_000, "updated_at": "2026-06-01"}


def test_delete_removes_the_reference(client):
    reference = create_reference(client).json()

    client.delete(f"{PATH}/{reference['id']}")

    assert not PriceReference.objects.exists()


def test_source_has_one_price_per_year_in_any_spelling(client):
    create_reference(client)

    response = create_reference(client, source="REVISTA MOTOR")

    assert get_error(response) == (400, "duplicate_price_reference", "source")


def test_year_before_the_model_is_rejected(client):
    assert get_error(create_reference(client, year=2015)) == (400, "year_outside_model", "year")


def test_price_in_thousands_is_rejected(client):
    response = create_reference(client, median_price=60_000)

    assert get_error(response) == (400, "min_value", "median_price")


def test_other_model_takes_no_price(client):
    other_model = VehicleModelFactory(name="Otra línea", is_other=True)

    response = create_reference(client, model_id=other_model.id)

    assert get_error(response) == (400, "does_not_exist", "model_id")


def test_ordinary_user_cannot_create_a_reference(create_client):
    assert create_reference(create_client(UserFactory())).status_code == 403
