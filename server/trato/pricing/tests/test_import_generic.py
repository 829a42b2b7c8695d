from datetime import date

import pytest
import time_machine
from django.core.management import CommandError

from trato.catalog.tests.factories import VehicleModelFactory
from trato.pricing.models import PriceReference
from trato.pricing.tests.importing import (
    get_stored_prices,
    import_prices,
    write_csv,
    write_workbook,
)

HEADER = "make,model,year,price\n"
CLEAN_FILE = HEADER + "Nissan,Kicks,2020,45000000\n"
EXPECTED_PRICES = {("Nissan Kicks", 2020): 45_000_000}


@pytest.fixture(autouse=True)
def _create_model(db):
    VehicleModelFactory(make__name="Nissan", name="Kicks", first_year=2016)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_FILE, id="clean"),
        pytest.param(
            "\ufeffPrecios de enero;;;\r\n;;;\r\nMARCA;Línea;AÑO;precio\r\n\r\n"
            "NISSAN;kicks;2020; $ 45.000.000 \r\n;;;\r\n",
            id="colombian_excel",
        ),
        pytest.param("Marca;Modelo;Año;Valor\nNissan;Kicks;2020;45000000", id="modelo_as_model"),
        pytest.param("Marca;Línea;Modelo;Valor\nNissan;Kicks;2020;45000000", id="modelo_as_year"),
        pytest.param("price\tyear\tmodel\tmake\n45000000\t2020\tKicks\tNissan", id="tabs"),
        pytest.param(CLEAN_FILE + CLEAN_FILE, id="repeated_header"),
    ],
)
def test_file_layout_gives_the_same_prices(tmp_path, text):
    import_prices(write_csv(tmp_path, text))

    assert get_stored_prices() == EXPECTED_PRICES


@pytest.mark.parametrize(
    "price",
    ["45.000.000", "45'000.000", "45,000,000", "45.000.000,00", "COP 45 000 000", "44999999.5"],
)
def test_price_spelling_gives_the_same_price(tmp_path, price):
    import_prices(write_csv(tmp_path, f'{HEADER}Nissan,Kicks,2020,"{price}"'))

    assert get_stored_prices() == EXPECTED_PRICES


def test_workbook_gives_the_same_prices(tmp_path):
    rows = [["Precios"], ["Marca", "Línea", "Año", "Precio"], ["Nissan", "Kicks", 2020, 45e6]]

    import_prices(write_workbook(tmp_path, rows))

    assert get_stored_prices() == EXPECTED_PRICES


def test_encoding_option_reads_a_windows_file(tmp_path):
    text = "Marca;Línea;Año;Precio\nNissan;Kicks;2020;45000000"

    import_prices(write_csv(tmp_path, text, encoding="cp1252"), "--encoding", "cp1252")

    assert get_stored_prices() == EXPECTED_PRICES


def test_trims_of_a_model_store_their_median(tmp_path):
    trims = "Nissan,Kicks Sense,2020,40000000\nNissan,Kicks Exclusive,2020,70000000\n"

    import_prices(write_csv(tmp_path, CLEAN_FILE + trims))

    assert get_stored_prices() == EXPECTED_PRICES


def test_report_lists_unmatched_models(tmp_path):
    rows = "Nissan,Sunny GL,1995,9000000\nNissan,Kicks,2010,9000000"

    output = import_prices(write_csv(tmp_path, CLEAN_FILE + rows))

    assert output.splitlines() == [
        "3 rows: 0 skipped, 2 unmatched, 1 matched (33.3% of the rest).",
        "Unmatched models with the most rows:",
        "     1  Nissan Sunny",
        "     1  Nissan Kicks, outside its years 2016-",
        "1 created, 0 updated, 0 unchanged.",
    ]


def test_second_import_keeps_the_update_date(tmp_path):
    path = write_csv(tmp_path, CLEAN_FILE)
    with time_machine.travel("2026-06-01T12:00:00Z"):
        import_prices(path)

    import_prices(path)

    assert PriceReference.objects.get().updated_at == date(2026, 6, 1)


def test_import_updates_the_same_source_in_any_spelling(tmp_path):
    import_prices(write_csv(tmp_path, f"{HEADER}Nissan,Kicks,2020,50000000"), source="Guía")

    import_prices(write_csv(tmp_path, CLEAN_FILE), source="GUIA")

    assert list(PriceReference.objects.values_list("source", "median_price")) == [
        ("Guía", 45_000_000)
    ]


def test_dry_run_saves_nothing(tmp_path):
    import_prices(write_csv(tmp_path, CLEAN_FILE), "--dry-run")

    assert get_stored_prices() == {}


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (f"{CLEAN_FILE}Nissan,Kicks,2021,45.000", "row 3: price '45.000' reads as 45000"),
        (f"{CLEAN_FILE}Nissan,Kicks,2021,4.5E+07", "row 3: price .* is not a number"),
        (f'{CLEAN_FILE}Nissan,Kicks,2021,"45.000,000"', "row 3: price .* is not a number"),
        (f"{CLEAN_FILE}Nissan,Kicks,2021,45,000,000", "row 3: more cells than the header"),
        (f"{CLEAN_FILE}\nNissan,Kicks,21,45000000", "row 4: year '21' reads as 21"),
        (f"{CLEAN_FILE}Nissan,,2021,45000000", "row 3: model is empty"),
        (f'{CLEAN_FILE}Nissan,"Kicks,2021,45000000', "row 3: unexpected end of data"),
        ("marca,modelo,precio\nNissan,Kicks,45000000", "has no year column"),
        ("make,model,year,precio,valor\n", "more than one price column: precio, valor"),
        (f"{HEADER}Lada,Niva,1995,9000000", "No row matches a catalog model"),
        (HEADER, "has no rows below its header"),
        ("", "is empty"),
    ],
)
def test_ambiguous_file_names_its_cause_and_saves_nothing(tmp_path, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_prices(write_csv(tmp_path, text))

    assert get_stored_prices() == {}


def test_file_in_another_encoding_names_the_option(tmp_path):
    with pytest.raises(CommandError, match="--encoding cp1252"):
        import_prices(write_csv(tmp_path, "Marca;Línea", encoding="cp1252"))


def test_text_file_named_xlsx_is_rejected(tmp_path):
    with pytest.raises(CommandError, match="is not an XLSX workbook"):
        import_prices(write_csv(tmp_path, CLEAN_FILE, name="prices.xlsx"))


def test_missing_file_is_rejected(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        import_prices(tmp_path / "missing.csv")
