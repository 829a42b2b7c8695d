"""Reads a CSV or XLSX file as a header and numbered rows of text."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import TypeVar
from zipfile import BadZipFile

import tablib

from trato.core.text import normalize_search_text

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
MAX_FILE_SIZE = 50 * 1024 * 1024
MAX_REPORTED_ERROR_COUNT = 20

Record = TypeVar("Record")


class ImportFileError(Exception):
    """The file cannot be imported as it is."""


class InvalidRowError(Exception):
    """One row cannot be read."""


@dataclass(frozen=True)
class Column:
    """A required column, by its normalized headers. `fallback_header` applies when none exists."""

    headers: tuple[str, ...]
    fallback_header: str | None = None


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]
    column_indexes: Mapping[str, int]

    def __getitem__(self, column_name: str) -> str:
        return self.cells[self.column_indexes[column_name]]


@dataclass(frozen=True)
class Table:
    file_name: str
    header: list[str]
    rows: list[Row]

    def parse_rows(self, parse_row: Callable[[Row], Record]) -> list[Record]:
        """Parse every row, or raise one error that lists the invalid rows."""
        records, errors = [], []
        for row in self.rows:
            try:
                if any(row.cells[len(self.header) :]):
                    raise InvalidRowError(
                        "more cells than the header has. Quote values that contain the delimiter"
                    )
                records.append(parse_row(row))
            except InvalidRowError as error:
                errors.append(f"  row {row.number}: {error}")
        if errors:
            title = f"{self.file_name} has {len(errors)} invalid row(s):"
            raise ImportFileError("\n".join([title, *errors[:MAX_REPORTED_ERROR_COUNT]]))
        return records


def read_table(path: Path, *, columns: Mapping[str, Column], encoding: str) -> Table:
    """Return the rows below the header, without empty rows or repeats of the header."""
    try:
        if path.stat().st_size > MAX_FILE_SIZE:
            raise ImportFileError(f"{path.name} is larger than {MAX_FILE_SIZE} bytes.")
        is_workbook = path.suffix.lower() == ".xlsx"
        grid = _read_workbook(path) if is_workbook else _read_csv(path, columns, encoding)
    except OSError as error:
        raise ImportFileError(f"Cannot read {path}: {error.strerror}.") from None

    header_index = max(
        range(min(len(grid), HEADER_SEARCH_ROW_COUNT)),
        key=lambda index: _count_columns(grid[index], columns),
        default=None,
    )
    if header_index is None:
        raise ImportFileError(f"{path.name} is empty.")
    header_cells = [cell.strip() for cell in grid[header_index]]
    header = list(map(_normalize_header, header_cells))
    table_name = f"The active sheet of {path.name}" if is_workbook else path.name
    column_indexes = _resolve_columns(header, columns, table_name=table_name)

    rows = []
    for number, raw_cells in enumerate(grid[header_index + 1 :], start=header_index + 2):
        cells = [cell.strip() for cell in raw_cells]
        if any(cells) and cells != header_cells:
            rows.append(Row(number, cells + [""] * (len(header) - len(cells)), column_indexes))
    if not rows:
        raise ImportFileError(f"{path.name} has no rows below its header.")
    return Table(path.name, header, rows)


def _read_workbook(path: Path) -> list[list[str]]:
    try:
        # Read-only mode trusts the size that the sheet declares, which some writers omit.
        sheet = tablib.Dataset().load(
            path.read_bytes(), format="xlsx", headers=False, read_only=False
        )
    except (BadZipFile, KeyError, SyntaxError):
        raise ImportFileError(f"{path.name} is not an XLSX workbook.") from None
    return [list(map(_format_cell, cells)) for cells in sheet]


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # Three decimals would read as a group of thousands.
        return f"{value:.2f}".rstrip("0").rstrip(".")
    return "" if value is None else str(value)


def _read_csv(path: Path, columns: Mapping[str, Column], encoding: str) -> list[list[str]]:
    try:
        text = path.read_text(encoding=encoding)
    except (UnicodeError, LookupError):
        raise ImportFileError(
            f'{path.name} is not {encoding} text. Save it as "CSV UTF-8" or XLSX, or name its '
            "encoding, such as --encoding cp1252."
        ) from None

    def split_rows(delimiter: str, *, strict: bool) -> Iterator[list[str]]:
        return csv.reader(
            io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=strict
        )

    def count_header_columns(delimiter: str) -> int:
        first_rows = islice(split_rows(delimiter, strict=False), HEADER_SEARCH_ROW_COUNT)
        return max((_count_columns(cells, columns) for cells in first_rows), default=0)

    grid: list[list[str]] = []
    try:
        grid.extend(split_rows(max(DELIMITERS, key=count_header_columns), strict=True))
    except csv.Error as error:
        raise ImportFileError(f"{path.name}, row {len(grid) + 1}: {error}.") from None
    return grid


def _normalize_header(cell: str) -> str:
    """Reduce "MARCA (3)" to "marca" and "Código_Municipio" to "codigo municipio"."""
    return " ".join(re.findall(r"[a-z0-9]+", normalize_search_text(cell.partition("(")[0])))


def _count_columns(cells: Iterable[str], columns: Mapping[str, Column]) -> int:
    header = list(map(_normalize_header, cells))
    return sum(bool(_find_indexes(header, column)) for column in columns.values())


def _find_indexes(header: Sequence[str], column: Column) -> list[int]:
    indexes = [index for index, name in enumerate(header) if name in column.headers]
    return indexes or [index for index, name in enumerate(header) if name == column.fallback_header]


def _resolve_columns(
    header: Sequence[str], columns: Mapping[str, Column], *, table_name: str
) -> dict[str, int]:
    column_indexes: dict[str, int] = {}
    for name, column in columns.items():
        indexes = [i for i in _find_indexes(header, column) if i not in column_indexes.values()]
        if not indexes:
            raise ImportFileError(
                f"{table_name} has no {name} column. Expected one of these headers: "
                f"{', '.join(column.headers)}."
            )
        if len(indexes) > 1:
            raise ImportFileError(
                f"{table_name} has more than one {name} column: "
                f"{', '.join(header[index] for index in indexes)}. Keep one."
            )
        column_indexes[name] = indexes[0]
    return column_indexes
