import pytest

from trato.catalog.tests.factories import CityFactory, MakeFactory, VehicleModelFactory
from trato.marketplace.tests.factories import ListingFactory

CX5 = "Mazda CX-5 2021"
MAZDA_3 = "Mazda 3 2008"
PEUGEOT = "Peugeot 2008 2022"
GOL = "Volkswagen Gol 2021"
XTZ = "Yamaha XTZ 125 2023"


@pytest.fixture(autouse=True)
def _create_listings(db):
    bogota = CityFactory(code="11001", name="Bogotá")
    volkswagen = MakeFactory(name="Volkswagen", aliases=["VW"])
    motorcycle = VehicleModelFactory(
        make__name="Yamaha", name="XTZ 125", vehicle_type="motorcycle", aliases=["Enduro"]
    )
    ListingFactory(model=VehicleModelFactory(make__name="Mazda", name="CX-5"), city=bogota)
    ListingFactory(model=VehicleModelFactory(make__name="Mazda", name="3"), year=2008)
    ListingFactory(model=VehicleModelFactory(make__name="Peugeot", name="2008"), year=2022)
    ListingFactory(model=VehicleModelFactory(make=volkswagen, name="Gol"), city=bogota)
    ListingFactory(model=motorcycle, year=2023)


@pytest.mark.parametrize(
    ("text", "expected_titles"),
    [
        ("MAZDA", {CX5, MAZDA_3}),
        ("maz", {CX5, MAZDA_3}),
        ("  mazda   3 ", {MAZDA_3}),
        ("mazda3", {MAZDA_3}),
        ("cx5", {CX5}),
        ("CX 5", {CX5}),
        ("cx-5", {CX5}),
        ("xtz125", {XTZ}),
        ("vw", {GOL}),
        ("enduro", {XTZ}),
        ("bogota", {CX5, GOL}),
        ("BOGOTÁ", {CX5, GOL}),
        ("2021", {CX5, GOL}),
        ("2008", {MAZDA_3, PEUGEOT}),
        ("motos", {XTZ}),
        ("Mazda modelo 2021 en Bogotá", {CX5}),
        ("yamaha bogota", set()),
        ("azda", set()),
        ("ferrari", set()),
        ("'; DROP TABLE x; --", set()),
        ("%", {CX5, MAZDA_3, PEUGEOT, GOL, XTZ}),
    ],
)
def test_search_matches(guest_client, text, expected_titles):
    cards = guest_client.get("/listings", {"search": text}).json()["results"]

    assert {card["title"] for card in cards} == expected_titles


def test_search_does_not_match_a_plate(guest_client):
    ListingFactory(plate="QWE789")

    assert guest_client.get("/listings", {"search": "QWE789"}).json()["results"] == []
