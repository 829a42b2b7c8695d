from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from trato.catalog.models import City

pytestmark = pytest.mark.usefixtures("starter_catalog")

HEADER = "Codigo Departamento,Codigo Municipio,Nombre Departamento,Nombre Municipio\n"


@pytest.fixture
def import_cities(tmp_path):
    def run_import(rows, *options):
        path = tmp_path / "divipola.csv"
        path.write_text(HEADER + rows, encoding="utf-8")
        output = StringIO()
        call_command("import_cities", path, *options, stdout=output, stderr=StringIO())
        return output.getvalue()

    return run_import


def test_import_adds_a_city_with_its_name_in_title_case(import_cities):
    import_cities("05,05658,ANTIOQUIA,SAN JOSÉ DE LA MONTAÑA")

    city = City.objects.get(code="05658")
    assert (city.name, city.department) == ("San José de la Montaña", "Antioquia")


def test_import_keeps_the_common_name_of_a_main_city(import_cities):
    import_cities('11,11001,"BOGOTÁ. D.C.","BOGOTÁ. D.C."')

    assert City.objects.get(code="11001").name == "Bogotá"


def test_import_renames_a_city_that_an_earlier_import_added(import_cities):
    import_cities("19,19760,CAUCA,SOTARA")

    import_cities("19,19760,CAUCA,SOTARÁ PAISPAMBA")

    assert City.objects.get(code="19760").name == "Sotará Paispamba"


def test_import_restores_a_codes_leading_zero(import_cities):
    import_cities("5,5002,ANTIOQUIA,ABEJORRAL")

    assert City.objects.get(name="Abejorral").code == "05002"


def test_second_import_changes_nothing(import_cities):
    import_cities("05,05002,ANTIOQUIA,ABEJORRAL")

    assert import_cities("05,05002,ANTIOQUIA,ABEJORRAL") == "0 created, 0 updated, 1 unchanged.\n"


def test_dry_run_saves_nothing(import_cities):
    import_cities("05,05002,ANTIOQUIA,ABEJORRAL", "--dry-run")

    assert not City.objects.filter(code="05002").exists()


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("04,04001,NINGUNO,MACONDO", "row 3: code 04001 does not start with a department's code"),
        ("05,004,ANTIOQUIA,ABRIAQUÍ", "row 3: code '004' reads as 4"),
        ("05,05004,ANTIOQUIA,", "row 3: name '' is not a place name"),
        ("05,05004,ANTIOQUIA,<b>ABRIAQUÍ</b>", "row 3: name '<b>ABRIAQUÍ</b>' is not a place name"),
        ("05,05002,ANTIOQUIA,ABRIAQUÍ", "row 3: code 05002 is already used by Abejorral"),
    ],
)
def test_invalid_row_is_reported_by_number(import_cities, row, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_cities(f"05,05002,ANTIOQUIA,ABEJORRAL\n{row}")
