import pytest

from trato.catalog.models import VehicleModel
from trato.pricing.importing.matching import ModelMatcher


@pytest.fixture
def find_name(starter_catalog):
    matcher = ModelMatcher(VehicleModel.objects.filter(is_other=False).select_related("make"))

    def find_model_name(make_name, line, **options):
        model = matcher.find_model(make_name=make_name, line=line, **options)
        return model and model.full_name

    return find_model_name


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        ("MAZDA3", "Mazda 3"),
        ("3 [3] GRAND TOURING", "Mazda 3"),
        ("323", "Mazda 323"),
        ("CX-3", "Mazda CX-3"),
        ("CX30 TOURING", "Mazda CX-30"),
        ("3 ALLEGRO N6M", "Mazda Allegro"),
        ("3ALN3M", None),
    ],
)
def test_line_matches_whole_tokens(find_name, line, expected_name):
    assert find_name("MAZDA", line) == expected_name


def test_longest_alias_wins(find_name):
    assert find_name("RENAULT", "SANDERO STEPWAY INTENS") == "Renault Stepway"


def test_drive_code_is_not_a_model_number(find_name):
    assert find_name("CHERY", "TIGGO 4X2 MT") == "Chery Tiggo"


def test_engine_size_is_not_a_model_number(find_name):
    assert find_name("CHERY", "TIGGO 2.0 MT") == "Chery Tiggo"


def test_marketing_prefix_is_ignored(find_name):
    assert find_name("KIA", "ALL NEW SPORTAGE LX") == "Kia Sportage"


def test_make_matches_by_alias(find_name):
    assert find_name("AUTECO", "BAJAJ PULSAR 200 NS") == "Bajaj Pulsar NS 200"


def test_name_inside_an_unknown_line_does_not_match(find_name):
    assert find_name("KIA", "GRAND PREGIO") is None


def test_line_that_names_two_models_does_not_match(find_name):
    assert find_name("MINI", "COOPER S ALL4 COUNTRYMAN") is None


def test_line_does_not_match_another_vehicle_type(find_name):
    assert find_name("HONDA", "CITY", vehicle_type="motorcycle") is None


@pytest.mark.parametrize(
    ("displacement", "expected_name"), [(321, "Yamaha MT-03 320"), (660, None)]
)
def test_motorcycle_matches_only_near_its_displacement(find_name, displacement, expected_name):
    assert find_name("YAMAHA", "MT 03", displacement=displacement) == expected_name
