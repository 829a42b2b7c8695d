import pytest
import time_machine

from tests.helpers import get_error
from trato.catalog.models import Make, RegulatoryRate

pytestmark = pytest.mark.usefixtures("starter_catalog")


def get_names(client, path, **query):
    return [row["name"] for row in client.get(path, query).json()["results"]]


def get_rate_values(client):
    rates = client.get("/catalog/regulatory-rates").json()["results"]
    return {rate["kind"]: rate["value"] for rate in rates}


def test_makes_end_with_the_other_make(guest_client):
    assert get_names(guest_client, "/catalog/makes")[-2:] == ["Zotye", "Otra marca"]


def test_makes_filter_by_vehicle_type(guest_client):
    names = get_names(guest_client, "/catalog/makes", vehicle_type="motorcycle")

    assert {"Yamaha", "Honda", "Otra marca"} <= set(names)
    assert "Renault" not in names


def test_models_sort_numbers_by_value_and_end_with_the_other_model(guest_client):
    names = get_names(guest_client, "/catalog/models", make_id=Make.objects.get(name="Mazda").id)

    assert names[:5] == ["2", "3", "5", "6", "121"]
    assert names[-1] == "Otra línea"


def test_models_filter_by_vehicle_type(guest_client):
    honda = Make.objects.get(name="Honda")

    names = get_names(guest_client, "/catalog/models", make_id=honda.id, vehicle_type="car")

    assert "HR-V" in names
    assert "CB 125F" not in names


def test_models_require_a_make(guest_client):
    assert get_error(guest_client.get("/catalog/models")) == (400, "required", "make_id")


def test_cities_start_with_the_main_ones(guest_client):
    assert get_names(guest_client, "/catalog/cities")[:3] == ["Bogotá", "Medellín", "Cali"]


def test_cities_are_capped_at_50(guest_client):
    assert len(get_names(guest_client, "/catalog/cities")) == 50


@pytest.mark.parametrize("search", ["itagui", "ITAGÜÍ", " Itagüí, Antioquia "])
def test_city_search_ignores_case_accents_and_punctuation(guest_client, search):
    assert get_names(guest_client, "/catalog/cities", search=search) == ["Itagüí"]


def test_city_search_puts_a_name_match_before_a_department_match(guest_client):
    assert get_names(guest_client, "/catalog/cities", search="santander")[:2] == [
        "Santander de Quilichao",
        "Bucaramanga",
    ]


def test_city_search_by_department_ends_with_its_other_entry(guest_client):
    names = get_names(guest_client, "/catalog/cities", search="choco")

    assert names == ["Quibdó", "Istmina", "Otro municipio"]


def test_city_search_without_a_match_offers_each_departments_other_entry(guest_client):
    assert get_names(guest_client, "/catalog/cities", search="Macondo") == ["Otro municipio"] * 33


def test_city_search_rejects_a_nul_byte(guest_client):
    assert guest_client.get("/catalog/cities", {"search": "a\0"}).status_code == 400


@time_machine.travel("2026-04-01T04:59:00Z")
def test_rates_include_the_usury_cap_until_its_month_ends_in_bogota(guest_client):
    assert get_rate_values(guest_client) == {
        "carTransferFee": 260_300,
        "motorcycleTransferFee": 145_400,
        "usuryCap": 25.52,
        "withholdingTax": 1,
    }


@time_machine.travel("2026-04-01T05:00:00Z")
def test_rates_omit_the_usury_cap_after_its_month(guest_client):
    assert "usuryCap" not in get_rate_values(guest_client)


@pytest.mark.parametrize(
    ("now", "expected_fee"), [("2026-12-31T12:00:00Z", 260_300), ("2027-01-01T12:00:00Z", 280_000)]
)
def test_new_rate_applies_from_its_effective_date(guest_client, now, expected_fee):
    RegulatoryRate.objects.create(kind="carTransferFee", value=280_000, effective_date="2027-01-01")

    with time_machine.travel(now):
        assert get_rate_values(guest_client)["carTransferFee"] == expected_fee
