import pytest
import time_machine

from tests.helpers import get_error
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.catalog.models import RegulatoryRate
from trato.catalog.tests.factories import MakeFactory, VehicleModelFactory

MAKES = "/operator/catalog/makes"
MODELS = "/operator/catalog/models"
RATES = "/operator/regulatory-rates"


@pytest.fixture
def client(create_client):
    with time_machine.travel("2026-06-15T12:00:00Z"):
        yield create_client(OperatorFactory())


def create_model(client, **overrides):
    body = {"vehicle_type": "car", "name": "Magnite", "first_year": 2025}
    return client.post(MODELS, {"make_id": MakeFactory().id, **body, **overrides})


def create_rate(client, **overrides):
    body = {"kind": "usuryCap", "value": 24.5, "effective_date": "2026-06-10", "source": "SFC"}
    return client.post(RATES, {**body, **overrides})


def get_results(client, path, **query):
    return client.get(path, query).json()["results"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", MAKES),
        ("post", MAKES),
        ("put", f"{MAKES}/1"),
        ("post", MODELS),
        ("put", f"{MODELS}/1"),
        ("post", RATES),
        ("put", f"{RATES}/1"),
        ("delete", f"{RATES}/1"),
    ],
)
def test_ordinary_user_is_refused(create_client, method, path):
    assert getattr(create_client(UserFactory()), method)(path).status_code == 403


def test_created_make_is_listed_with_its_aliases(client):
    make_id = client.post(MAKES, {"name": " Lynk  & Co ", "aliases": ["Lynk"]}).json()["id"]

    assert get_results(client, MAKES) == [{"id": make_id, "name": "Lynk & Co", "aliases": ["Lynk"]}]


def test_make_keeps_its_own_name_when_edited(client):
    make = MakeFactory(name="Nissan")

    response = client.put(f"{MAKES}/{make.id}", {"name": "Nissan", "aliases": ["Datsun"]})

    assert response.json()["aliases"] == ["Datsun"]


def test_make_name_in_another_spelling_is_a_duplicate(client):
    MakeFactory(name="Citroën")

    response = client.post(MAKES, {"name": "CITROEN"})

    assert get_error(response) == (400, "duplicate_catalog_name", "name")


def test_name_without_a_letter_or_digit_is_rejected(client):
    assert get_error(client.post(MAKES, {"name": "--"})) == (400, "invalid", "name")


def test_other_make_cannot_be_edited(client):
    make = MakeFactory(name="Otra marca", is_other=True)

    assert client.put(f"{MAKES}/{make.id}", {"name": "Lada"}).status_code == 404


def test_first_model_of_a_type_adds_the_other_model(client):
    create_model(client)

    models = get_results(client, "/catalog/models", make_id=MakeFactory().id)

    assert [model["name"] for model in models] == ["Magnite", "Otra línea"]


def test_operators_model_list_omits_the_other_model(client):
    model = create_model(client).json()

    assert get_results(client, MODELS, make_id=MakeFactory().id) == [model]


def test_model_edit_sets_its_last_year(client):
    model = create_model(client).json()

    response = client.put(f"{MODELS}/{model['id']}", {**model, "last_year": 2026})

    assert response.json()["last_year"] == 2026


def test_alias_that_names_another_model_is_a_duplicate(client):
    VehicleModelFactory(name="X-Trail")

    response = create_model(client, aliases=["XTRAIL"])

    assert get_error(response) == (400, "duplicate_catalog_name", "aliases")


def test_last_year_before_first_year_is_rejected(client):
    response = create_model(client, last_year=2024)

    assert get_error(response) == (400, "last_year_before_first", "last_year")


def test_usury_cap_is_public_from_the_first_day_of_its_month(client):
    create_rate(client)

    assert get_results(client, "/catalog/regulatory-rates") == [
        {"kind": "usuryCap", "value": 24.5, "effective_date": "2026-06-01", "source": "SFC"}
    ]


def test_second_usury_cap_of_a_month_is_a_duplicate(client):
    create_rate(client)

    response = create_rate(client, effective_date="2026-06-20")

    assert get_error(response) == (400, "duplicate_rate", "effective_date")


@pytest.mark.parametrize(
    ("kind", "value"), [("usuryCap", 2552), ("carTransferFee", 260.3), ("carTransferFee", 260)]
)
def test_rate_outside_the_range_of_its_kind_is_rejected(client, kind, value):
    response = create_rate(client, kind=kind, value=value)

    assert get_error(response) == (400, "rate_out_of_range", "value")


def test_rate_edit_sets_its_value(client):
    rate = create_rate(client).json()

    client.put(f"{RATES}/{rate['id']}", {**rate, "value": 25.52})

    assert get_results(client, RATES) == [{**rate, "value": 25.52}]


def test_rate_delete_removes_it(client):
    rate = create_rate(client).json()

    client.delete(f"{RATES}/{rate['id']}")

    assert not RegulatoryRate.objects.exists()
