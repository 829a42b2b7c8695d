"""Readers of the three price file layouts. Each returns one trim per usable row."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from pathlib import Path

from trato.catalog.constants import MIN_YEAR
from trato.catalog.importing.numbers import parse_integer
from trato.catalog.importing.tables import (
    Column,
    ImportFileError,
    InvalidRowError,
    Row,
    read_table,
)
from trato.catalog.models import VehicleType
from trato.catalog.vehicle_limits import get_max_year
from trato.core.fields import MAX_MONEY_AMOUNT
from trato.core.text import normalize_search_text
from trato.pricing.models import MIN_REFERENCE_PRICE

PESOS_PER_GUIDE_UNIT = 1_000

# In Colombia "modelo" is the year when a "línea" column exists, and the model otherwise.
GENERIC_COLUMNS = {
    "make": Column(("make", "marca")),
    "model": Column(("model", "linea", "referencia"), fallback_header="modelo"),
    "year": Column(("year", "ano", "anio", "ano modelo"), fallback_header="modelo"),
    "price": Column(("price", "precio", "valor")),
}
MINISTRY_COLUMNS = {
    "class": Column(("clase",)),
    "make": Column(("marca",)),
    "model": Column(("linea",)),
    "displacement": Column(("cilindraje",)),
}
FASECOLDA_COLUMNS = {
    **MINISTRY_COLUMNS,
    "model": Column(("referencia1", "referencia 1")),
    "trim": Column(("referencia2", "referencia 2")),
    "service": Column(("servicio",)),
}

# Trucks, buses, quads and three-wheelers are not sold on Trato.
VEHICLE_TYPES_BY_CLASS = {
    "automovil": VehicleType.CAR,
    "camioneta pasaj.": VehicleType.CAR,
    "camioneta repar": VehicleType.CAR,
    "camionetas y camperos": VehicleType.CAR,
    "campero": VehicleType.CAR,
    "doblecabina": VehicleType.CAR,
    "pickup doble cab": VehicleType.CAR,
    "pickup sencilla": VehicleType.CAR,
    "motocicleta": VehicleType.MOTORCYCLE,
}
MINISTRY_FILLER_PREFIXES = ("sin linea", "lineas y cilindrajes")


@dataclass(frozen=True)
class Trim:
    make_name: str
    line: str
    prices_by_year: dict[int, int]
    vehicle_type: str | None = None
    displacement: int | None = None


# One entry per data row; None for a row that is out of scope.
TrimRows = Sequence[Trim | None]


def read_generic_file(path: Path, encoding: str) -> TrimRows:
    return read_table(path, columns=GENERIC_COLUMNS, encoding=encoding).parse_rows(
        _parse_generic_row
    )


def read_fasecolda_file(path: Path, encoding: str) -> TrimRows:
    table = read_table(path, columns=FASECOLDA_COLUMNS, encoding=encoding)
    year_indexes = _find_year_indexes(table.header, file_name=table.file_name)
    # The newest year is filled even for discontinued models, and is not a market price.
    del year_indexes[max(year_indexes)]

    def parse_row(row: Row) -> Trim | None:
        if normalize_search_text(row["service"]) == "publico":
            return None
        return _parse_guide_row(row, f"{row['model']} {row['trim']}", year_indexes)

    return table.parse_rows(parse_row)


def read_ministry_file(path: Path, encoding: str) -> TrimRows:
    table = read_table(path, columns=MINISTRY_COLUMNS, encoding=encoding)
    year_row, *data_rows = table.rows
    year_indexes = _find_year_indexes(year_row.cells, file_name=table.file_name)

    def parse_row(row: Row) -> Trim | None:
        if normalize_search_text(row["model"]).startswith(MINISTRY_FILLER_PREFIXES):
            return None
        return _parse_guide_row(row, row["model"], year_indexes)

    return replace(table, header=year_row.cells, rows=data_rows).parse_rows(parse_row)


READERS: dict[str, Callable[[Path, str], TrimRows]] = {
    "generic": read_generic_file,
    "fasecolda": read_fasecolda_file,
    "ministry": read_ministry_file,
}


def _parse_generic_row(row: Row) -> Trim:
    for column_name in ("make", "model"):
        if not row[column_name]:
            raise InvalidRowError(f"{column_name} is empty")
    year = parse_integer(row["year"], name="year", min_value=MIN_YEAR, max_value=get_max_year())
    price = parse_integer(
        row["price"], name="price", min_value=MIN_REFERENCE_PRICE, max_value=MAX_MONEY_AMOUNT
    )
    return Trim(row["make"], row["model"], {year: price})


def _parse_guide_row(row: Row, line: str, year_indexes: dict[int, int]) -> Trim | None:
    """Read a row with one price per year, in thousands of pesos, and 0 or nothing for none."""
    vehicle_type = VEHICLE_TYPES_BY_CLASS.get(normalize_search_text(row["class"]))
    if vehicle_type is None:
        return None
    max_value = MAX_MONEY_AMOUNT // PESOS_PER_GUIDE_UNIT
    values = {
        year: parse_integer(cell, name=f"{year} price", min_value=0, max_value=max_value)
        for year, index in year_indexes.items()
        if (cell := row.cells[index]) not in ("", "0")
    }
    prices_by_year = {year: value * PESOS_PER_GUIDE_UNIT for year, value in values.items() if value}
    return Trim(row["make"], line, prices_by_year, vehicle_type, _parse_displacement(row))


def _parse_displacement(row: Row) -> int | None:
    """Return None where the cell holds something else, such as an electric motor's "2,5 Kw"."""
    try:
        return parse_integer(row["displacement"], name="cc", min_value=2, max_value=99_999)
    except InvalidRowError:
        return None


def _find_year_indexes(header: Sequence[str], *, file_name: str) -> dict[int, int]:
    """Map each year to its column. An open-ended "2001 y Anteriores" is no year."""
    year_indexes = {
        int(cell): index
        for index, cell in enumerate(header)
        if re.fullmatch(r"(19|20)[0-9]{2}", cell)
    }
    if not year_indexes:
        raise ImportFileError(f"{file_name} has no model year columns. Check --format.")
    return year_indexes
