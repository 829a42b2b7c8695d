import pytest
from django.core.management import CommandError

from trato.catalog.tests.factories import VehicleModelFactory
from trato.pricing.tests.importing import (
    get_stored_prices,
    import_prices,
    write_csv,
    write_workbook,
)

FASECOLDA_HEADER = "Marca,Clase,Referencia1,Referencia2,Servicio,2015,2016,2017,2018,Cilindraje\n"
FASECOLDA_ROW = "NISSAN,AUTOMOVIL,SENTRA [7],SENSE,Particular,0,41000,0,99000,1798\n"
MINISTRY_HEADER = [
    ["MINISTERIO DE TRANSPORTE"],
    ["CLASE (2)", "MARCA (3)", "LINEA (4)", "CILINDRAJE (5)", "AÑO MODELO (7)"],
    [None, None, None, None, "2001 y Anteriores", 2016, 2025],
]
MINISTRY_ROW = ["AUTOMOVIL", "NISSAN", "SENTRA SENSE MT", 1798, 5000, 40000, 90000]


@pytest.fixture(autouse=True)
def _create_model(db):
    VehicleModelFactory(make__name="Nissan", name="Sentra", first_year=1985, last_year=2020)


def import_ministry(*paths):
    return import_prices(*paths, "--price-multiplier", "1,2", file_format="ministry")


def test_fasecolda_stores_thousands_except_zeros_and_the_newest_year(tmp_path):
    import_prices(write_csv(tmp_path, FASECOLDA_HEADER + FASECOLDA_ROW), file_format="fasecolda")

    assert get_stored_prices() == {("Nissan Sentra", 2016): 41_000_000}


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("NISSAN,AUTOMOVIL,SENTRA,TAXI,Publico,9000,0,0,0,1598", id="taxi"),
        pytest.param("NISSAN,CAMION,SENTRA,X,Particular,9000,0,0,0,1598", id="truck"),
    ],
)
def test_fasecolda_skips_a_vehicle_out_of_scope(tmp_path, row):
    path = write_csv(tmp_path, FASECOLDA_HEADER + FASECOLDA_ROW + row)

    import_prices(path, file_format="fasecolda")

    assert get_stored_prices() == {("Nissan Sentra", 2016): 41_000_000}


def test_ministry_stores_multiplied_values_within_the_models_years(tmp_path):
    import_ministry(write_workbook(tmp_path, [*MINISTRY_HEADER, MINISTRY_ROW]))

    assert get_stored_prices() == {("Nissan Sentra", 2016): 48_000_000}


def test_ministry_skips_filler_rows(tmp_path):
    filler_row = ["AUTOMOVIL", "NISSAN", "SIN LINEA", 1600, 1000, 2000, 3000]

    output = import_ministry(write_workbook(tmp_path, [*MINISTRY_HEADER, MINISTRY_ROW, filler_row]))

    assert "2 rows: 1 skipped, 0 unmatched, 1 matched" in output


def test_files_imported_together_share_one_median(tmp_path):
    second_row = ["AUTOMOVIL", "NISSAN", "SENTRA SR", 1798, None, 60000, None]

    import_ministry(
        write_workbook(tmp_path, [*MINISTRY_HEADER, MINISTRY_ROW], name="first.xlsx"),
        write_workbook(tmp_path, [*MINISTRY_HEADER, second_row], name="second.xlsx"),
    )

    assert get_stored_prices() == {("Nissan Sentra", 2016): 60_000_000}


def test_ministry_requires_a_price_multiplier(tmp_path):
    path = write_workbook(tmp_path, [*MINISTRY_HEADER, MINISTRY_ROW])

    with pytest.raises(CommandError, match="requires --price-multiplier"):
        import_prices(path, file_format="ministry")


@pytest.mark.parametrize("multiplier", ["0", "120", "nan"])
def test_implausible_price_multiplier_is_rejected(multiplier):
    with pytest.raises(CommandError, match=r"expected 0\.1 to 5"):
        import_prices("prices.csv", "--price-multiplier", multiplier)


def test_wrong_format_names_the_missing_column(tmp_path):
    path = write_workbook(tmp_path, [*MINISTRY_HEADER, MINISTRY_ROW])

    with pytest.raises(CommandError, match="has no model column"):
        import_prices(path, file_format="fasecolda")
